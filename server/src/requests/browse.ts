import { DISCIPLINES, epochMs, HOUR_MS, type BrowseQuery, type Card, type Page } from '@releve/core';
import type { CallerProfile } from '../caller';
import type { DbClient } from '../database/database';
import { pageOf, positionOf } from '../paging';
import type { Services } from '../services';
import { cardsInBatch, cardsInCells, type Search } from './browseRepository';
import { claimantOf } from './claimantRepository';
import { coverableCards } from './coverable';
import { recordFetches } from './fetchedRepository';

/** No venue's clock is further than this from UTC. */
const WIDEST_OFFSET_MS = 14 * HOUR_MS;
const FIRST_DAY = '1970-01-01';
const LAST_DAY = '2999-12-31';
const BEFORE_ALL = { at: new Date(0), rank: 0, id: '00000000-0000-0000-0000-000000000000' };

function searchOf(caller: CallerProfile, query: BrowseQuery, now: Date): Search {
  const { radiusKm = caller.radiusKm, discipline = DISCIPLINES, from = FIRST_DAY, to = LAST_DAY } = query;
  const after = positionOf(query.cursor) ?? BEFORE_ALL;
  const earliest = Math.max(now.getTime() + 1, after.at.getTime(), epochMs(from) - WIDEST_OFFSET_MS);
  return {
    callerId: caller.id,
    lat: caller.base.lat,
    lng: caller.base.lng,
    radiusKm,
    disciplines: discipline,
    from,
    to,
    minPayCents: query.minPayCents ?? 0,
    earliest: new Date(earliest).toISOString(),
    afterStart: after.at.toISOString(),
    afterMetres: after.rank,
    afterId: after.id,
    count: query.limit + 1,
  };
}

export async function browseRequests(
  { database, now }: Services,
  caller: CallerProfile,
  query: BrowseQuery,
  findCards: (db: DbClient, search: Search) => Promise<Card[]> = cardsInCells,
): Promise<Page<Card>> {
  const { db } = database;
  const { batchId, coverable } = query;
  const find = (search: Search) =>
    batchId ? cardsInBatch(db, { ...search, batchId }) : findCards(db, search);
  const search = searchOf(caller, query, now());
  const cards = await (coverable
    ? coverableCards(find, search, await claimantOf(db, caller.id, now()), now())
    : find(search));
  await recordFetches(db, cards.slice(0, query.limit), caller.id);
  return pageOf(cards, query.limit, ({ startsAt, distanceM, id }) => ({
    at: new Date(startsAt),
    rank: distanceM,
    id,
  }));
}
