import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@releve/core';
import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { useTestApp } from '../../test/app';
import { alertedTo, notificationsOf } from '../../test/notifications';
import { northOfParis, type Person } from '../../test/people';
import { applyMove, insertRequests, requestRow } from '../../test/requests';
import { several } from '../../test/several';
import { heardSoFar, socketOf } from '../../test/socket';
import { alertCounts, alertJobs } from '../database/tables/notifications';
import { queueRound } from './jobRepository';
import { startAlertRounds } from './runner';

const app = useTestApp();

const inHours = (hours: number) => ({ startsAt: new Date(+app.clock.now() + hours * HOUR_MS).toISOString() });
const alertsOf = (person: Person) => notificationsOf(person, 'new_nearby');
const countedFor = async ({ profileId }: Person) =>
  (await app.database.db.select().from(alertCounts).where(eq(alertCounts.profileId, profileId))).map(
    ({ sent }) => sent,
  );

async function reopen({ id }) {
  const substitute = await app.verified();
  await substitute.post(`/requests/${id}/claim`);
  await substitute.post(`/requests/${id}/withdraw`);
  await app.sendAlerts();
  return substitute;
}

async function postBatch(posts: object[]) {
  const together = {
    requesterId: (await app.instructor()).profileId,
    batchId: randomUUID(),
    createdAt: app.clock.now(),
  };
  const rows = posts.map((post) => requestRow(app.newRequest({ ...post }), together));
  await insertRequests(app.database.db, rows);
  await queueRound(app.database.db, 'posted', rows);
  return rows;
}

async function after(ms: number) {
  app.clock.advance(ms);
  await app.housekeep();
}

describe('one alert per person, class and day', () => {
  it('comes back first and unread on a reopening, with its banner and mail, outside the cap', async () => {
    const [author, reader] = [await app.instructor(), await app.verified()];
    const [request, later] = [await app.postRequest(author), await app.postRequest(author)];
    for (const { id } of [request, later]) await reader.post(`/requests/${id}/seen`);
    const [, { id }] = await alertsOf(reader);
    await after(5 * MINUTE_MS);
    const live = await socketOf(app.url, reader);

    const substitute = await reopen(request);

    const alerts = await alertsOf(reader);
    expect(alerts).toMatchObject([{ id, readAt: null }, { requestId: later.id }]);
    expect(alerts[0]).toMatchObject((await live.next('notification.new')).notification);
    expect(await countedFor(reader)).toEqual([2]);
    expect(await alertsOf(substitute)).toEqual([]);
    await after(5 * MINUTE_MS);
    expect((await app.takeMails()).filter(({ to }) => to === reader.email)).toHaveLength(1);
  });

  it('leaves a reader who was paging no repeat when it comes back', async () => {
    const [author, reader] = [await app.instructor(), await app.verified()];
    const post = () => app.postRequest(author).finally(() => app.clock.advance(1));
    const [oldest, middle] = [await post(), await post(), await post()];
    const { nextCursor } = (await reader.get('/me/notifications?limit=2')).body;
    await reopen(middle);
    expect((await reader.get(`/me/notifications?cursor=${nextCursor}`)).body.items).toMatchObject([
      { requestId: oldest.id },
    ]);
  });

  it('is a new one for a reopening on another day', async () => {
    const reader = await app.verified();
    const request = await app.postRequest(await app.instructor(), inHours(100));
    app.clock.advance(DAY_MS);
    await reopen(request);
    expect(await alertsOf(reader)).toHaveLength(2);
  });

  it('is not brought back by an edit, which alerts only those whom its new terms add', async () => {
    const [near, far] = [await app.verified(), await app.verified({ baseLat: northOfParis(20_000).lat })];
    const { id } = await app.postRequest(await app.instructor());
    await near.post(`/requests/${id}/seen`);
    const before = await alertsOf(near);
    const newcomer = await app.verified();

    await applyMove(app, id, { change: { notes: 'Bring a mat', payCents: 9000 } });
    await app.sendAlerts();
    expect(await alertsOf(newcomer)).toEqual([]);

    await applyMove(app, id, { change: northOfParis(10_000) });
    await app.sendAlerts();
    expect(await alertsOf(near)).toEqual(before);
    expect(await alertsOf(far)).toMatchObject([{ distanceM: 10_000, classCount: 1, batchId: null }]);
  });

  it('arrives read, with no banner, for someone who opened the class before the round', async () => {
    const [author, reader] = [await app.instructor(), await app.verified()];
    const { body } = await author.post('/requests', app.newRequest());
    await reader.post(`/requests/${body.id}/seen`);
    const live = await socketOf(app.url, reader);
    await app.sendAlerts();

    expect(await alertsOf(reader)).toMatchObject([{ readAt: expect.any(String) }]);
    expect((await heardSoFar(app, live, reader)).map(({ type }) => type)).not.toContain('notification.new');
  });
});

