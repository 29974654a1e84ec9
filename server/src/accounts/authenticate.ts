import type { Caller } from '../caller';
import { Refusal } from '../refusal';
import { digestOf } from '../secrets';
import type { Services } from '../services';
import { findTokenHolder } from './sessionRepository';

export const signedOut = () => new Refusal('unauthenticated', 'Sign in, or refresh the access token.');

/** Who holds this access token. Refuses one that is missing, unknown, expired or revoked. */
export async function authenticate(services: Services, token: string | undefined): Promise<Caller> {
  const holder = token && (await findTokenHolder(services.database.db, digestOf(token)));
  if (!holder || holder.tokenExpiresAt <= services.now()) throw signedOut();
  const { profile, suspendedAt, ...account } = holder;
  const suspended = suspendedAt !== null;
  return {
    ...account,
    suspended,
    role: services.reviewerEmails.has(account.email) && !suspended ? 'reviewer' : 'instructor',
    profile: profile && {
      id: profile.id,
      base: { lat: profile.lat, lng: profile.lng },
      radiusKm: profile.radiusKm,
    },
  };
}
