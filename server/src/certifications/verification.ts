import { verificationStatusOf } from '@releve/core';
import type { Queries } from '../database/database';
import { updateProfile } from '../profiles/repository';
import { publish } from '../realtime/events';
import { statusesOf } from './repository';

/** Follows any change to a profile's certifications, under its lock: sets its status and tells who is watching. */
export async function settleVerification(tx: Queries, { id, userId }: { id: string; userId: string }) {
  await updateProfile(tx, userId, { verificationStatus: verificationStatusOf(await statusesOf(tx, id)) });
  await publish(tx, { type: 'account.changed', userId });
  await publish(tx, { type: 'review.changed' });
}
