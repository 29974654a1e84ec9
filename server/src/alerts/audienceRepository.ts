import { LIMITS, weekPositionIn } from '@releve/core';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { blockedWith } from '../blocks/repository';
import { rowsOf, type DbClient } from '../database/database';
import { metresFrom } from '../database/distance';
import { preparedRows } from '../database/prepared';
import { radiusBoxContains } from '../database/radiusBox';
import type { RequestRow } from '../database/tables/requests';

const metresFromBase = (venue: Parameters<typeof metresFrom>[0]) =>
  metresFrom(venue, sql`base_lat`, sql`base_lng`);

/** Those whose profile alone does not rule out all the requests, nearest to the first one first. */
export async function candidatesFor(db: DbClient, requests: RequestRow[]) {
  const [first] = requests;
  if (!first) return [];
  const distinct = new Map(
    requests.map((request) => [[request.lat, request.lng, request.discipline].join(), request]),
  );
  const conditions = [...distinct.values()].map(
    (request) => sql`(${radiusBoxContains(request)} and ${request.discipline} = any(disciplines)
      and ${metresFromBase(request)} <= radius_km * 1000)`,
  );
  const [found] = await rowsOf<{ ids: string[] | null }>(
    db,
    sql`
      select json_agg(id order by ${metresFromBase(first)}) as ids from profiles
      where available and verification_status = 'verified' and (${sql.join(conditions, sql` or `)})`,
  );
  return found?.ids ?? [];
}

/** A person and a request that suits them. */
export interface Match {
  profileId: string;
  requestId: string;
  distanceM: number;
  /** They saw it arrive in Browse, and opened it before the round reached them. */
  hasOpened: boolean;
  wantsMail: boolean;
}

// Each rule about a request `r` gives an array of profile ids, so that its index is read once and in order.
const ASKED = sql`(table asked)::uuid[]`;

const certifiedAmong = (profileIds: SQL) => sql`array(
  select profile_id from certifications
  where profile_id = any(${profileIds}) and discipline = r.discipline and status = 'approved'
    and expires_on >= r.starts_on)`;

const freeAmong = (profileIds: SQL) => sql`array(
  select profile_id from availability_slots
  where profile_id = any(${profileIds}) and weekday = r.weekday
    and start_min <= r."minuteOfDay" and end_min > r."minuteOfDay")`;

const holdingOverlapAs = (party: SQL, now: Placeholder) => sql`array(
  select ${party} from requests held
  where ${party} = any(${ASKED}) and held.starts_at < r.ends_at and held.ends_at > r.starts_at
    and held.starts_at > r.starts_at - ${LIMITS.durationMin.max} * interval '1 minute'
    and (held.status = 'covered' or held.status = 'open' and held.starts_at > ${now}))`;

/** Whatever else refuses a claim belongs here. */
const barredAt = (now: Placeholder) => sql`r.requester_id
  || array(${blockedWith(sql`r.requester_id`)})
  || ${holdingOverlapAs(sql`held.requester_id`, now)}
  || ${holdingOverlapAs(sql`held.substitute_id`, now)}
  || array(
    select w.profile_id from withdrawals w
    where w.profile_id = any(${ASKED}) and w.request_id = r.id
      and (w.version >= r.terms_version or w.times >= ${LIMITS.handBacksPerRequest}))`;

function matching(name: string, locking: SQL) {
  const select = preparedRows<
    { profileIds: string[]; starts: string; now: string },
    { matches: Match[] | null }
  >(
    name,
    (value) => sql`
      with asked as materialized (
        select ${value('profileIds')}::uuid[]
      ), r as materialized (
        select r.*, weekday, "minuteOfDay", ${barredAt(value('now'))} as barred_ids,
          array(select profile_id from request_views where request_id = r.id and alert_round = r.alert_round) as viewer_ids
        from json_to_recordset(${value('starts')}::text::json) as start(id uuid, weekday int, "minuteOfDay" int),
          lateral (select * from requests where id = start.id limit 1) r
      )
      select json_agg(
        json_build_object(
          'profileId', p.id, 'requestId', r.id, 'distanceM', distance_m,
          'hasOpened', p.id = any(r.viewer_ids), 'wantsMail', alert_emails)
        order by r.starts_at, r.id, distance_m) as matches
      from r, lateral (
        select id, alert_emails, radius_km, ${metresFromBase({ lat: sql`r.lat`, lng: sql`r.lng` })}::int as distance_m
        from profiles
        where id = any(${freeAmong(certifiedAmong(ASKED))}) and id <> all(r.barred_ids)
          and available and verification_status = 'verified' and suspended_at is null
          and r.discipline = any(disciplines)
        ${locking}
      ) p
      where distance_m <= radius_km * 1000`,
  );
  return async (db: DbClient, profileIds: string[], requests: RequestRow[], now: Date) => {
    const starts = requests.map(({ id, startsAt, timeZone }) => ({
      id,
      ...weekPositionIn(startsAt, timeZone),
    }));
    const [found] = await select(db, { profileIds, starts: JSON.stringify(starts), now: now.toISOString() });
    return found?.matches ?? [];
  };
}

/** Which of these requests would alert which of these people: soonest request first, then nearest person. */
export const matchesAmong = matching('matches_among', sql``);

/** The same, and their profiles cannot be deleted until the transaction ends. */
export const lockMatchesAmong = matching('lock_matches_among', sql`for key share`);