describe('a batch', () => {
  it('is one alert, which counts the classes that suit each person and names the soonest', async () => {
    const [yogi, swimmer] = [await app.verified(), await app.verified({ disciplines: ['aqua'] })];
    const [, soonest, aqua] = await postBatch([
      inHours(72),
      inHours(48),
      { ...inHours(96), discipline: 'aqua' },
    ]);
    const live = await socketOf(app.url, yogi);
    await app.sendAlerts();

    const { batchId } = soonest;
    expect(await alertsOf(yogi)).toMatchObject([{ requestId: soonest.id, batchId, classCount: 2 }]);
    expect(await alertsOf(yogi)).toMatchObject([(await live.next('notification.new')).notification]);
    expect(await alertsOf(swimmer)).toMatchObject([{ requestId: aqua.id, batchId, classCount: 1 }]);
    expect(await countedFor(yogi)).toEqual([1]);
  });

  it('is read by opening any of its classes, and comes back naming one that reopens', async () => {
    const reader = await app.verified();
    const [, second] = await postBatch([inHours(48), inHours(72)]);
    await app.sendAlerts();
    await reader.post(`/requests/${second.id}/seen`);
    const [{ id, readAt }] = await alertsOf(reader);
    expect(readAt).not.toBeNull();

    await reopen(second);
    expect(await alertsOf(reader)).toMatchObject([{ id, requestId: second.id, classCount: 2, readAt: null }]);
  });

  it('has told of all its classes, and is kept until a week after the last', async () => {
    const reader = await app.verified();
    await postBatch([inHours(48), inHours(20 * 24)]);
    await app.sendAlerts();
    await after(18 * DAY_MS);
    await after(DAY_MS);
    expect(await alertsOf(reader)).toMatchObject([{ classCount: 2 }]);
    await after(8 * DAY_MS + HOUR_MS);
    expect(await alertsOf(reader)).toEqual([]);
  });
});

describe('the second round', () => {
  it('alerts, once and 24 hours before, those who now qualify and were never told', async () => {
    const told = await app.verified();
    const request = await app.postRequest(await app.instructor(), inHours(72));
    const newcomer = await app.verified();
    await after(48 * HOUR_MS - 1);
    expect(await alertedTo(app, request)).toEqual([told.profileId]);

    await after(1);
    await app.verified();
    await after(HOUR_MS);
    expect(await alertedTo(app, request)).toEqual([told.profileId, newcomer.profileId]);
  });

  it('is not for a class posted only 36 hours ahead, or covered', async () => {
    const author = await app.instructor();
    await app.postRequest(author, inHours(36));
    const covered = await app.postRequest(author, inHours(37));
    await (await app.verified()).post(`/requests/${covered.id}/claim`);
    const newcomer = await app.verified();
    await after(14 * HOUR_MS);
    expect(await alertsOf(newcomer)).toEqual([]);
  });
});

