import type { Caller } from '../caller';
import { Refusal } from '../refusal';
import { digestOf } from '../secrets';
import type { Services } from '../services';
import { isMailboxSuspended } from './accountRepository';
import { findTokenHolder } from './sessionRepository';

export const signedOut = () => new Refusal('unauthenticated', 'Sign in, or refresh the access token.');

/** A reviewer needs no profile, so the mailbox is checked: its suspension outlives the account. */
export const isReviewer = async ({ reviewerEmails, database }: Services, email: string) =>
  reviewerEmails.has(email) && !(await isMailboxSuspended(database.db, email));

/** Who holds this access token. Refuses one that is missing, unknown, expired or revoked. */
export async function authenticate(services: Services, token: string | undefined): Promise<Caller> {
  const holder = token && (await findTokenHolder(services.database.db, digestOf(token)));
  if (!holder || holder.tokenExpiresAt <= services.now()) throw signedOut();
  // Field by field: in Node 20, adding to a spread object is slow, and so is each later read of it.
  const { accountId, sessionId, email, tokenExpiresAt, profile, suspendedAt } = holder;
  return {
    accountId,
    sessionId,
    email,
    tokenExpiresAt,
    suspended: suspendedAt !== null,
    role: (await isReviewer(services, email)) ? 'reviewer' : 'instructor',
    profile: profile && {
      id: profile.id,
      base: { lat: profile.lat, lng: profile.lng },
      radiusKm: profile.radiusKm,
    },
  };
}
