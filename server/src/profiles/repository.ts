import type { Claimant } from '@releve/core';
import { and, eq } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { certifications } from '../database/tables/certifications';
import { profiles, type ProfileRow } from '../database/tables/profiles';
import { Refusal } from '../refusal';

export type Standing = Omit<Claimant, 'commitments'>;

const profileGone = () => new Refusal('unauthenticated', 'This account has been deleted.');

/**
 * Whatever uses or changes someone's right to claim takes this lock first, before any request's.
 * It is weak enough to let alerts, which only refer to the profile, go ahead.
 */
export async function lockProfile(tx: Queries, id: string): Promise<ProfileRow> {
  const [profile] = await tx.select().from(profiles).where(eq(profiles.id, id)).for('no key update');
  if (!profile) throw profileGone();
  return profile;
}

/** What the cover rules need to know of a person, apart from their commitments. */
export async function standingOf(queries: Queries, id: string): Promise<Standing> {
  const rows = await queries
    .select({
      verificationStatus: profiles.verificationStatus,
      available: profiles.available,
      certification: {
        discipline: certifications.discipline,
        status: certifications.status,
        expiresOn: certifications.expiresOn,
      },
    })
    .from(profiles)
    .leftJoin(
      certifications,
      and(eq(certifications.profileId, profiles.id), eq(certifications.status, 'approved')),
    )
    .where(eq(profiles.id, id));
  if (!rows[0]) throw profileGone();
  const { verificationStatus, available } = rows[0];
  return { verificationStatus, available, certifications: rows.flatMap((row) => row.certification ?? []) };
}
