import { MINUTE_MS } from '@releve/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { START, useTestApp } from '../../test/app';
import { northOfParis, PARIS } from '../../test/people';
import { idsOf, insertRequests, requestRow } from '../../test/requests';
import { requests, withdrawals } from '../database/tables/requests';
import { browseRequests } from './browse';
import { cardsInCells } from './browseRepository';
import { showRequest } from './detail';

const app = useTestApp();

const mostly = (usual, ...others) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 4 }, fc.constantFrom(...others));
const discipline = fc.constantFrom('yoga', 'aqua', 'hiit');

const anyRequest = fc.record({
  discipline,
  // Around 10:00 and 12:00 UTC, where the day turns in the two farthest zones.
  minutesAhead: fc
    .tuple(fc.nat(2), fc.integer({ min: -2, max: 14 }))
    .map(([days, quarters]) => days * 1440 + quarters * 15),
  durationMin: mostly(15, 16, 60, 240),
  timeZone: fc.constantFrom('Europe/Paris', 'Pacific/Kiritimati', 'Etc/GMT+12'),
  payCents: fc.constantFrom(2999, 3000, 4500),
  metres: mostly(100, 20_000),
  role: mostly('offered', 'posted', 'covering', 'cancelled cover'),
  handBacks: mostly(0, 1, 2),
});

const anyScene = fc.record({
  profile: fc.record({
    verificationStatus: mostly('verified', 'pending', 'verified'),
    available: mostly(true, false, true),
  }),
  certifications: fc.array(
    fc.record({
      discipline,
      status: mostly('approved', 'pending', 'rejected'),
      expiresOn: fc.constantFrom('2027-02-28', '2027-03-01', '2027-03-02', '2027-03-03', '2099-12-31'),
    }),
    { minLength: 2, maxLength: 6 },
  ),
  offers: fc.array(anyRequest, { minLength: 20, maxLength: 30 }),
  query: fc.record({
    radiusKm: fc.constantFrom(15, 30, 100),
    minPayCents: fc.constantFrom(0, 3000),
    limit: fc.constantFrom(1, 3, 100),
  }),
});

async function stage({ profile, certifications, offers }, authorId) {
  const { db } = app.database;
  const person = await app.instructor(profile);
  const { profileId } = person;
  for (const certification of certifications) await app.certify(person, certification);
  const ROLES = {
    offered: {},
    posted: { requesterId: profileId },
    covering: { requesterId: profileId, status: 'covered' },
    'cancelled cover': { substituteId: profileId, status: 'cancelled' },
  };
  const rows = offers.map(({ minutesAhead, metres, timeZone, role, handBacks, ...fields }) => {
    const startsAt = new Date(Date.parse(START) + minutesAhead * MINUTE_MS).toISOString();
    const body = app.newRequest({ ...fields, ...northOfParis(metres), startsAt });
    return requestRow(body, { timeZone, requesterId: authorId, ...ROLES[role] });
  });
  // Two covers may not overlap, so only one is theirs to teach. They posted the others.
  Object.assign(rows.find(({ status }) => status === 'covered') ?? {}, {
    requesterId: authorId,
    substituteId: profileId,
  });
  await db.delete(requests);
  await insertRequests(db, rows);
  for (const [index, { handBacks: times }] of offers.entries()) {
    if (times > 0)
      await db.insert(withdrawals).values({ profileId, requestId: rows[index].id, version: 1, times });
  }
  return { id: profileId, base: PARIS, radiusKm: 15 };
}

async function everyPage(caller, query, findCards?) {
  const cards = [];
  let cursor;
  do {
    const page = await browseRequests(app.services, caller, { ...query, cursor }, findCards);
    if (cursor) expect(page.items).not.toEqual([]);
    if (page.nextCursor) expect(page.items).toHaveLength(query.limit);
    cards.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return cards;
}

const withoutNarrowing = (db, { lastDays, ...search }) => cardsInCells(db, search as never);

it('lists exactly the classes whose coverBlock is null, whether or not SQL narrows the search', async () => {
  const met = new Set();
  const author = await app.verified();
  await fc.assert(
    fc.asyncProperty(anyScene, async ({ query, ...scene }) => {
      const caller = await stage(scene, author.profileId);
      const nearby = await everyPage(caller, { radiusKm: query.radiusKm, limit: 100 });
      const paying = nearby.filter(({ payCents }) => payCents >= query.minPayCents);
      expect(await everyPage(caller, query)).toEqual(paying);

      const details = await Promise.all(paying.map(({ id }) => showRequest(app.services, caller, id)));
      const expected = idsOf(details.filter(({ coverBlock }) => coverBlock === null));
      for (const findCards of [cardsInCells, withoutNarrowing])
        expect(idsOf(await everyPage(caller, { ...query, coverable: true }, findCards))).toEqual(expected);
      for (const { coverBlock } of details) met.add(coverBlock);
    }),
    { seed: 2027, numRuns: 60 },
  );
  expect(met).toEqual(
    new Set([
      null,
      'own_request',
      'withdrew_twice',
      'not_verified',
      'not_certified',
      'unavailable',
      'overlap',
    ]),
  );
}, 180_000);
