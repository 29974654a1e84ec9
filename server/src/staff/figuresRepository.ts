import type { Day, Figures, Point } from '@releve/core';
import { sql, type SQL } from 'drizzle-orm';
import { rowsOf, type DbClient } from '../database/database';

const MOST_LISTED = 10;

type Counted = Omit<Figures, 'townFallbacks'> & { townCentres: (Point & { requestCount: number })[] };

const OUTCOMES = sql`
  count(outcome) as posted,
  count(*) filter (where outcome = 'covered') as covered,
  count(*) filter (where outcome = 'expired') as uncovered,
  count(*) filter (where outcome = 'cancelled') as cancelled`;

const asList = (rows: SQL) => sql`(select coalesce(json_agg(listed), '[]') from (${rows}) listed)`;

const mostUncoveredBy = (column: SQL) =>
  asList(sql`
    select * from (select ${column}, ${OUTCOMES} from recent group by 1) counted
    where uncovered > 0 order by uncovered desc, posted, 1 limit ${MOST_LISTED}`);

/** One statement, so that the requests are read once. An index by date of posting would slow every claim. */
export async function countFigures(db: DbClient, mondays: Day[], timeZone: string, now: Date) {
  const [counted] = await rowsOf<Counted>(
    db,
    sql`
      with recent as materialized (
        select city, discipline, lat, lng, precision, covered_at - created_at as wait,
          date_trunc('week', created_at at time zone ${timeZone})::date as monday,
          case when status = 'open' and starts_at <= ${now.toISOString()} then 'expired' else status end as outcome
        from requests
        where created_at >= (select ${mondays[0]}::text::timestamp at time zone ${timeZone}) and removed_at is null
      )
      select
        ${asList(sql`
          select monday, ${OUTCOMES}
          from unnest(${sql.param(mondays)}::text[]::date[]) monday left join recent using (monday)
          group by 1 order by 1`)} as weeks,
        (select round(extract(epoch from percentile_cont(0.5) within group (order by wait)) / 60)::int
          from recent where outcome = 'covered') as "medianMinutesToCover",
        ${mostUncoveredBy(sql`city`)} as "uncoveredTowns",
        ${mostUncoveredBy(sql`discipline`)} as "uncoveredDisciplines",
        ${asList(sql`
          select lat, lng, count(*) as "requestCount" from recent where precision = 'town'
          group by 1, 2 order by 3 desc, 1, 2`)} as "townCentres",
        (select json_build_object('documentCount', count(distinct file_id), 'oldestAt', min(created_at))
          from certifications where status = 'pending') as queue,
        (select json_build_object('waiting', count(*), 'failing', count(*) filter (where attempts > 1))
          from queued_mails where expires_at > ${now.toISOString()}) as mail`,
  );
  return counted as Counted;
}

export async function communesWithStreets(db: DbClient, communes: string[]) {
  const rows = await rowsOf<{ code: string }>(
    db,
    sql`
      select code from unnest(${sql.param(communes)}::text[]) code,
        lateral (select from streets where commune = code limit 1) street`,
  );
  return new Set(rows.map(({ code }) => code));
}
