import { DAY_MS, HOUR_MS, LIMITS, MINUTE_MS, type RequestDetail } from '@releve/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { START, useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { everyRow } from '../../test/databases';
import { notificationsOf } from '../../test/notifications';
import { northOfParis, type Person } from '../../test/people';
import { idsOf, sendEdit } from '../../test/requests';
import { several } from '../../test/several';
import { heardSoFar, socketOf } from '../../test/socket';
import { fetchedVersions } from '../database/tables/requests';

const app = useTestApp();

const DOOR_CODE = 'Door 4821B';
const afterStart = (ms: number) => new Date(Date.parse(START) + ms).toISOString();

let requester: Person, substitute: Person, stranger: Person, request: RequestDetail;
beforeEach(async () => {
  [requester, substitute, stranger] = await several(3, () => app.verified({ disciplines: ['yoga', 'hiit'] }));
  request = await app.postRequest(requester, { payCents: 4000, privateNotes: DOOR_CODE });
});

const seenBy = async (person: Person) => (await person.get(`/requests/${request.id}`)).body;
const edit = async (change) => sendEdit(requester, await seenBy(requester), change);
const claim = (version?: number) =>
  substitute.post(`/requests/${request.id}/claim${version ? `?version=${version}` : ''}`);

const NEW_TERMS = [
  { startsAt: afterStart(DAY_MS + 30 * MINUTE_MS) },
  { durationMin: 45 },
  { discipline: 'hiit' },
  { venueName: 'Another studio' },
  northOfParis(900),
  { payCents: 2000 },
];
const FREE_CHANGES = [{ title: 'Vinyasa' }, { notes: 'Room 2' }, { privateNotes: null }, { payCents: 4001 }];

describe('an open class', () => {
  it.each(NEW_TERMS)('refuses a claim made before %j, and takes one made after', async (change) => {
    expect((await edit(change)).body).toMatchObject({ ...change, version: 2, status: 'open' });
    expect(outcomeOf(await claim(1))).toBe('412 outdated');
    expect((await claim(2)).body).toMatchObject({ ...change, myCover: true });
  });

  it.each(FREE_CHANGES)('takes a claim made before %j', async (change) => {
    await edit(change);
    expect((await claim(1)).body).toMatchObject({ ...change, myCover: true });
  });

  it('takes a claim with no version only from someone who has fetched the present terms', async () => {
    await edit({ payCents: 3000 });
    expect(outcomeOf(await claim())).toBe('412 outdated');
    await seenBy(substitute);
    await edit({ payCents: 2000 });
    await seenBy(stranger);
    expect(outcomeOf(await claim())).toBe('412 outdated');
    await seenBy(substitute);
    expect(outcomeOf(await claim(2))).toBe('412 outdated');
    expect((await claim()).body).toMatchObject({ payCents: 2000, myCover: true });
  });

  it('counts a card in Browse as fetched, but not one beyond the page, and forgets it at the start', async () => {
    await app.postRequest(requester, { startsAt: afterStart(HOUR_MS) });
    await substitute.get('/requests');
    await edit({ payCents: 2000 });
    await substitute.get('/requests?limit=1');
    expect(outcomeOf(await claim())).toBe('412 outdated');
    await substitute.get('/requests');
    expect((await claim()).body).toMatchObject({ payCents: 2000, myCover: true });

    app.clock.advance(DAY_MS);
    await app.housekeep();
    expect(await app.database.db.$count(fetchedVersions)).toBe(0);
  });

  it('is listed at its new place and day, in that place’s zone', async () => {
    const place = { lat: -20.8789, lng: 55.4481 };
    const islander = await app.verified({ baseLat: place.lat, baseLng: place.lng });
    await edit({ ...place, startsAt: '2027-03-05T21:00:00Z', title: ' Vinyasa\u200b ' });

    expect((await stranger.get('/requests')).body.items).toEqual([]);
    expect((await islander.get('/requests?from=2027-03-06')).body.items).toMatchObject([
      { id: request.id, timeZone: 'Indian/Reunion', title: 'Vinyasa' },
    ]);
  });

  it('reaches the sockets around its new venue, and leaves those around the old one', async () => {
    const place = northOfParis(40_000);
    const neighbour = await app.verified({ baseLat: place.lat });
    const [left, reached] = [await socketOf(app.url, stranger), await socketOf(app.url, neighbour)];
    await heardSoFar(app, left, stranger);
    await edit(place);

    expect(await left.next('request.removed')).toMatchObject({ id: request.id, version: 2 });
    expect((await reached.next('request.new')).request).toMatchObject({ id: request.id, version: 2 });
  });
});

