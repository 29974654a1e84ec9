import { describe, expect, it } from 'vitest';
import { typedPaySchema } from '../money';
import { codeSchema, emailSchema, newPasswordSchema } from './accounts';
import { fieldCodeOf } from './errors';
import { daySchema, lineSchema, paragraphSchema } from './fields';
import { resolveQuerySchema } from './places';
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

  it.each(['\u200b', '\u200d', '\u200e', '\u202a', '\u202c', '\u202e', '\u2066', '\u00ad', '\u3164'])(
    'drops an unseen character pasted around any value (%#)',
    (unseen) => {
      const pasted = (text) => `${unseen} ${text}${unseen}`;
      expect(emailSchema.parse(pasted('sample@example.fr'))).toBe('sample@example.fr');
      expect(codeSchema.parse(pasted('123456'))).toBe('123456');
      expect(lineSchema().parse(pasted('Gymnase'))).toBe('Gymnase');
      expect(paragraphSchema.parse(pasted('Studio 2'))).toBe('Studio 2');
      expect(typedPaySchema.parse(pasted('35,50'))).toBe(3550);
      expect(resolveQuerySchema.parse({ address: pasted('75011 Paris') }).address).toBe('75011 Paris');
    },
  );

  it('saves a name without the mark that would reverse it', () => {
    expect(lineSchema().parse('Sam\u202eple')).toBe('Sample');
  });

  it.each([
    '🏋\ufe0f\u200d♀\ufe0f',
    '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}',
    'باشگاه\u200cها',
    'അവന്\u200d',
  ])('keeps the joiners and selectors of %s', (name) => {
    expect(lineSchema().parse(name)).toBe(name);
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
    ['\u3164\u3164', 'required'],
    ['\u2800', 'required'],
    ['\ufe0f\u034f', 'required'],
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
