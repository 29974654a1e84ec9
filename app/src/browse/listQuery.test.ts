import fc from 'fast-check';
import { sampleCard } from '../../test/samples';
import { includes, matches } from './listQuery';

const anyDay = fc.constantFrom('2027-06-14', '2027-06-15', '2027-06-16');
const anyQuery = fc.record(
  { radiusKm: fc.constantFrom(5, 30), disciplines: fc.subarray(['yoga', 'aqua']), from: anyDay, to: anyDay },
  { requiredKeys: ['radiusKm', 'disciplines'] },
);
const anyCard = fc
  .record({
    distanceM: fc.constantFrom(5000, 5001),
    discipline: fc.constantFrom('yoga', 'aqua', 'hiit'),
    day: anyDay,
  })
  .map(sampleCard);

test('a query includes itself, and never one that has a card of its own', () => {
  fc.assert(
    fc.property(anyQuery, anyQuery, anyCard, (wide, narrow, card) => {
      expect(includes(wide, wide)).toBe(true);
      if (matches(card, narrow) && !matches(card, wide)) expect(includes(wide, narrow)).toBe(false);
    }),
    { seed: 20270614, numRuns: 2000 },
  );
});
