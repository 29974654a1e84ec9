import type { Card, Day, Discipline, Point } from '@releve/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { metresFrom } from '../database/distance';
import { preparedRows } from '../database/prepared';
import { searchAreaOf, type Grid, type SearchArea } from './grid';

/** A page of Browse, with every filter given a value so that one prepared statement serves all. */
export interface Search extends Point {
  callerId: string;
  radiusKm: number;
  disciplines: readonly Discipline[];
  from: Day;
  to: Day;
  /** Bounds on the start that follow from the clock, the days and the cursor, and that an index can use. */
  earliest: string;
  latest: string;
  afterStart: string;
  afterMetres: number;
  afterId: string;
  count: number;
}

export type SearchValue = (key: keyof Search) => SQLWrapper;

export const passesFilters = (value: SearchValue) => sql`
  status = 'open' and starts_at between ${value('earliest')} and ${value('latest')}
  and starts_on between ${value('from')} and ${value('to')} and discipline = any(${value('disciplines')})`;

export const metresFromCaller = (value: SearchValue) =>
  sql`${metresFrom({ lat: value('lat'), lng: value('lng') }, sql`lat`, sql`lng`)}::int`;

export const isInRadiusAndAfterCursor = (value: SearchValue) => sql`
  metres <= ${value('radiusKm')}::int * 1000
  and (starts_at, metres, id) > (${value('afterStart')}, ${value('afterMetres')}, ${value('afterId')})`;

export const cardColumns = (value: SearchValue) => sql`
  id, discipline, title, batch_id as "batchId", venue_name as "venueName", city,
  to_char(starts_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "startsAt",
  duration_min as "durationMin", time_zone as "timeZone", pay_cents as "payCents", version,
  metres as "distanceM", precision, currency, requester_id is not distinct from ${value('callerId')} as mine`;

type CellValue = (key: keyof (Search & SearchArea)) => SQLWrapper;

/**
 * A cell's index entries are in time order, so it is read only until it could fill the page alone, or as far
 * as `until`. `offset 0` has each distance computed once.
 */
const soonestIn = (grid: Grid, cell: SQLWrapper, until: SQL, value: CellValue) => sql`
  select * from (
    select id, starts_at, ${metresFromCaller(value)} as metres from requests
    where ${sql.identifier(`${grid}_cell`)} = ${cell} and starts_at <= ${until} and ${passesFilters(value)}
      and lat between ${value('south')} and ${value('north')} and lng between ${value('west')} and ${value('east')}
    order by starts_at offset 0
  ) boxed
  where ${isInRadiusAndAfterCursor(value)}
  order by starts_at fetch first (${value('count')}::int) rows with ties`;

/**
 * The caller's own cell goes first: if it fills the page, nothing later than its last class can matter in the
 * others. All of that reads only the index, and the table is visited for the page alone.
 */
const cellSearch = (grid: Grid) =>
  preparedRows<Search & SearchArea, Card>(`browse_${grid}`, (value) => {
    const never = sql`'infinity'`;
    const pageEnd = sql`coalesce((select max(starts_at) from home having count(*) >= ${value('count')}), ${never})`;
    return sql`
      with home as (${soonestIn(grid, value('homeCell'), never, value)})
      select ${cardColumns(value)} from (
        select id, starts_at as start, metres from home
        union all
        select around.* from unnest(${value('otherCells')}::int[]) cell
          cross join lateral (${soonestIn(grid, sql`cell`, pageEnd, value)}) around
        order by start, metres, id limit ${value('count')}
      ) page join requests using (id)
      order by start, metres, id`;
  });

const CELL_SEARCHES = { fine: cellSearch('fine'), coarse: cellSearch('coarse') };

export function cardsInCells(db: DbClient, search: Search): Promise<Card[]> {
  const area = searchAreaOf(search, search.radiusKm);
  return CELL_SEARCHES[area.grid](db, { ...search, ...area });
}

/** A batch is small, so it is read whole and needs no grid. */
export const cardsInBatch = preparedRows<Search & { batchId: string }, Card>(
  'browse_batch',
  (value) => sql`
    select ${cardColumns(value)} from (
      select *, ${metresFromCaller(value)} as metres from requests where batch_id = ${value('batchId')} offset 0
    ) requests
    where ${passesFilters(value)} and ${isInRadiusAndAfterCursor(value)}
    order by starts_at, metres, id limit ${value('count')}`,
);
