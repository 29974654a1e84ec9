import { DAY_MS, HOUR_MS, MINUTE_MS } from '@releve/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { START, useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { notificationKindsOf, sendEdit } from '../../test/requests';
import { recentPosts } from '../database/tables/requests';
import { countPosts } from './postingLimit';

const app = useTestApp();
let author;
beforeEach(async () => void (author = await app.verified()));

const post = (values = {}, person = author) => person.post('/requests', app.newRequest(values));
const fromNow = (ms) => new Date(app.clock.now().getTime() + ms).toISOString();
const openRequests = async () => (await author.get('/me/requests')).body.items;

describe('posting', () => {
  it('answers with the class', async () => {
    await app.verified();
    await app.verified({ disciplines: ['aqua'] });
    const body = app.newRequest({
      venueName: `<b>L'Usine</b> 100% {{x}} 🧘`,
      notes: 'Two\nlines',
      payCents: 0,
    });

    const answer = await author.post('/requests', body);
    expect(answer.status).toBe(201);
    expect(answer.body).toMatchObject({
      ...body,
      status: 'open',
      version: 1,
      mine: true,
      currency: 'EUR',
      precision: 'number',
      timeZone: 'Europe/Paris',
      coverBlock: 'own_request',
      createdAt: START,
      seenCount: 0,
    });
  });

  it('answers before its round, with nothing that depends on who lives nearby', async () => {
    const { body: alone } = await post();
    await app.sendAlerts();
    const neighbour = await app.verified();
    const { body } = await post();
    expect(await notificationKindsOf(neighbour, body.id)).toEqual([]);

    await app.sendAlerts();
    expect(await notificationKindsOf(neighbour, body.id)).toEqual(['new_nearby']);
    expect(body).toEqual({ ...alone, id: body.id });
    expect((await author.get(`/requests/${body.id}`)).body).toEqual(body);
  });

  it('takes the zone from the venue, not from the author or the body', async () => {
    const { body } = await post({
      lat: -20.8789,
      lng: 55.4481,
      startsAt: '2027-03-05T18:00+04:00',
      timeZone: 'Europe/Paris',
    });
    expect(body).toMatchObject({ timeZone: 'Indian/Reunion', startsAt: '2027-03-05T14:00:00.000Z' });
  });

  it('is not held back by an overlap, and ignores fields that only the server sets', async () => {
    await post();
    const { body } = await post({ status: 'covered', version: 9, substituteId: author.profileId });
    expect(body).toMatchObject({ status: 'open', version: 1, myCover: false });
  });

  it.each([30 * MINUTE_MS, 90 * DAY_MS])('accepts a start %i ms away', async (leadMs) => {
    expect((await post({ startsAt: fromNow(leadMs) })).status).toBe(201);
  });

  it.each([
    ['startsAt', '2027-03-01T09:10:00Z', 'starts_too_soon'],
    ['startsAt', '2027-03-01T09:29:59.999Z', 'starts_too_soon'],
    ['startsAt', '1900-01-01T00:00:00Z', 'starts_too_soon'],
    ['startsAt', '0000-01-01T00:00:00Z', 'invalid_day'],
    ['startsAt', '9999-12-31T23:59:59-23:59', 'invalid_day'],
    ['startsAt', '2027-05-30T09:00:00.001Z', 'starts_too_late'],
    ['startsAt', '2027-03-05T18:00:00', 'invalid'],
    ['durationMin', 14, 'duration_out_of_range'],
    ['durationMin', 241, 'duration_out_of_range'],
    ['payCents', 50_001, 'pay_out_of_range'],
    ['payCents', 35.5, 'pay_not_a_number'],
    ['venueName', ' ', 'required'],
    ['venueName', 'a\u0000b', 'forbidden_character'],
    ['venueName', 'x'.repeat(121), 'too_long'],
    ['city', 'x'.repeat(121), 'too_long'],
    ['notes', 'x'.repeat(501), 'too_long'],
    ['lat', 90.1, 'out_of_range'],
    ['discipline', 'boxing', 'invalid'],
  ])('refuses a wrong %s (case %#), and saves nothing', async (field, value, code) => {
    const { status, body } = await post({ [field]: value });
    expect([status, body.error.fields]).toEqual([400, { [field]: code }]);
    expect(await openRequests()).toEqual([]);
  });

  it.each([
    [90, 180],
    [-90, -180],
    [1e-320, 5e-324],
  ])('accepts a venue at %d, %d, and lists it for someone based there', async (lat, lng) => {
    const { id } = await app.postRequest(author, { lat, lng });
    const local = await app.instructor({ baseLat: Math.round(lat), baseLng: Math.round(lng) });
    expect((await local.get('/requests')).body.items).toMatchObject([{ id, distanceM: 0 }]);
  });

  it('announces the longest texts that it accepts', async () => {
    const widest = (length) => '🧘'.repeat(length);
    const texts = {
      venueName: widest(120),
      city: widest(120),
      venueAddress: widest(300),
      notes: widest(500),
    };
    expect((await post(texts)).body).toMatchObject(texts);
  });
});