describe('a round', () => {
  it('alerts nobody to a class that was cancelled before it ran', async () => {
    const [author, reader] = [await app.instructor(), await app.verified()];
    const { body } = await author.post('/requests', app.newRequest());
    await author.post(`/requests/${body.id}/cancel`);
    await app.sendAlerts();
    expect(await alertsOf(reader)).toEqual([]);
  });

  it('goes nearest first, and loses and repeats nothing when each of its steps fails once', async () => {
    const readers = await several(65, (index) => app.verified({ baseLat: northOfParis(index * 100).lat }));
    // Ten classes make a first slice of fifty people.
    const [soonest] = await postBatch(Array.from({ length: 10 }, (_, index) => inHours(48 + index)));
    const { transaction } = app.database;
    let steps = 0;
    const failing = vi.spyOn(app.database, 'transaction').mockImplementation((work) =>
      transaction(async (tx) => {
        await work(tx);
        if (++steps % 2 === 1) throw new Error('Cut short');
      }),
    );
    for (let failure = 0; failure < 2; failure++) await expect(app.sendAlerts()).rejects.toThrow('Cut short');
    failing.mockRestore();
    const slices = await app.database.db.select().from(alertJobs);
    expect(slices).toHaveLength(1);
    expect(await alertedTo(app, soonest)).toHaveLength(50);
    await app.database.db.insert(alertJobs).values(slices.map((slice) => ({ ...slice, id: undefined })));

    await app.sendAlerts();

    expect(await alertedTo(app, soonest)).toEqual(readers.map(({ profileId }) => profileId));
    expect(await countedFor(readers[0])).toEqual([1]);

    // The longest texts and a full list of recipients fit in an event.
    const widest = '🧘'.repeat(120);
    const live = await socketOf(app.url, readers[64]);
    await app.postRequest(await app.instructor(), {
      venueName: widest,
      city: widest,
      title: widest.slice(120),
    });
    expect((await live.next('notification.new')).notification.request.city).toBe(widest);
  });

  it('that always fails holds up no other', async () => {
    const [author, reader] = [await app.instructor(), await app.verified()];
    const broken = requestRow(app.newRequest(), { requesterId: author.profileId });
    await insertRequests(app.database.db, [{ ...broken, lat: Infinity }]);
    await queueRound(app.database.db, 'posted', [broken]);
    const { body } = await author.post('/requests', app.newRequest());

    for (let turn = 0; turn < 2; turn++) await expect(app.sendAlerts()).rejects.toThrow();

    expect(await alertedTo(app, body)).toEqual([reader.profileId]);
  });

  it('is picked up at a start, and then runs as it is committed', async () => {
    const [author, reader] = [await app.instructor(), await app.verified()];
    const live = await socketOf(app.url, reader);
    const alertFor = ({ body }) =>
      live.next('notification.new', ({ notification }) => notification.requestId === body.id);
    const left = await author.post('/requests', app.newRequest());

    onTestFinished(await startAlertRounds(app.services));

    await alertFor(left);
    await alertFor(await author.post('/requests', app.newRequest()));
    expect(await alertsOf(reader)).toHaveLength(2);
  });

  it('is no part of deleting an account, which only queues one for each cover', async () => {
    const [author, leaver] = [await app.instructor(), await app.verified()];
    for (const hours of [24, 26])
      await leaver.post(`/requests/${(await app.postRequest(author, inHours(hours))).id}/claim`);
    const reader = await app.verified();

    await leaver.delete('/account');

    expect(await alertsOf(reader)).toEqual([]);
    await app.sendAlerts();
    expect(await alertsOf(reader)).toHaveLength(2);
  });
});

it('keeps an alert for a week after its class, and other notifications for a year', async () => {
  const [author, reader] = [await app.instructor(), await app.verified()];
  const { id } = await app.postRequest(author, inHours(23));
  const later = await app.postRequest(author, inHours(100));
  await reader.post(`/requests/${id}/claim`);

  await after(8 * DAY_MS - 1);
  expect(await alertsOf(reader)).toMatchObject([
    { request: { status: 'expired' } },
    { request: { status: 'covered' } },
  ]);
  await after(1);
  expect(await alertsOf(reader)).toMatchObject([{ requestId: later.id }]);
  await after(357 * DAY_MS - 1);
  expect(await notificationsOf(author, 'covered')).toHaveLength(1);
  await after(1);
  expect(await notificationsOf(author, 'covered')).toEqual([]);
});
