import fc from 'fast-check';
import { claimantOf } from '@/api/me';
import { sampleCard, sampleMe } from '../../test/samples';
import { includes, matches } from './listQuery';

const anyDay = fc.constantFrom('2027-06-14', '2027-06-15', '2027-06-16');
const anyQuery = fc.record(
  {
    radiusKm: fc.constantFrom(5, 30),
    disciplines: fc.subarray(['yoga', 'aqua']),
    from: anyDay,
    to: anyDay,
    minPayCents: fc.constantFrom(3000, 4000),
    coverable: fc.constant(true as const),
  },
  { requiredKeys: ['radiusKm', 'disciplines'] },
);
const anyCard = fc
  .record({
    distanceM: fc.constantFrom(5000, 5001),
    discipline: fc.constantFrom('yoga', 'aqua', 'hiit'),
    day: anyDay,
    payCents: fc.constantFrom(2999, 3000, 4000),
  })
  .map(sampleCard);

test('a query includes itself, and never one that has a card of its own', () => {
  const claimant = claimantOf(sampleMe());
  fc.assert(
    fc.property(anyQuery, anyQuery, anyCard, (wide, narrow, card) => {
      expect(includes(wide, wide)).toBe(true);
      if (matches(card, narrow, claimant) && !matches(card, wide, claimant))
        expect(includes(wide, narrow)).toBe(false);
    }),
    { seed: 20270614, numRuns: 10_000 },
  );
});
