import type { Day, Figures } from '@releve/core';
import { sql, type SQL } from 'drizzle-orm';
import { rowsOf, type DbClient } from '../database/database';
import type { RequestRow } from '../database/tables/requests';

export interface CountedRequest extends Pick<
  RequestRow,
  'city' | 'discipline' | 'lat' | 'lng' | 'precision' | 'status'
> {
  /** Of the week in which it was posted. */
  monday: Day;
  minutesToCover: number | null;
}

/** As one JSON value, which the embedded engine hands over much faster than rows. */
export async function requestsToCount(db: DbClient, slice: SQL, timeZone: string, now: Date) {
  const [found] = await rowsOf<{ rows: CountedRequest[] | null }>(
    db,
    sql`
      select json_agg(counted) as rows from (
        select city, discipline, lat, lng, precision,
          date_part('epoch', covered_at - created_at) / 60 as "minutesToCover",
          date_trunc('week', created_at at time zone ${timeZone})::date as monday,
          case when status = 'open' and starts_at <= ${now.toISOString()} then 'expired' else status end as status
        from ${slice} slice where removed_at is null
      ) counted`,
  );
  return found?.rows ?? [];
}

type Backlogs = Pick<Figures, 'queue' | 'mail'>;

export async function countBacklogs(db: DbClient, now: Date) {
  const [counted] = await rowsOf<Backlogs>(
    db,
    sql`
      select
        (select json_build_object('documentCount', count(distinct file_id), 'oldestAt', min(created_at))
          from certifications where status = 'pending') as queue,
        (select json_build_object('waiting', count(*), 'failing', count(*) filter (where attempts > 1))
          from queued_mails where expires_at > ${now.toISOString()}) as mail`,
  );
  return counted as Backlogs;
}
