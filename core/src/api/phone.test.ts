import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { expect, it } from 'vitest';
import { phoneSchema } from './phone';

it.each([
  ['06 12 34 56 78', '+33612345678'],
  ['06.12.34.56.78', '+33612345678'],
  ['+33 6 12 34 56 78', '+33612345678'],
  ['+33 (0)6 12 34 56 78', '+33612345678'],
  ['\u202a06\u00a012\u202f34\u201156 78\u202c', '+33612345678'],
  ['06 95 12 34 56', '+33695123456'],
  ['06 98 12 34 56', '+33698123456'],
  ['06 99 12 34 56', '+33699123456'],
  ['09 69 39 12 34', '+33969391234'],
  ['9 69 39 12 34', '+33969391234'],
  ['0 800 12 34 56', '+33800123456'],
  ['06 94 20 12 34', '+594694201234'],
  ['05 94 30 12 34', '+594594301234'],
  ['0696 12 34 56', '+596696123456'],
  ['0692 12 34 56', '+262692123456'],
  ['+33 6 92 12 34 56', '+262692123456'],
  ['05 08 41 12 34', '+508411234'],
  ['+508 41 12 34', '+508411234'],
  ['00596 976 61 23 45', '+596976612345'],
  ['+32 470 12 34 56', '+32470123456'],
  // Ranges that the library does not know.
  ['06 93 98 12 34', '+262693981234'],
  ['+262 693 98 12 34', '+262693981234'],
  ['06 91 90 12 34', '+590691901234'],
  [' ', null],
  ['\u202a\u202c', null],
  [undefined, null],
])('reads %j as %s, which saves again unchanged', (typed, number) => {
  expect([phoneSchema.parse(typed), phoneSchema.parse(number)]).toEqual([number, number]);
});

it.each(['06 12', '06 12 34 56 7', 'call 0612345678', '06 12 34 56 78 90', '+596 696 12'])(
  'refuses %j',
  (typed) => {
    expect(phoneSchema.safeParse(typed).error?.issues[0].message).toBe('invalid_phone');
  },
);

it("accepts every prefix, under a country code that the library's full data agrees with", () => {
  const wrong = [];
  for (let prefix = 10_000; prefix < 100_000; prefix += /^(26|59|6[39]|70)/.test(`${prefix}`) ? 1 : 100) {
    const typed = `0${prefix}1234`;
    const known = (['FR', 'RE', 'YT', 'GP', 'GF', 'MQ', 'PM'] as const)
      // The library's mainland pattern spills over these overseas prefixes.
      .filter((country) => country !== 'FR' || !/^0(26[39]|268[89]|508|596|598[7-9])/.test(typed))
      .map((country) => parsePhoneNumberFromString(typed.replace(/^0508/, '+508'), country))
      .flatMap((phone) => (phone?.isValid() ? [String(phone.number)] : []));
    const { data } = phoneSchema.safeParse(typed);
    if (!data || (known.length > 0 && !known.includes(data))) wrong.push(typed);
  }
  expect(wrong).toEqual([]);
}, 60_000);