describe('a covered class', () => {
  beforeEach(async () => void (await claim()));

  it.each(FREE_CHANGES)('keeps its substitute after %j, and tells them', async (change) => {
    await edit(change);
    expect(await seenBy(substitute)).toMatchObject({ ...change, status: 'covered', myCover: true });
    expect(await notificationsOf(substitute, 'changed')).toMatchObject([{ reopened: false }]);
  });

  it.each(NEW_TERMS)('reopens after %j, and tells the substitute', async (change) => {
    expect((await edit(change)).body).toMatchObject({ status: 'open', substitute: null, coveredAt: null });
    expect(idsOf((await stranger.get('/requests')).body.items)).toEqual([request.id]);
    expect(await notificationsOf(substitute, 'changed')).toMatchObject([
      { reopened: true, former: { startsAt: request.startsAt, payCents: 4000 } },
    ]);
    expect(outcomeOf(await claim(1))).toBe('412 outdated');
    expect(outcomeOf(await claim())).toBe('412 outdated');
  });

  it('can be claimed again however often it is reopened so, and no late withdrawal undoes that', async () => {
    for (const payCents of [3000, 2000, 1000]) {
      const { version } = (await edit({ payCents })).body;
      expect((await claim(version)).body).toMatchObject({ payCents, myCover: true });
    }
    expect(outcomeOf(await substitute.post(`/requests/${request.id}/withdraw?version=2`))).toBe(
      '412 outdated',
    );
  });

  it('mails a run of edits once until it is read, and new terms always', async () => {
    async function mailsAfter(...changes) {
      for (const change of changes) await edit(change);
      await app.housekeep();
      return (await app.takeMails()).filter(({ to }) => to === substitute.email).length;
    }
    await mailsAfter();
    expect(await mailsAfter({ notes: '1' }, { notes: '2' })).toBe(1);
    expect(await mailsAfter({ notes: '3' })).toBe(0);
    await substitute.post(`/requests/${request.id}/seen`);
    expect(await mailsAfter({ notes: '4' })).toBe(1);
    app.clock.advance(HOUR_MS);
    expect(await mailsAfter({ notes: '5' })).toBe(1);
    expect(await mailsAfter({ durationMin: 45 })).toBe(1);
  });

  it('is not taken from a substitute whom the requester has not seen', async () => {
    expect(outcomeOf(await sendEdit(requester, request, { durationMin: 45 }))).toBe('412 outdated');
    expect(await seenBy(substitute)).toMatchObject({ myCover: true, durationMin: 60 });
  });

  it('changes once when an edit is sent twice, and is not changed back by a late copy', async () => {
    const covered = await seenBy(requester);
    const send = () => sendEdit(requester, covered, { payCents: 5000 });
    expect((await send()).body.version).toBe(3);
    expect((await send()).body.version).toBe(3);
    expect(await notificationsOf(substitute, 'changed')).toHaveLength(1);

    await edit({ payCents: 6000 });
    expect(outcomeOf(await send())).toBe('412 outdated');
  });
});

