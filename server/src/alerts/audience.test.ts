import { describe, expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { alertedTo, notificationsOf } from '../../test/notifications';
import { northOfParis, SAMPLE_PROFILE, type Person } from '../../test/people';
import { alertCounts } from '../database/tables/notifications';

const app = useTestApp();

const REUNION = { lat: -20.8789, lng: 55.4481 };
const alertsOf = async (person: Person) =>
  (await notificationsOf(person, 'new_nearby')).map(({ requestId }) => requestId);
const alertedBy = async (values = {}) =>
  (await alertedTo(app, await app.postRequest(await app.verified({ slots: [] }), values))).length;

describe('who is alerted', () => {
  it('is everyone who could take the class, but never its author', async () => {
    const [author, first, second] = [await app.verified(), await app.verified(), await app.verified()];
    await app.certify(second, { expiresOn: '2030-01-01' });

    const { id } = await app.postRequest(author);

    expect(await Promise.all([author, first, second].map(alertsOf))).toEqual([[], [id], [id]]);
  });

  it.each<[string, Parameters<typeof app.verified>[0], number]>([
    ['at the edge of their radius', { baseLat: northOfParis(15_000).lat }, 1],
    ['a metre beyond it', { baseLat: northOfParis(15_001).lat }, 0],
    ['at the edge of the widest radius', { baseLat: northOfParis(-100_000.4).lat, radiusKm: 100 }, 1],
    ['unavailable', { available: false }, 0],
    ['not verified', { verificationStatus: 'pending' }, 0],
    ['certified in another discipline', { disciplines: ['aqua'] }, 0],
    ['without slots', { slots: [] }, 0],
    ['with banners and e-mails off', { alertBanners: false, alertEmails: false }, 1],
  ])('someone %s', async (_, profile, expected) => {
    await app.verified(profile);
    expect(await alertedBy()).toBe(expected);
  });

  it.each(['pending', 'rejected'] as const)(
    'is not someone who teaches it with a %s certification',
    async (status) => {
      const person = await app.instructor({ verificationStatus: 'verified', disciplines: ['yoga', 'aqua'] });
      await app.certify(person, { discipline: 'aqua' });
      await app.certify(person, { discipline: 'yoga', status });
      expect(await alertedBy()).toBe(0);
    },
  );

  it.each([
    ['due east in the far north', { baseLat: 78, baseLng: 15 }, { lat: 78.03, lng: 19.32 }],
    ['across longitude 180', { baseLat: -16.8, baseLng: -179.9 }, { lat: -16.8, lng: 179.2 }],
    ['across the pole', { baseLat: 89.6, baseLng: 10 }, { lat: 89.6, lng: -170 }],
  ])('includes someone whose 100 km reach a venue %s', async (_, base, venue) => {
    await app.verified({ ...base, radiusKm: 100 });
    expect(await alertedBy(venue)).toBe(1);
  });

  it('follows the ticks of the profile, which an approval adds', async () => {
    const person = await app.verified();
    await person.put('/me/profile', { ...SAMPLE_PROFILE, disciplines: ['zumba'] });
    expect(await alertedBy()).toBe(0);

    const reviewer = await app.reviewer();
    for (const discipline of ['aqua', 'zumba'] as const) {
      const { id } = await app.certify(person, { discipline, status: 'pending' });
      await reviewer.post(`/review/certifications/${id}/approve`);
    }
    expect((await person.get('/me')).body.profile.disciplines).toEqual(['zumba', 'aqua']);
    expect(await alertedBy({ discipline: 'aqua' })).toBe(1);
  });

  it.each(['cover', 'request'])(
    'is not someone whose own %s overlaps the class, until it is cancelled',
    async (held) => {
      const person = await app.verified();
      const author = held === 'cover' ? await app.instructor() : person;
      const at = (time) => ({ startsAt: `2027-03-05T${time}+01:00` });
      const { id } = await app.postRequest(author, at('18:00'));
      if (held === 'cover') await person.post(`/requests/${id}/claim`);

      const counts = [];
      for (const time of ['17:00', '17:01', '18:30', '19:00']) counts.push(await alertedBy(at(time)));
      expect(counts).toEqual([1, 0, 0, 1]);
      await author.post(`/requests/${id}/cancel`);
      expect(await alertedBy(at('18:30'))).toBe(1);
    },
  );

  it('needs a certification that is valid on the day of the class, at the venue', async () => {
    app.clock.set('2027-06-20T10:00Z');
    await app.verified({ expiresOn: '2027-06-30' });
    expect(await alertedBy({ startsAt: '2027-06-30T23:59+02:00' })).toBe(1);
    expect(await alertedBy({ startsAt: '2027-07-01T00:00+02:00' })).toBe(0);
  });
});

describe('slots', () => {
  const MONDAY_EVENING = { weekday: 1, startMin: 18 * 60, endMin: 19 * 60 };
  const FRIDAY_NIGHT = { weekday: 5, startMin: 22 * 60, endMin: 24 * 60 };

  it.each([
    ['Monday 18:00 in winter time', '2027-03-22T17:00Z', 1],
    ['Monday 18:00 in summer time', '2027-03-29T16:00Z', 1],
    ['Monday 17:59', '2027-03-22T16:59Z', 0],
    ['Monday 19:00', '2027-03-29T17:00Z', 0],
    ['Friday 23:59', '2027-03-05T23:59+01:00', 1],
    ['Saturday 00:00', '2027-03-06T00:00+01:00', 0],
  ])('Monday 18:00-19:00 and Friday 22:00-24:00, for a class on %s', async (_, startsAt, expected) => {
    await app.verified({ slots: [MONDAY_EVENING, FRIDAY_NIGHT] });
    expect(await alertedBy({ startsAt })).toBe(expected);
  });

  it('are read on the venue’s clock', async () => {
    await app.verified({ baseLat: REUNION.lat, baseLng: REUNION.lng, slots: [MONDAY_EVENING] });
    expect(await alertedBy({ ...REUNION, startsAt: '2027-03-22T14:00Z' })).toBe(1);
    expect(await alertedBy({ ...REUNION, startsAt: '2027-03-22T17:00Z' })).toBe(0);
  });
});

describe('the daily cap', () => {
  async function capped() {
    const [author, reader] = [await app.verified({ slots: [] }), await app.verified()];
    const counts = [];
    for (let post = 0; post < 21; post++)
      counts.push((await alertedTo(app, await app.postRequest(author))).length);
    expect(counts).toEqual([...Array(20).fill(1), 0]);
    return { author, reader };
  }

  it('keeps its last five for classes within 24 hours from verified authors', async () => {
    const [author, reader] = [await app.verified({ slots: [] }), await app.verified()];
    const tonight = { startsAt: '2027-03-01T19:00+01:00' };
    for (let post = 0; post < 20; post++) await app.postRequest(author, { startsAt: '2027-04-01T10:00Z' });
    await app.postRequest(author, { startsAt: '2027-03-02T09:01Z' });
    await app.postRequest(await app.instructor(), tonight);
    expect(await alertsOf(reader)).toHaveLength(15);

    for (let post = 0; post < 6; post++) await app.postRequest(author, tonight);
    expect(await alertsOf(reader)).toHaveLength(20);
  });

  it('lifts at midnight on the venue’s clock, and old counts are dropped later', async () => {
    await capped();
    app.clock.set('2027-03-01T23:59:59+01:00');
    await app.housekeep();
    expect(await alertedBy()).toBe(0);
    app.clock.set('2027-03-02T00:00:00+01:00');
    expect(await alertedBy()).toBe(1);

    app.clock.set('2027-03-03T12:00Z');
    await app.housekeep();
    expect(await app.database.db.select().from(alertCounts)).toMatchObject([{ day: '2027-03-02' }]);
  });

  it('holds back neither other people’s alerts nor news of one’s own classes', async () => {
    const { author, reader } = await capped();
    await app.verified();
    expect(await alertedBy()).toBe(1);

    const { id } = await app.postRequest(reader, { startsAt: '2027-04-01T10:00Z' });
    await author.post(`/requests/${id}/claim`);
    expect(await notificationsOf(reader, 'covered')).toHaveLength(1);
  });
});
