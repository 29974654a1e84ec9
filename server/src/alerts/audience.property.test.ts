import {
  CERTIFICATION_STATUSES,
  isCertifiedFor,
  isWithinRadius,
  metresBetween,
  MINUTE_MS,
  shiftDay,
  startsWithinSlots,
  type Point,
} from '@releve/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { alertedTo } from '../../test/notifications';
import { PARIS } from '../../test/people';
import { alertCounts } from '../database/tables/notifications';

const app = useTestApp();

// Paris, longitude 0 in Normandy, Réunion, and longitude 180 in Fiji.
const CENTRES = [PARIS, { lat: 49.2, lng: 0 }, { lat: -21.1, lng: 55.5 }, { lat: -16.8, lng: 180 }];
// The week of the change to summer time.
const FIRST_DAY = '2027-03-25';

const between = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const mostly = fc.constantFrom(true, true, true, true, false);
const discipline = fc.constantFrom('yoga' as const, 'aqua' as const);

const pointNear = (centre: Point) =>
  fc.tuple(between(-6000, 6000), between(-6000, 6000)).map(([north, east]) => ({
    lat: centre.lat + north / 10_000,
    lng: ((centre.lng + east / 10_000 + 540) % 360) - 180,
  }));

const slot = fc
  .tuple(between(0, 6), between(0, 11), between(12, 24))
  .map(([weekday, from, to]) => ({ weekday, startMin: from * 60, endMin: to * 60 }));

const candidateNear = (centre: Point) =>
  fc.record({
    base: pointNear(centre),
    radiusKm: between(30, 100),
    available: mostly,
    verified: mostly,
    disciplines: fc.tuple(mostly, discipline).map(([both, one]) => (both ? ['yoga', 'aqua'] : [one])),
    slots: fc.array(slot, { minLength: 7, maxLength: 14 }),
    certifications: fc.array(
      fc.record({
        discipline,
        status: fc.constantFrom('approved' as const, 'approved' as const, ...CERTIFICATION_STATUSES),
        expiresOn: between(0, 12).map((days) => shiftDay(FIRST_DAY, days)),
      }),
      { minLength: 1, maxLength: 4 },
    ),
  });

const requestNear = (centre: Point) =>
  fc.record({
    venue: pointNear(centre),
    discipline,
    startsAt: between(0, 7 * 48).map((halves) => new Date(Date.parse(FIRST_DAY) + halves * 30 * MINUTE_MS)),
  });

it.each(CENTRES)('alerts exactly those whom the shared rules pick, around %j', async (centre) => {
  const seed = Math.round(centre.lat * 1000);
  const author = await app.verified();
  const people = [];
  for (const candidate of fc.sample(candidateNear(centre), { seed, numRuns: 40 })) {
    const { base, radiusKm, available, verified, disciplines, slots, certifications } = candidate;
    const verificationStatus = verified ? 'verified' : 'pending';
    const person = await app.instructor({
      baseLat: base.lat,
      baseLng: base.lng,
      radiusKm,
      available,
      verificationStatus,
      disciplines,
      slots,
    });
    for (const certification of certifications) await app.certify(person, certification);
    people.push({ ...candidate, id: person.profileId });
  }

  let alerts = 0;
  for (const { venue, ...values } of fc.sample(requestNear(centre), { seed, numRuns: 40 })) {
    await app.database.db.delete(alertCounts);
    const request = await app.postRequest(author, { ...venue, ...values });
    const expected = people.filter(
      (person) =>
        person.available &&
        person.verified &&
        person.disciplines.includes(request.discipline) &&
        isWithinRadius(metresBetween(person.base, venue), person.radiusKm) &&
        isCertifiedFor(request, person.certifications) &&
        startsWithinSlots(request, person.slots),
    );
    const alerted = await alertedTo(app, request);
    expect(alerted.sort()).toEqual(expected.map(({ id }) => id).sort());
    alerts += alerted.length;
  }
  expect(alerts).toBeGreaterThan(40);
});