describe('a post sent again', () => {
  it('makes one request and one round of alerts, whereas a new form makes a second', async () => {
    const neighbour = await app.verified();
    const body = app.newRequest({ startsAt: '2027-03-05T17:00:00Z' });
    const first = await author.post('/requests', body);
    const again = await author.post('/requests', { ...body, startsAt: '2027-03-05T18:00+01:00', notes: ' ' });

    expect([first.status, again.status]).toEqual([201, 200]);
    expect(again.body).toEqual(first.body);
    await app.sendAlerts();
    expect(await notificationKindsOf(neighbour, body.id)).toEqual(['new_nearby']);
    expect((await post({ startsAt: body.startsAt })).status).toBe(201);
    expect(await openRequests()).toHaveLength(2);
  });

  it('makes one request when the copies arrive together', async () => {
    const body = app.newRequest();
    const answers = await Promise.all([1, 2, 3].map(() => author.post('/requests', body)));
    expect(answers.map(outcomeOf).sort()).toEqual(['200', '200', '201']);
  });

  it('is answered when its start has since come too close, and does not revive a cancelled class', async () => {
    const body = app.newRequest({ startsAt: fromNow(31 * MINUTE_MS) });
    await author.post('/requests', body);
    await author.post(`/requests/${body.id}/cancel`);
    app.clock.advance(10 * MINUTE_MS);
    expect(await author.post('/requests', body)).toMatchObject({
      status: 200,
      body: { status: 'cancelled' },
    });
  });

  it.each([{ payCents: 4000 }, { notes: 'Bring mats' }, { startsAt: '2027-03-09T09:00:00Z' }, { lat: 48.9 }])(
    'with %j is refused, and the first stands',
    async (change) => {
      const body = app.newRequest();
      await author.post('/requests', body);
      expect(outcomeOf(await author.post('/requests', { ...body, ...change }))).toBe('422 id_in_use');
      expect(await openRequests()).toMatchObject([body]);
    },
  );

  it('after edits is answered with the class as it now is, and other values are still refused', async () => {
    const body = app.newRequest({ privateNotes: 'Door 1' });
    const { body: posted } = await author.post('/requests', body);
    const { body: moved } = await sendEdit(author, posted, { startsAt: fromNow(5 * DAY_MS) });
    const { body: edited } = await sendEdit(author, moved, { privateNotes: 'Door 2' });

    expect(await author.post('/requests', body)).toMatchObject({ status: 200, body: edited });
    expect(outcomeOf(await author.post('/requests', { ...body, payCents: 1 }))).toBe('422 id_in_use');
    expect(await openRequests()).toMatchObject([{ version: 3 }]);
  });

  it('by someone else is refused, also at the same moment', async () => {
    const [stranger, body] = [await app.instructor(), app.newRequest()];
    const answers = await Promise.all([author, stranger].map((person) => person.post('/requests', body)));
    expect(answers.map(outcomeOf).sort()).toEqual(['201', '422 id_in_use']);
  });
});

describe.each([
  ['verified', 200],
  ['pending', 10],
])('an author who is %s', (verificationStatus, limit) => {
  it(`posts ${limit} classes in 24 hours, however many are sent at once`, async () => {
    const person = await app.instructor({ verificationStatus });
    await countPosts(app.database.db, person.profile, limit - 1, app.clock.now());
    app.clock.advance(23 * HOUR_MS);
    await person.token();

    const bodies = [app.newRequest(), app.newRequest(), app.newRequest()];
    const answers = await Promise.all(bodies.map((body) => person.post('/requests', body)));
    expect(answers.map(outcomeOf).sort()).toEqual(['201', '429 rate_limited', '429 rate_limited']);
    expect(answers.find(({ status }) => status === 429).headers.get('retry-after')).toBe('3600');
    const accepted = bodies[answers.findIndex(({ status }) => status === 201)];
    expect((await person.post('/requests', accepted)).status).toBe(200);

    app.clock.advance(HOUR_MS);
    expect((await post({}, person)).status).toBe(201);
  });
});

it('counts posts by mailbox, through deletion and aliases, and forgets them after a day', async () => {
  const first = await app.instructor({ email: 'poster@example.org' });
  await countPosts(app.database.db, first.profile, 9, app.clock.now());
  await first.delete('/account');
  const again = await app.instructor({ email: 'poster@example.org' });
  const alias = await app.instructor({ email: 'poster+2@example.org' });

  const answers = await Promise.all([post({}, again), post({}, alias)]);
  expect(answers.map(outcomeOf).sort()).toEqual(['201', '429 rate_limited']);

  app.clock.advance(24 * HOUR_MS);
  await app.housekeep();
  expect(await app.database.db.$count(recentPosts)).toBe(0);
});
