import type { Card, Day, Discipline, Point } from '@releve/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { blockedWith } from '../blocks/repository';
import type { DbClient } from '../database/database';
import { metresFrom } from '../database/distance';
import { preparedRows } from '../database/prepared';
import { searchAreaOf, type Grid, type SearchArea } from './grid';

/** Lets the index pass over requests that the caller cannot cover. */
export interface Narrowing {
  /** The last day on which the caller may teach each of the search's disciplines. */
  lastDays: Day[];
  /** The periods between their commitments, in order. */
  freeFrom: string[];
  freeUntil: string[];
}

/** A page of Browse, with every filter given a value so that one prepared statement serves all. */
export interface Search extends Point {
  callerId: string;
  radiusKm: number;
  disciplines: readonly Discipline[];
  from: Day;
  to: Day;
  minPayCents: number;
  /** A bound on the start that follows from the clock, the days and the cursor, and that an index can use. */
  earliest: string;
  afterStart: string;
  afterMetres: number;
  afterId: string;
  count: number;
}

export type SearchValue = (key: keyof Search) => SQLWrapper;

/** By then the day is over in every zone, which bounds the index scan. */
const dayAfterNext = (day: SQLWrapper) => sql`(${day}::date + 2)::timestamp at time zone 'UTC'`;

export const passesFilters = (value: SearchValue) => sql`
  status = 'open' and starts_at between ${value('earliest')} and ${dayAfterNext(value('to'))}
  and starts_on between ${value('from')} and ${value('to')} and discipline = any(${value('disciplines')})
  and pay_cents >= ${value('minPayCents')}`;

/** For the `with` clause of a statement that uses `isListed`. */
export const blockedRequesters = (value: SearchValue) => sql`blocked as (${blockedWith(value('callerId'))})`;

export const metresFromCaller = (value: SearchValue) =>
  sql`${metresFrom({ lat: value('lat'), lng: value('lng') }, sql`lat`, sql`lng`)}::int`;

/** The dearer conditions, for the few requests that pass the filters. */
export const isListed = (value: SearchValue) => sql`
  metres <= ${value('radiusKm')}::int * 1000
  and (starts_at, metres, id) > (${value('afterStart')}, ${value('afterMetres')}, ${value('afterId')})
  and requester_id <> all(array(table blocked))`;

export const cardColumns = (value: SearchValue) => sql`
  id, discipline, title, batch_id as "batchId", venue_name as "venueName", city,
  to_char(starts_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "startsAt",
  duration_min as "durationMin", time_zone as "timeZone", pay_cents as "payCents", version,
  metres as "distanceM", precision, currency, requester_id is not distinct from ${value('callerId')} as mine`;

type CellSearch = Search & SearchArea & Partial<Narrowing>;
type CellValue = (key: keyof CellSearch) => SQLWrapper;
type CellScan = (grid: Grid, cell: SQLWrapper, until: SQL, value: CellValue) => SQL;

/**
 * A cell's index entries are in time order, so it is read only until it could fill the page alone, or as far
 * as `until`. `offset 0` has each distance computed once.
 */
const soonestIn = (
  grid: Grid,
  cell: SQLWrapper,
  until: SQL,
  value: CellValue,
  passes = passesFilters(value),
) => sql`
  select id, starts_at, metres from (
    select id, starts_at, requester_id, ${metresFromCaller(value)} as metres from requests
    where ${sql.identifier(`${grid}_cell`)} = ${cell} and starts_at <= ${until} and ${passes}
      and lat between ${value('south')} and ${value('north')} and lng between ${value('west')} and ${value('east')}
    order by starts_at offset 0
  ) boxed
  where ${isListed(value)}
  order by starts_at fetch first (${value('count')}::int) rows with ties`;

/**
 * Reads a cell one free period after another, so that a full diary skips its busy hours unread. The subqueries
 * hide the number of periods from the planner, which would otherwise plan each call anew.
 */
const soonestWhileFree: CellScan = (grid, cell, until, value) => {
  const passes = sql`${passesFilters(value)}
    and starts_at >= free.since and starts_at < free.until and ends_at <= free.until
    and starts_on <= (${value('lastDays')}::date[])[array_position(${value('disciplines')}::text[], discipline)]`;
  return sql`
    select soonest.*
    from unnest((select ${value('freeFrom')}::timestamptz[]), (select ${value('freeUntil')}::timestamptz[]))
      with ordinality as free(since, until, position)
    cross join lateral (${soonestIn(grid, cell, until, value, passes)}) soonest
    where free.since <= ${until}
    order by free.position, starts_at fetch first (${value('count')}::int) rows with ties`;
};

/**
 * The caller's own cell goes first: if it fills the page, nothing later than its last class can matter in the
 * others. All of that reads only the index, and the table is visited for the page alone.
 */
const cellSearch = (name: string, grid: Grid, scan: CellScan) =>
  preparedRows<CellSearch, Card>(`${name}_${grid}`, (value) => {
    const never = sql`'infinity'`;
    const pageEnd = sql`coalesce((select max(starts_at) from home having count(*) >= ${value('count')}), ${never})`;
    return sql`
      with ${blockedRequesters(value)}, home as (${scan(grid, value('homeCell'), never, value)})
      select ${cardColumns(value)} from (
        select id, starts_at as start, metres from home
        union all
        select around.* from unnest((select ${value('otherCells')}::int[])) cell
          cross join lateral (${scan(grid, sql`cell`, pageEnd, value)}) around
        order by start, metres, id limit ${value('count')}
      ) page join requests using (id)
      order by start, metres, id`;
  });

const onEachGrid = (name: string, scan: CellScan) => ({
  fine: cellSearch(name, 'fine', scan),
  coarse: cellSearch(name, 'coarse', scan),
});

const PLAIN = onEachGrid('browse', soonestIn);
const NARROWED = onEachGrid('browse_narrowed', soonestWhileFree);

export function cardsInCells(db: DbClient, search: Search & Partial<Narrowing>): Promise<Card[]> {
  const area = searchAreaOf(search, search.radiusKm);
  // In Node 20, spreading both would slow a whole page by several per cent.
  return (search.lastDays ? NARROWED : PLAIN)[area.grid](db, Object.assign(area, search));
}

/** A batch is small, so it is read whole and needs no grid. */
export const cardsInBatch = preparedRows<Search & { batchId: string }, Card>(
  'browse_batch',
  (value) => sql`
    with ${blockedRequesters(value)}
    select ${cardColumns(value)} from (
      select *, ${metresFromCaller(value)} as metres from requests where batch_id = ${value('batchId')} offset 0
    ) requests
    where ${passesFilters(value)} and ${isListed(value)}
    order by starts_at, metres, id limit ${value('count')}`,
);
