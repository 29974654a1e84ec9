import { describe, expect, it } from 'vitest';
import { dateText, dayText, distanceText, hoursText, payText } from './display';

const plain = (text) => text.replace(/\s/g, ' ');

describe('display', () => {
  it('writes pay as each language does, with cents only when there are some', () => {
    expect([payText(3550, 'fr'), payText(4000, 'fr'), payText(3550, 'en')].map(plain)).toEqual([
      '35,50 €',
      '40 €',
      '€35.50',
    ]);
  });

  it('keeps a decimal only for short distances', () => {
    expect(
      [distanceText(2340, 'fr'), distanceText(2340, 'en'), distanceText(23_600, 'fr')].map(plain),
    ).toEqual(['2,3 km', '2.3 km', '24 km']);
  });

  it("shows a class in its venue's zone", () => {
    const request = { startsAt: '2027-06-14T22:30:00Z', durationMin: 45, timeZone: 'Europe/Paris' };
    expect(dateText(request.startsAt, request.timeZone, 'fr', 'long')).toBe('mardi 15 juin');
    expect(hoursText(request, 'en')).toBe('00:30–01:15');
  });

  it.each([
    ['2027-06-01', 'fr', 'short', 'mar. 1er juin'],
    ['2027-06-01', 'fr', 'long', 'mardi 1er juin'],
    ['2031-06-01', 'fr', 'withYear', '1er juin 2031'],
    ['2027-06-11', 'fr', 'long', 'vendredi 11 juin'],
    ['2031-05-31', 'fr', 'withYear', '31 mai 2031'],
    ['2027-06-01', 'en', 'withYear', '1 June 2027'],
  ] as const)('writes %s in %s, %s, as "%s"', (day, locale, length, text) => {
    expect(dayText(day, locale, length)).toBe(text);
  });

  it('shows a calendar day unshifted', () => {
    expect(dayText('2027-06-30', 'en', 'withYear')).toBe('30 June 2027');
  });
});
