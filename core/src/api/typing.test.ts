import { describe, expect, it } from 'vitest';
import { codeSchema, emailSchema, newPasswordSchema } from './accounts';
import { fieldCodeOf } from './errors';
import { daySchema, lineSchema, paragraphSchema } from './fields';
import { phoneSchema } from './phone';
import { browseQuerySchema } from './requests';

const refusalOf = (schema, input) => {
  const { error } = schema.safeParse(input);
  return error && fieldCodeOf(error.issues[0].message);
};

describe('what people type', () => {
  it('folds an e-mail address to one spelling', () => {
    expect(emailSchema.parse(' Sample@Example.FR ')).toBe('sample@example.fr');
    expect(refusalOf(emailSchema, 'sample@example')).toBe('invalid_email');
    expect(refusalOf(emailSchema, 'a@example.org\nBcc: b@example.org')).toBe('invalid_email');
  });

  it('accepts a code pasted with separators', () => {
    expect(['123 456', '123-456', ' 123456\n'].map((code) => codeSchema.parse(code))).toEqual(
      Array(3).fill('123456'),
    );
    expect(refusalOf(codeSchema, '12345')).toBe('invalid_code');
  });

  it('treats both spellings of an accent as one password, and counts characters', () => {
    expect(newPasswordSchema.parse('e\u0301chauffement long')).toBe('\u00e9chauffement long');
    expect(refusalOf(newPasswordSchema, '💪'.repeat(11))).toBe('password_too_short');
    expect(refusalOf(newPasswordSchema, 'x'.repeat(129))).toBe('too_long');
  });

  it.each([
    ['06 12 34 56 78', '+33612345678'],
    ['06.12.34.56.78', '+33612345678'],
    ['+33 6 12 34 56 78', '+33612345678'],
    ['+33 (0)6 12 34 56 78', '+33612345678'],
    ['0692 12 34 56', '+262692123456'],
    ['09 69 39 12 34', '+33969391234'],
    [' ', null],
    [undefined, null],
  ])('reads the phone number %j as %s', (typed, number) => {
    expect(phoneSchema.parse(typed)).toBe(number);
  });

  it.each(['06 12', 'call 0612345678', '06 12 34 56 78 90'])('refuses the phone number %j', (typed) => {
    expect(refusalOf(phoneSchema, typed)).toBe('invalid_phone');
  });

  it.each(['<b>Club</b>', "L'Atelier 100%", '{{x}}', '💪'.repeat(120)])(
    'keeps the name %j as it is',
    (name) => {
      expect(lineSchema().parse(` ${name} `)).toBe(name);
    },
  );

  it.each([
    ['a\0b', 'forbidden_character'],
    ['a\nb', 'forbidden_character'],
    ['a\ud83db', 'forbidden_character'],
    [' \u200b ', 'required'],
    [undefined, 'required'],
    ['x'.repeat(121), 'too_long'],
  ])('refuses the name %j as %s', (name, code) => {
    expect(refusalOf(lineSchema(), name)).toBe(code);
  });

  it('keeps line breaks in notes, but no other control character', () => {
    expect(paragraphSchema.parse('Code 12\r\nStudio 2\n')).toBe('Code 12\nStudio 2');
    expect(refusalOf(paragraphSchema, 'a\0b')).toBe('forbidden_character');
    expect(refusalOf(paragraphSchema, 'x'.repeat(501))).toBe('too_long');
  });

  it.each(['2027-02-30', '0000-01-01', '30/06/2027'])('refuses the day %s', (day) => {
    expect(refusalOf(daySchema, day)).toBe('invalid_day');
  });
});

describe("Browse's query", () => {
  it('reads its filters', () => {
    expect(browseQuerySchema.parse({ radiusKm: '30', discipline: 'yoga, aqua,yoga' })).toEqual({
      radiusKm: 30,
      discipline: ['yoga', 'aqua'],
      limit: 30,
    });
  });

  it.each([
    [{ radiusKm: '0' }, 'out_of_range'],
    [{ radiusKm: '101' }, 'out_of_range'],
    [{ radiusKm: '1e1' }, 'invalid'],
    [{ radiusKm: '' }, 'invalid'],
    [{ limit: '101' }, 'out_of_range'],
    [{ discipline: 'judo' }, 'invalid'],
    [{ from: '2027-02-02', to: '2027-02-01' }, 'ends_before_start'],
  ])('refuses %j rather than clamping it', (query, code) => {
    expect(refusalOf(browseQuerySchema, query)).toBe(code);
  });
});
