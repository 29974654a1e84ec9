import type { Card, Day, Discipline, Point } from '@releve/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { metresFrom } from '../database/distance';
import { preparedRows } from '../database/prepared';
import { reachOf, type Grid, type Reach } from './grid';

/** A page of Browse, with every filter given a value so that one prepared statement serves all. */
export interface Search extends Point {
  viewerId: string;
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

type Value = (key: keyof Search) => SQLWrapper;

export const passesFilters = (value: Value) => sql`
  status = 'open' and starts_at between ${value('earliest')} and ${value('latest')}
  and starts_on between ${value('from')} and ${value('to')} and discipline = any(${value('disciplines')})`;

export const metresFromViewer = (value: Value) =>
  sql`${metresFrom({ lat: value('lat'), lng: value('lng') }, sql`lat`, sql`lng`)}::int`;

export const isInRadiusAndAfterCursor = (value: Value) => sql`
  metres <= ${value('radiusKm')}::int * 1000
  and (starts_at, metres, id) > (${value('afterStart')}, ${value('afterMetres')}, ${value('afterId')})`;

/** The first page of `candidates` (id, starts_at, metres), as cards. Only that page is read from the table. */
export const cardsAmong = (candidates: SQL, value: Value) => sql`
  select r.id, r.discipline, r.venue_name as "venueName", r.city,
    to_char(r.starts_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "startsAt",
    r.duration_min as "durationMin", r.time_zone as "timeZone", r.pay_cents as "payCents", r.version,
    page.metres as "distanceM", r.precision, r.currency,
    r.requester_id is not distinct from ${value('viewerId')} as mine
  from (select * from (${candidates}) candidates order by starts_at, metres, id limit ${value('count')}) page
  join requests r using (id)
  order by page.starts_at, page.metres, page.id`;

/**
 * A cell's index entries are in time order, so each cell is read only until it could fill the page alone.
 * `offset 0` keeps the distance from being computed once for each use.
 */
const cellSearch = (grid: Grid) =>
  preparedRows<Search & Reach, Card>(`browse_${grid}`, (value) =>
    cardsAmong(
      sql`
        select soonest.* from unnest(${value('cells')}::int[]) cell
        cross join lateral (
          select * from (
            select id, starts_at, ${metresFromViewer(value)} as metres from requests
            where ${sql.identifier(`${grid}_cell`)} = cell and ${passesFilters(value)}
              and lat between ${value('south')} and ${value('north')}
              and lng between ${value('west')} and ${value('east')}
            order by starts_at offset 0
          ) boxed
          where ${isInRadiusAndAfterCursor(value)}
          order by starts_at fetch first (${value('count')}::int) rows with ties
        ) soonest`,
      value,
    ),
  );

const CELL_SEARCHES = { fine: cellSearch('fine'), coarse: cellSearch('coarse') };

export function cardsInCells(queries: Queries, search: Search): Promise<Card[]> {
  const reach = reachOf(search, search.radiusKm);
  return CELL_SEARCHES[reach.grid](queries, { ...search, ...reach });
}
