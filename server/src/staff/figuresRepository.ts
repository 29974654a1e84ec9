import type { Figures, Point } from '@releve/core';
import { sql, type SQL } from 'drizzle-orm';
import { rowsOf, type DbClient } from '../database/database';

const MOST_LISTED = 10;

/** A town's centre, where venues were placed for want of their street. */
export type Centre = Point & { city: string; requestCount: number };

type Backlogs = Pick<Figures, 'queue' | 'mail'>;
/** A week with no request is left out. */
type RequestCounts = Omit<Figures, keyof Backlogs | 'townFallbacks'> & { centres: Centre[] };

const asList = (rows: SQL) => sql`to_json(array(select listed from (${rows}) listed))`;

const outcomesBy = (column: SQL) => sql`
  select ${column}, count(*) as posted,
    count(*) filter (where status = 'covered') as covered,
    count(*) filter (where status = 'expired') as uncovered,
    count(*) filter (where status = 'cancelled') as cancelled
  from counted group by 1`;

const mostUncoveredBy = (column: SQL) => sql`
  select * from (${outcomesBy(column)}) outcomes where uncovered > 0
  order by uncovered desc, posted, 1 limit ${MOST_LISTED}`;

export async function countRequests(db: DbClient, since: Date, timeZone: string, now: Date) {
  const [counts] = await rowsOf<RequestCounts>(
    db,
    sql`
      with counted as (
        select city, discipline, lat, lng, precision,
          date_part('epoch', covered_at - created_at) / 60 as minutes_to_cover,
          date_trunc('week', created_at at time zone ${timeZone})::date as monday,
          case when status = 'open' and starts_at <= ${now.toISOString()} then 'expired' else status end as status
        from requests where created_at >= ${since.toISOString()} and removed_at is null
      )
      select ${asList(outcomesBy(sql`monday`))} as weeks,
        ${asList(mostUncoveredBy(sql`city`))} as "uncoveredTowns",
        ${asList(mostUncoveredBy(sql`discipline`))} as "uncoveredDisciplines",
        ${asList(sql`
          select lat, lng, city, count(*) as "requestCount" from counted
          where precision = 'town' group by lat, lng, city`)} as centres,
        (select round(percentile_cont(0.5) within group (order by minutes_to_cover))
          from counted where status = 'covered') as "medianMinutesToCover"`,
  );
  return counts as RequestCounts;
}

export async function countBacklogs(db: DbClient, now: Date) {
  const [counts] = await rowsOf<Backlogs>(
    db,
    sql`
      select
        (select json_build_object('documentCount', count(distinct file_id), 'oldestAt', min(created_at))
          from certifications where status = 'pending') as queue,
        (select json_build_object('waiting', count(*), 'failing', count(*) filter (where attempts > 1))
          from queued_mails where expires_at > ${now.toISOString()}) as mail`,
  );
  return counts as Backlogs;
}
