import { verificationStatusOf } from '@releve/core';
import type { DbClient } from '../database/database';
import { publish } from '../events/events';
import { updateProfile } from '../profiles/repository';
import { statusesOf } from './repository';

/** Follows any change to a profile's certifications, under its lock: sets its status and tells who is watching. */
export async function settleVerification(tx: DbClient, { id, userId }: { id: string; userId: string }) {
  await updateProfile(tx, userId, { verificationStatus: verificationStatusOf(await statusesOf(tx, id)) });
  await publish(tx, { type: 'account.changed', userId });
  await publish(tx, { type: 'review.changed' });
}