describe('refusals', () => {
  it.each([
    ['startsAt', afterStart(10 * MINUTE_MS), 'starts_too_soon'],
    ['startsAt', afterStart(91 * DAY_MS), 'starts_too_late'],
    ['title', 'x'.repeat(61), 'too_long'],
    ['title', 'Two\nlines', 'forbidden_character'],
    ['privateNotes', 'x'.repeat(501), 'too_long'],
  ])('names a bad %s, and saves nothing', async (field, value, code) => {
    expect((await edit({ [field]: value, notes: 'New' })).body.error.fields).toEqual({ [field]: code });
    expect(await seenBy(requester)).toMatchObject({ version: 1, notes: null });
  });

  it('limits a class’s edits in 24 hours, and still answers the last one sent again', async () => {
    request = await app.postRequest(requester, { startsAt: afterStart(2 * DAY_MS) });
    for (let count = 1; count <= LIMITS.editsPerDay; count++)
      request = (await sendEdit(requester, request, { notes: `Edit ${count}` })).body;
    app.clock.advance(HOUR_MS);
    const refused = await edit({ notes: 'One more' });
    expect([outcomeOf(refused), refused.headers.get('retry-after')]).toEqual(['429 too_many_edits', '82800']);
    expect(outcomeOf(await edit({ notes: `Edit ${LIMITS.editsPerDay}` }))).toBe('200');
    app.clock.advance(23 * HOUR_MS);
    expect(outcomeOf(await edit({ notes: 'One more' }))).toBe('200');
  });

  it('needs a version', async () => {
    expect((await requester.put(`/requests/${request.id}`, request)).body.error.fields).toEqual({
      version: 'required',
    });
  });

  it('lets the pay rise until the class starts', async () => {
    app.clock.advance(DAY_MS - 1);
    expect(outcomeOf(await edit({ payCents: 5000 }))).toBe('200');
    app.clock.advance(1);
    expect(outcomeOf(await edit({ payCents: 6000 }))).toBe('410 request_closed');
  });

  it('does not bring back a cancelled class', async () => {
    await requester.post(`/requests/${request.id}/cancel`);
    expect(outcomeOf(await edit({ durationMin: 45 }))).toBe('410 request_closed');
  });
});

describe('private notes', () => {
  const readers = async () =>
    (await Promise.all([requester, substitute, stranger].map(seenBy))).map(
      ({ privateNotes }) => privateNotes,
    );

  it.each([
    ['it ends', () => app.clock.advance(DAY_MS + HOUR_MS)],
    ['they withdraw', () => substitute.post(`/requests/${request.id}/withdraw`)],
    ['it is cancelled', () => requester.post(`/requests/${request.id}/cancel`)],
    ['it gets new terms', () => edit({ durationMin: 45 })],
  ])('are the substitute’s to read from the claim until %s', async (_, end) => {
    expect(await readers()).toEqual([DOOR_CODE, null, null]);
    await claim();
    expect(await readers()).toEqual([DOOR_CODE, DOOR_CODE, null]);
    await end();
    expect(await readers()).toEqual([DOOR_CODE, null, null]);
  });

  it('are in no mail, event, notification or log, and go with the account', async () => {
    const live = await socketOf(app.url, substitute);
    await claim();
    await edit({ privateNotes: `${DOOR_CODE}, then left`, payCents: 5000 });
    await substitute.post(`/requests/${request.id}/ask-release`);
    const events = await heardSoFar(app, live, substitute);
    app.clock.advance(10 * MINUTE_MS);
    await app.housekeep();
    const notifications = (await substitute.get('/me/notifications')).body.items;

    for (const told of [events, notifications, await app.takeMails(), app.logLines]) {
      expect(told).not.toEqual([]);
      expect(JSON.stringify(told)).not.toContain(DOOR_CODE);
    }
    const rowsHoldingIt = async () => (await everyRow(app.database)).filter((row) => row.includes(DOOR_CODE));
    expect(await rowsHoldingIt()).toHaveLength(1);
    await (await app.account(requester.email)).call('DELETE', '/account');
    expect(await rowsHoldingIt()).toEqual([]);
  });
});
