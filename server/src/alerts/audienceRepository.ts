import { LIMITS, weekPositionIn } from '@releve/core';
import { sql, type SQL } from 'drizzle-orm';
import { blockedWith } from '../blocks/repository';
import { rowsOf, type DbClient } from '../database/database';
import { metresFrom } from '../database/distance';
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
}

const holdsOverlapAs = (party: SQL, now: Date) => sql`exists (
  select from requests held
  where ${party} = p.id and held.starts_at < r.ends_at and held.ends_at > r.starts_at
    and held.starts_at > r.starts_at - ${LIMITS.durationMin.max} * interval '1 minute'
    and (held.status = 'covered' or held.status = 'open' and held.starts_at > ${now.toISOString()}))`;

/** Who is alerted: all that must hold of a profile `p` and a request `r`. Whatever refuses a claim belongs here. */
const conditionsAt = (now: Date) => [
  sql`p.id <> r.requester_id and p.available and p.verification_status = 'verified'`,
  sql`p.suspended_at is null`,
  sql`distance_m <= p.radius_km * 1000`,
  sql`r.discipline = any(p.disciplines)`,
  sql`p.id <> all(r.blocked_ids)`,
  sql`exists (
    select from certifications c
    where c.profile_id = p.id and c.discipline = r.discipline and c.status = 'approved'
      and c.expires_on >= r.starts_on)`,
  sql`exists (
    select from availability_slots s
    where s.profile_id = p.id and s.weekday = r.weekday
      and s.start_min <= r."minuteOfDay" and s.end_min > r."minuteOfDay")`,
  sql`not ${holdsOverlapAs(sql`held.requester_id`, now)}`,
  sql`not ${holdsOverlapAs(sql`held.substitute_id`, now)}`,
  sql`not exists (
    select from withdrawals w
    where w.profile_id = p.id and w.request_id = r.id
      and (w.version >= r.terms_version or w.times >= ${LIMITS.handBacksPerRequest}))`,
];

/** Soonest request first, then nearest person. Their profiles cannot be deleted until `tx` ends. */
export async function matchesAmong(tx: DbClient, profileIds: string[], requests: RequestRow[], now: Date) {
  const starts = requests.map(({ id, startsAt, timeZone }) => ({
    id,
    ...weekPositionIn(startsAt, timeZone),
  }));
  const [found] = await rowsOf<{ matches: Match[] | null }>(
    tx,
    sql`
      with r as materialized (
        select *, array(${blockedWith(sql`requester_id`)}) as blocked_ids
        from json_to_recordset(${JSON.stringify(starts)}::text::json)
          as start(id uuid, weekday int, "minuteOfDay" int)
        join requests using (id)
        limit ${requests.length} -- tells the planner how few they are
      ), p as materialized (
        -- Locked apart, since a query that locks cannot read its other tables from their indexes alone.
        select * from profiles where id = any(${sql.param(profileIds)}::uuid[]) order by id for key share
      ), matched as (
        select p.id as profile_id, r.id as request_id, r.starts_at, r.alert_round, distance_m
        from p, r, lateral (select ${metresFromBase({ lat: sql`r.lat`, lng: sql`r.lng` })} as distance_m) d
        where ${sql.join(conditionsAt(now), sql` and `)}
      )
      select json_agg(
        json_build_object(
          'profileId', profile_id, 'requestId', request_id, 'distanceM', distance_m,
          'hasOpened', v.alert_round is not null)
        order by starts_at, request_id, distance_m) as matches
      from matched left join request_views v using (request_id, profile_id, alert_round)`,
  );
  return found?.matches ?? [];
}
