import { Refusal } from '../refusal';
import type { Services } from '../services';
import { digestOf } from './secrets';
import { findBearer } from './sessionRepository';
import type { Viewer } from './viewer';

export const signedOut = () => new Refusal('unauthenticated', 'Sign in, or refresh the access token.');

/** Who holds this access token. Refuses one that is missing, unknown, expired or revoked. */
export async function authenticate(services: Services, token: string | undefined): Promise<Viewer> {
  const bearer = token && (await findBearer(services.database.queries, digestOf(token)));
  if (!bearer || bearer.tokenExpiresAt <= services.now()) throw signedOut();
  const { profile, ...account } = bearer;
  return {
    ...account,
    role: services.reviewerEmails.has(account.email) ? 'reviewer' : 'instructor',
    instructor: profile && {
      id: profile.id,
      base: { lat: profile.lat, lng: profile.lng },
      radiusKm: profile.radiusKm,
    },
  };
}
