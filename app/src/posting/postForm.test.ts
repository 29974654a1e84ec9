import { sampleDetail, samplePlace } from '../../test/samples';
import { BLANK_FORM, findDuplicate, formRepeating, postFormSchema } from './postForm';

const at = (overrides) => ({ text: samplePlace().label, place: samplePlace(overrides) });
const FILLED = {
  ...BLANK_FORM,
  venueName: 'Sample studio',
  address: at({}),
  disciplines: ['yoga'],
  day: '2027-03-02',
  minute: 18 * 60,
  payCents: '35',
};

const check = (changes, mayBePosted = false) =>
  postFormSchema(() => mayBePosted).safeParse({ ...FILLED, ...changes });
const faultsOf = (changes) =>
  Object.fromEntries(
    check(changes)
      .error.issues.toReversed()
      .map(({ path, message }) => [path[0], message]),
  );

// Noon in Paris.
beforeEach(() => jest.setSystemTime(new Date('2027-03-01T11:00:00Z')));

it.each([
  ['35,50', 3550],
  ['35.5', 3550],
  [' 35,50 € ', 3550],
  ['35€50', 3550],
  ['19,99', 1999],
  ['0', 0],
])('reads the pay "%s" as %i cents', (payCents, cents) => {
  expect(check({ payCents }).data.payCents).toBe(cents);
});

it.each([
  ['45', 45],
  [' 45 min ', 45],
  ['1h', 60],
  ['1 H 30', 90],
  ['1:15', 75],
])('reads the duration "%s" as %i minutes', (durationMin, minutes) => {
  expect(check({ durationMin }).data.durationMin).toBe(minutes);
});

it.each([
  [{ payCents: '35,555' }, { payCents: 'pay_too_precise' }],
  [{ payCents: '500,01' }, { payCents: 'pay_out_of_range' }],
  [{ payCents: '1e2' }, { payCents: 'pay_not_a_number' }],
  [{ payCents: '' }, { payCents: 'required' }],
  [{ durationMin: '14' }, { durationMin: 'duration_out_of_range' }],
  [{ durationMin: '4h01' }, { durationMin: 'duration_out_of_range' }],
  [{ durationMin: '1,5' }, { durationMin: 'duration_out_of_range' }],
  [{ notes: 'x'.repeat(501) }, { notes: 'too_long' }],
  [{ day: '2027-03-28', minute: 150 }, { minute: 'time_does_not_exist' }],
  [{ day: '2027-02-28' }, { day: 'already_expired' }],
  [
    { day: '2027-02-28', minute: null },
    { day: 'already_expired', minute: 'required' },
  ],
  [{ day: '2027-06-15' }, { day: 'starts_too_late' }],
  [
    { day: '2027-03-01', minute: 12 * 60 + 10, payCents: '' },
    { minute: 'starts_too_soon', payCents: 'required' },
  ],
  [
    { address: { text: 'zzzz qqqq', place: null, fault: 'address_not_found' } },
    { address: 'address_not_found' },
  ],
])('refuses %j beside the field at fault', (changes, faults) => {
  expect(faultsOf(changes)).toEqual(faults);
});

it('holds back an address that has yet to be looked up, without marking it', () => {
  expect(faultsOf({ address: { text: '3 rue de Lyon Paris', place: null } })).toEqual({ place: 'required' });
});

it('reads the time on the venue’s clock', () => {
  expect(check({ address: at({ timeZone: 'Indian/Reunion' }) }).data.startsAt).toBe(
    '2027-03-02T14:00:00.000Z',
  );
});

it('lets a post whose answer was lost be sent again close to its start', () => {
  expect(check({ day: '2027-03-01', minute: 12 * 60 + 10 }, true).data.startsAt).toBe(
    '2027-03-01T11:10:00.000Z',
  );
});

it('repeats a request to the cent and the minute, without a date that has passed', () => {
  const request = sampleDetail({
    startsAt: '2027-03-04T22:30:00.000Z',
    timeZone: 'Indian/Reunion',
    payCents: 1905,
    notes: 'Mats provided',
  });

  expect(request).toMatchObject(check(formRepeating(request, 'fr')).data);
  expect(formRepeating({ ...request, startsAt: '2027-02-04T22:30:00.000Z' }, 'fr')).toMatchObject({
    day: '',
    minute: 150,
    payCents: '19,05',
  });
});

it.each([
  [{ venueName: 'l’ETE fitness' }, true],
  [{ startsAt: '2027-03-02T17:30:00Z', payCents: 5000 }, true],
  [{ startsAt: '2027-03-02T18:00:00Z' }, false],
  [{ venueName: 'Other gym' }, false],
  [{ discipline: 'aqua' }, false],
  [{ kind: 'cover' }, false],
  [{ id: 'draft' }, false],
])('takes a post for a duplicate of a class with %j: %s', (changes, isDuplicate) => {
  const post = { ...check({ venueName: "L'Été Fitness" }).data, id: 'draft' };
  const held = { ...post, id: 'earlier', kind: 'request', ...changes };
  expect(findDuplicate(post, [held])).toBe(isDuplicate ? held : undefined);
});
