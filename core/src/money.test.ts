import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { payText } from './display';
import { LOCALES } from './locales';
import { typedPaySchema } from './money';

describe('typed pay', () => {
  it.each([
    ['35,50', 3550],
    ['35.5', 3550],
    [' 35,50 € ', 3550],
    ['35€50', 3550],
    ['€35.50', 3550],
    ['35 Euros', 3500],
    ['35,', 3500],
    ['19,99', 1999],
    ['0', 0],
    ['500', 50_000],
  ])('reads %j as %i cents', (typed, cents) => {
    expect(typedPaySchema.parse(typed)).toBe(cents);
  });

  it.each([
    ['35,555', 'pay_too_precise'],
    ['1.000', 'pay_too_precise'],
    ['500,01', 'pay_out_of_range'],
    ['-5', 'pay_out_of_range'],
    ['9'.repeat(30), 'pay_out_of_range'],
    ['1e2', 'pay_not_a_number'],
    ['35 50', 'pay_not_a_number'],
    ['$35', 'pay_not_a_number'],
    ['', 'required'],
    ['  ', 'required'],
  ])('refuses %j as %s', (typed, code) => {
    expect(typedPaySchema.safeParse(typed).error.issues.map((issue) => issue.message)).toEqual([code]);
  });

  it('reads back every amount that it displays, in both languages', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 50_000 }), fc.constantFrom(...LOCALES), (cents, locale) => {
        expect(typedPaySchema.parse(payText(cents, locale))).toBe(cents);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
