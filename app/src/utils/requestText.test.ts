import { sampleCard } from '../../test/samples';
import { whenText } from './requestText';

test.each([
  ['2027-09-10T16:00:00Z', 'ven. 10 sept. · 18:00–19:00'],
  ['2027-01-05T17:00:00Z', 'mar. 5 janv. · 18:00–19:00'],
  ['2026-06-15T16:00:00Z', '15 juin 2026 · 18:00–19:00'],
])('in June 2027, a class at %s reads "%s"', (startsAt, text) => {
  jest.setSystemTime(new Date('2027-06-14T08:00:00Z'));
  expect(whenText(sampleCard({ startsAt }), 'fr')).toBe(text);
});
