import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mergeSlots } from './slots';

const slot = fc
  .tuple(fc.nat(1), fc.nat(30), fc.integer({ min: 1, max: 10 }))
  .map(([weekday, startMin, length]) => ({ weekday, startMin, endMin: startMin + length }));

const minutesOf = (slots) =>
  new Set(
    slots.flatMap(({ weekday, startMin, endMin }) =>
      Array.from({ length: endMin - startMin }, (_, minute) => `${weekday} ${startMin + minute}`),
    ),
  );

it('keeps exactly the same minutes, in ordered slots that do not touch', () => {
  fc.assert(
    fc.property(fc.array(slot), (slots) => {
      const merged = mergeSlots(slots.map(Object.freeze));
      expect(minutesOf(merged)).toEqual(minutesOf(slots));
      merged.slice(1).forEach((next, index) => {
        const { weekday, endMin } = merged[index];
        expect(weekday < next.weekday || (weekday === next.weekday && endMin < next.startMin)).toBe(true);
      });
    }),
    { seed: 1 },
  );
});
