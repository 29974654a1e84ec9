import { LIMITS, type Claimant, type Commitment } from '@releve/core';
import { sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { preparedQuery, preparedRows } from '../database/prepared';
import { requests, type RequestRow } from '../database/tables/requests';
import { accountGone } from '../profiles/repository';
import { requestSummaryOf } from '../views/requestSummary';

const PROFILE_ID = sql.placeholder('profileId');
const NOW = sql.placeholder('now');
const SINCE = sql.placeholder('since');

/** What keeps someone from covering another class. The last condition only bounds the index scan. */
const isHeld = sql`
  (requester_id = ${PROFILE_ID} or substitute_id = ${PROFILE_ID})
  and (status = 'covered' or status = 'open' and starts_at > ${NOW})
  and ends_at > ${SINCE}
  and starts_at > ${SINCE}::timestamptz - interval '${sql.raw(String(LIMITS.durationMin.max))} minutes'`;

const handedBackTwice = sql`
  select request_id as id from withdrawals
  where profile_id = ${PROFILE_ID} and times >= ${LIMITS.handBacksPerRequest}
    and (select starts_at from requests where id = request_id) > ${NOW}`;

const selectCommitments = preparedQuery('commitments', (db) =>
  db.select().from(requests).where(isHeld).orderBy(requests.startsAt, requests.id),
);

export async function commitmentsOf(db: DbClient, profileId: string, now: Date): Promise<Commitment[]> {
  const held = await selectCommitments(db).execute({ profileId, now, since: now });
  return held.map((request) => ({
    ...requestSummaryOf(request),
    version: request.version,
    kind: request.requesterId === profileId ? 'request' : 'cover',
  }));
}

const selectHandedBackTwice = preparedRows<{ profileId: string; now: Date }, { id: string }>(
  'handed_back_twice',
  () => handedBackTwice,
);

export const handedBackTwiceBy = async (db: DbClient, profileId: string, now: Date) =>
  (await selectHandedBackTwice(db, { profileId, now })).map(({ id }) => id);

const selectClaimant = preparedRows<
  { profileId: string; now: Date; since: Date; until: Date | null },
  Claimant
>(
  'claimant',
  (value) => sql`
    select verification_status as "verificationStatus", available, suspended_at is not null as suspended,
      to_json(array(
        select json_build_object('discipline', discipline, 'status', status, 'expiresOn', expires_on)
        from certifications where profile_id = profiles.id and status = 'approved')) as certifications,
      to_json(array(
        select json_build_object('startsAt', starts_at, 'durationMin', duration_min)
        from requests where ${isHeld} and starts_at < coalesce(${value('until')}::timestamptz, 'infinity')
      )) as commitments,
      to_json(array(${handedBackTwice})) as "handedBackTwice"
    from profiles where id = ${PROFILE_ID}`,
);

/** All that the cover rules need to know of a person. For one request, only the commitments during it are read. */
export async function claimantOf(db: DbClient, profileId: string, now: Date, request?: RequestRow) {
  const period = { since: request?.startsAt ?? now, until: request?.endsAt ?? null };
  const [claimant] = await selectClaimant(db, { profileId, now, ...period });
  if (!claimant) throw accountGone();
  return claimant;
}
