import { randomUUID } from 'node:crypto';
import { compareCards, dayIn, EARTH_RADIUS_M, HOUR_MS, metresBetween, REQUEST_STATUSES } from '@releve/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { START, useTestApp } from '../../test/app';
import { requestRow, insertRequests } from '../../test/requests';
import { requests } from '../database/tables/requests';
import { browseRequests } from './browse';

const app = useTestApp();

const RADIANS = Math.PI / 180;
const between = (min, max) => fc.noBias(fc.integer({ min: min * 1e6, max: max * 1e6 })).map((n) => n / 1e6);
const onCellEdge = (degrees) => Math.round(degrees * 4) / 4;
const near = (...values) =>
  fc.tuple(fc.constantFrom(...values), between(0, 1)).map(([value, gap]) => value - (value > 0 ? gap : -gap));

const coordinate = (limit) =>
  fc.oneof(
    between(-limit, limit),
    between(-limit, limit).map(onCellEdge),
    fc.constantFrom(0, limit, -limit),
    near(0, limit, -limit),
  );

/** The point reached by walking `metres` from `from`, worked out with vectors so that it holds at a pole. */
function walk(from, metres, bearing) {
  const [lat, angle] = [from.lat * RADIANS, metres / EARTH_RADIUS_M];
  const north = Math.sin(angle) * Math.cos(bearing * RADIANS);
  const x = Math.cos(angle) * Math.cos(lat) - north * Math.sin(lat);
  const y = Math.sin(angle) * Math.sin(bearing * RADIANS);
  const z = Math.cos(angle) * Math.sin(lat) + north * Math.cos(lat);
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS,
    lng: ((from.lng + Math.atan2(y, x) / RADIANS + 540) % 360) - 180,
  };
}

const day = fc.option(fc.constantFrom('2027-03-01', '2027-03-02', '2027-03-03'), { nil: undefined, freq: 2 });
const DISCIPLINES = ['yoga', 'aqua', 'hiit'];

const venue = fc.record({
  // Anywhere up to 1.3 radii away, or on the rim to within a metre, or at the very same spot as others.
  radii: fc.oneof(between(0, 1.3), fc.constantFrom(1, 0, 0.5)),
  extraMetres: fc.constantFrom(0, 0, 0.4, 0.6),
  bearing: fc.oneof(between(0, 360), fc.constantFrom(0, 90, 180, 270)),
  snapped: fc.constantFrom('', '', '', 'lat', 'lng'),
  hoursFromNow: fc.oneof(fc.constant(25), fc.integer({ min: -1, max: 75 })),
  timeZone: fc.constantFrom('Europe/Paris', 'Pacific/Kiritimati', 'Etc/GMT+12'),
  discipline: fc.constantFrom(...DISCIPLINES),
  status: fc.oneof({ arbitrary: fc.constant('open'), weight: 5 }, fc.constantFrom(...REQUEST_STATUSES)),
});

const scene = fc.record({
  base: fc.record({ lat: coordinate(90), lng: coordinate(180) }),
  venues: fc.array(venue, { minLength: 20, maxLength: 60 }),
  query: fc.record({
    radiusKm: fc.oneof(fc.integer({ min: 1, max: 100 }), fc.constantFrom(1, 30, 31, 100)),
    discipline: fc.option(fc.subarray(DISCIPLINES, { minLength: 1 }), { nil: undefined, freq: 2 }),
    from: day,
    to: day,
    limit: fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: 100 })),
  }),
});

function rowsOf({ base, venues, query }) {
  return venues.map(
    ({ radii, extraMetres, bearing, snapped, hoursFromNow, timeZone, discipline, status }) => {
      const point = walk(base, radii * query.radiusKm * 1000 + extraMetres, bearing);
      if (snapped) point[snapped] = onCellEdge(point[snapped]);
      const startsAt = new Date(Date.parse(START) + hoursFromNow * HOUR_MS).toISOString();
      return requestRow(app.newRequest({ ...point, startsAt, discipline }), { timeZone, status });
    },
  );
}

function bruteForce(rows, base, { radiusKm, discipline = DISCIPLINES, from = '0', to = '9' }) {
  return rows
    .filter((row) => row.status === 'open' && row.startsAt > new Date(START))
    .filter((row) => discipline.includes(row.discipline))
    .filter((row) => from <= dayIn(row.startsAt, row.timeZone) && dayIn(row.startsAt, row.timeZone) <= to)
    .map((row) => ({ id: row.id, startsAt: row.startsAt.toISOString(), distanceM: metresBetween(base, row) }))
    .filter(({ distanceM }) => distanceM <= radiusKm * 1000)
    .sort(compareCards);
}

it('lists, page by page, exactly what haversine over every class gives', async () => {
  let cardsCompared = 0;
  await fc.assert(
    fc.asyncProperty(scene, async ({ base, venues, query }) => {
      const rows = rowsOf({ base, venues, query });
      await app.database.db.delete(requests);
      await insertRequests(app.database.db, rows);
      const expected = bruteForce(rows, base, query);

      const caller = { id: randomUUID(), base, radiusKm: 15 };
      let cursor;
      let seen = 0;
      do {
        const page = await browseRequests(app.services, caller, { ...query, cursor });
        expect(page.items).toMatchObject(expected.slice(seen, (seen += query.limit)));
        expect(page.nextCursor === null).toBe(seen >= expected.length);
        cursor = page.nextCursor;
      } while (cursor);
      cardsCompared += expected.length;
    }),
    { seed: 2027, numRuns: 200 },
  );
  expect(cardsCompared).toBeGreaterThan(1000);
}, 180_000);
