import type { CertificationStatus, VerificationStatus } from '@releve/core';
import type { DbClient } from '../database/database';
import { publish } from '../events/events';
import { updateProfile } from '../profiles/repository';
import { statusesOf } from './repository';

export function verificationStatusOf(statuses: readonly CertificationStatus[]): VerificationStatus {
  if (statuses.includes('approved')) return 'verified';
  if (statuses.includes('pending')) return 'pending';
  return statuses.includes('rejected') ? 'rejected' : 'none';
}

/** Updates a profile's status and announces it. Call it under the profile's lock, after changing a certification. */
export async function settleVerification(tx: DbClient, { id, accountId }: { id: string; accountId: string }) {
  await updateProfile(tx, accountId, { verificationStatus: verificationStatusOf(await statusesOf(tx, id)) });
  await publish(tx, { type: 'account.changed', accountId });
  await publish(tx, { type: 'review.changed' });
}
