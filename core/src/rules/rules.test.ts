import { describe, expect, it } from 'vitest';
import { compareCards } from './browseOrder';
import { canWithdraw, coverBlockFor } from './cover';
import { startFault } from './posting';
import { startsWithinSlots } from './slots';

const timeZone = 'Europe/Paris';
const now = new Date('2027-06-20T10:00+02:00');
const yoga = { discipline: 'yoga', status: 'approved', expiresOn: '2027-06-30' };
const request = {
  status: 'open',
  discipline: 'yoga',
  startsAt: '2027-06-21T18:00+02:00',
  durationMin: 60,
  timeZone,
  mine: false,
  myCover: false,
};
const claimant = {
  verificationStatus: 'verified',
  available: true,
  certifications: [yoga],
  commitments: [],
  handedBackTwice: [],
};

const blockOf = (requestChanges, claimantChanges = {}) =>
  coverBlockFor({ ...request, ...requestChanges }, { ...claimant, ...claimantChanges }, now);

describe('the cover rule', () => {
  it('gives the first reason that applies', () => {
    const faults = [
      ['own_request', { mine: true }, {}],
      ['already_covered', { status: 'covered' }, {}],
      ['request_closed', { status: 'cancelled' }, {}],
      ['not_verified', {}, { verificationStatus: 'pending' }],
      ['not_certified', {}, { certifications: [{ ...yoga, status: 'pending' }] }],
      ['unavailable', {}, { available: false }],
      ['overlap', {}, { commitments: [request] }],
      [null, {}, {}],
    ];
    faults.forEach(([reason], first) => {
      const remaining = faults.slice(first).reverse();
      const merged = (column) => Object.assign({}, ...remaining.map((fault) => fault[column]));
      expect(blockOf(merged(1), merged(2))).toBe(reason);
    });
  });

  it('closes an open class at its start', () => {
    expect(blockOf({ startsAt: now })).toBe('request_closed');
  });

  it('never tells the substitute that their class is taken', () => {
    expect(blockOf({ status: 'covered', myCover: true }, { commitments: [request] })).toBeNull();
  });

  it.each([
    ['2027-06-21T18:00', '2027-06-21T19:00', 60, null],
    ['2027-06-21T18:00', '2027-06-21T17:00', 60, null],
    ['2027-06-21T18:00', '2027-06-21T18:59', 60, 'overlap'],
    ['2027-06-21T18:00', '2027-06-21T17:00', 240, 'overlap'],
    ['2027-06-21T23:30', '2027-06-22T00:15', 60, 'overlap'],
    ['2027-06-21T23:30', '2027-06-21T00:15', 60, null],
  ])('holding an hour from %s, a claim of %s for %i minutes gives %s', (held, start, durationMin, reason) => {
    const commitments = [{ startsAt: `${held}+02:00`, durationMin: 60 }];
    expect(blockOf({ startsAt: `${start}+02:00`, durationMin }, { commitments })).toBe(reason);
  });

  it("holds a certification through its last day in the venue's zone, for its discipline only", () => {
    expect(blockOf({ startsAt: '2027-06-30T23:59+02:00' })).toBeNull();
    expect(blockOf({ startsAt: '2027-07-01T00:00+02:00' })).toBe('not_certified');
    expect(blockOf({ discipline: 'aqua' })).toBe('not_certified');
  });
});

describe('withdrawal', () => {
  it.each([
    ['2027-03-27T20:30+01:00', false],
    ['2027-03-27T20:00+01:00', false],
    ['2027-03-27T19:59+01:00', true],
  ])('from a class at 09:00 after the clock change, at %s: %s', (moment, allowed) => {
    expect(canWithdraw({ startsAt: '2027-03-28T09:00+02:00' }, new Date(moment))).toBe(allowed);
  });
});

describe('posting', () => {
  it.each([
    [29, 'starts_too_soon'],
    [30, null],
    [90 * 1440, null],
    [90 * 1440 + 1, 'starts_too_late'],
  ])('%i minutes ahead gives %s', (minutes, fault) => {
    expect(startFault(new Date(now.getTime() + minutes * 60_000), now)).toBe(fault);
  });
});

describe('weekly slots', () => {
  const slots = [
    { weekday: 1, startMin: 18 * 60, endMin: 19 * 60 },
    { weekday: 5, startMin: 22 * 60, endMin: 1440 },
    { weekday: 0, startMin: 9 * 60, endMin: 10 * 60 },
  ];

  it.each([
    ['2027-03-22T17:00Z', true],
    ['2027-03-29T16:00Z', true],
    ['2027-03-29T17:00Z', false],
    ['2027-03-19T23:59+01:00', true],
    ['2027-03-20T00:00+01:00', false],
    ['2027-03-21T09:00+01:00', true],
  ])('hold %s: %s', (startsAt, held) => {
    expect(startsWithinSlots({ startsAt, timeZone }, slots)).toBe(held);
  });
});

it('orders cards by start, distance and id', () => {
  const sorted = [
    { startsAt: '2027-06-21T18:00:00+02:00', distanceM: 900, id: 'd' },
    { startsAt: '2027-06-21T17:00:00Z', distanceM: 20, id: 'c' },
    { startsAt: '2027-06-21T17:00:00Z', distanceM: 100, id: 'a' },
    { startsAt: '2027-06-21T17:00:00Z', distanceM: 100, id: 'b' },
  ];
  expect(sorted.toReversed().sort(compareCards)).toEqual(sorted);
});
