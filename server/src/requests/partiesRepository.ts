import type { Claimant } from '@releve/core';
import { sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { preparedRows } from '../database/prepared';

/** A requester or a substitute. `detailOf` decides how much of this a caller is shown. */
export interface Party {
  id: string;
  firstName: string;
  lastName: string;
  photoId: string | null;
  email: string;
  phone: string | null;
  certifications: Claimant['certifications'];
}

const selectParties = preparedRows<{ ids: string[] }, Party>(
  'parties',
  (value) => sql`
    select p.id, p.first_name as "firstName", p.last_name as "lastName", p.photo_id as "photoId", u.email, p.phone,
      (select coalesce(json_agg(json_build_object(
          'discipline', c.discipline, 'status', c.status, 'expiresOn', c.expires_on)), '[]')
        from certifications c where c.profile_id = p.id and c.status = 'approved') as certifications
    from profiles p join users u on u.id = p.user_id
    where p.id = any((select ${value('ids')}::uuid[])::uuid[])`,
);

export async function partiesById(db: DbClient, ids: string[]): Promise<Map<string | null, Party>> {
  const parties = await selectParties(db, { ids });
  return new Map(parties.map((party) => [party.id, party]));
}
