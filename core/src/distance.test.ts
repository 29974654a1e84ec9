import { describe, expect, it } from 'vitest';
import { isWithinRadius, metresBetween } from './distance';

describe('distance', () => {
  it.each([
    ['a degree of latitude', { lat: 45, lng: 2 }, { lat: 46, lng: 2 }, 111_195],
    ['across longitude 180', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111_195],
    ['the antipodes', { lat: 48, lng: 2 }, { lat: -48, lng: -178 }, 20_015_087],
    ['the same point', { lat: 48, lng: 2 }, { lat: 48, lng: 2 }, 0],
  ])('measures %s', (_, from, to, metres) => {
    expect(metresBetween(from, to)).toBe(metres);
  });

  it('counts the edge of the radius as inside', () => {
    expect([isWithinRadius(15_000, 15), isWithinRadius(15_001, 15)]).toEqual([true, false]);
  });
});
