import { describe, expect, it } from 'vitest';
import type { TimetableEntry } from '../api/timetable';
import { distinctEntries, entryDuring, occurrencesBetween } from './timetable';

const weekly = (weekday: number, hour: number, values = {}) =>
  ({
    weekday,
    startMin: hour * 60,
    durationMin: 60,
    timeZone: 'Europe/Paris',
    discipline: 'yoga',
    venueName: 'Sample studio',
    ...values,
  }) as TimetableEntry;

const startsBetween = (...range: Parameters<typeof occurrencesBetween>) =>
  occurrencesBetween(...range).map(({ startsAt }) => startsAt?.toISOString().slice(0, 16));

describe('the classes between two days', () => {
  it('keep their wall time across a clock change, and include both days', () => {
    expect(startsBetween([weekly(1, 18)], '2027-03-22', '2027-04-05')).toEqual([
      '2027-03-22T17:00',
      '2027-03-29T16:00',
      '2027-04-05T16:00',
    ]);
  });

  it('include one whose time is skipped, without a start', () => {
    expect(startsBetween([weekly(0, 10), weekly(0, 2.5)], '2027-03-27', '2027-04-04')).toEqual([
      undefined,
      '2027-03-28T08:00',
      '2027-04-04T00:30',
      '2027-04-04T08:00',
    ]);
  });

  it("fall on the venue's weekday and time", () => {
    const inReunion = weekly(1, 1, { timeZone: 'Indian/Reunion' });
    expect(startsBetween([inReunion], '2027-03-22', '2027-03-22')).toEqual(['2027-03-21T21:00']);
  });
});

it.each([
  ['2027-03-22T17:30:00Z', weekly(1, 18), true],
  ['2027-03-22T18:00:00Z', weekly(1, 18), false],
  ['2027-03-29T17:30:00Z', weekly(1, 18), false],
  ['2027-03-22T23:15:00Z', weekly(1, 23.5), true],
  ['2027-03-22T22:30:00Z', weekly(2, 0), true],
])('an hour from %s against a weekly class (%#)', (startsAt, entry, overlaps) => {
  expect(entryDuring({ startsAt, durationMin: 60 }, [entry]) === entry).toBe(overlaps);
});

it('knows a class however its venue is spelt', () => {
  const entries = [
    weekly(1, 18, { venueName: 'L’Été' }),
    weekly(1, 18, { venueName: "l'ete" }),
    weekly(2, 18),
  ];
  expect(distinctEntries(entries)).toEqual([entries[0], entries[2]]);
});
