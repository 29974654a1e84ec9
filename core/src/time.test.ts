import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dayIn, instantOfWallTime, shiftDay, weekPositionIn } from './time';

const PARIS = 'Europe/Paris';

describe('wall time at a venue', () => {
  it('refuses a time that the spring clock change skips', () => {
    expect(instantOfWallTime('2027-03-28', 2 * 60 + 30, PARIS)).toBeNull();
    expect(instantOfWallTime('2027-03-28', 3 * 60, PARIS)).toEqual(new Date('2027-03-28T01:00Z'));
  });

  it('takes the first of a time that the autumn clock change repeats', () => {
    expect(instantOfWallTime('2027-10-31', 2 * 60 + 30, PARIS)).toEqual(new Date('2027-10-31T00:30Z'));
  });

  it("follows the venue's zone, not the machine's", () => {
    expect(instantOfWallTime('2027-02-10', 18 * 60, 'Indian/Reunion')).toEqual(new Date('2027-02-10T14:00Z'));
    expect(dayIn('2027-06-14T22:30:00Z', PARIS)).toBe('2027-06-15');
  });

  it('refuses a day that is not in the calendar', () => {
    expect(instantOfWallTime('2027-02-30', 600, PARIS)).toBeNull();
  });

  it('gives an instant that reads back as the day and minute typed', () => {
    const zones = fc.constantFrom(PARIS, 'America/Miquelon', 'Pacific/Tahiti', 'Pacific/Noumea');
    const outsideClockChanges = fc.integer({ min: 180, max: 1439 });
    fc.assert(
      fc.property(fc.nat(730), outsideClockChanges, zones, (days, minute, zone) => {
        const day = shiftDay('2027-01-01', days);
        const instant = instantOfWallTime(day, minute, zone);
        expect([dayIn(instant, zone), weekPositionIn(instant, zone).minuteOfDay]).toEqual([day, minute]);
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});
