import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, LIMITS } from '@releve/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { START, useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { notificationsOf } from '../../test/notifications';
import { northOfParis } from '../../test/people';
import { idsOf, sendEdit } from '../../test/requests';
import { heardSoFar, socketOf } from '../../test/socket';

const app = useTestApp();
let author;
beforeEach(async () => void (author = await app.verified()));

/** A class every twelve hours, from tomorrow. */
const batchOf = (length, changes = {}) => ({
  id: randomUUID(),
  requests: Array.from({ length }, (_, index) =>
    app.newRequest({
      startsAt: new Date(Date.parse(START) + DAY_MS + index * 12 * HOUR_MS).toISOString(),
      ...changes[index],
    }),
  ),
});
const post = (batch, person = author) => person.post('/requests/batch', batch);
const openIds = async (person = author) => idsOf((await person.get('/me/requests?limit=100')).body.items);

describe('posting a batch', () => {
  it('makes one set of requests and one alert each, however often it is sent', async () => {
    const [yogi, swimmer] = [await app.verified(), await app.verified({ disciplines: ['aqua'] })];
    const batch = batchOf(28, { 0: { discipline: 'aqua' } });
    const ids = idsOf(batch.requests);

    const answers = await Promise.all([post(batch), post(batch), post(batch)]);
    await app.sendAlerts();

    expect(answers.map(outcomeOf).sort()).toEqual(['200', '200', '201']);
    for (const { body } of answers) {
      expect(body.items).toMatchObject(batch.requests.map((sent) => ({ ...sent, batchId: batch.id })));
    }
    expect(await openIds()).toEqual(ids);
    expect(await notificationsOf(yogi, 'new_nearby')).toMatchObject([
      { batchId: batch.id, classCount: 27, requestId: ids[1] },
    ]);
    expect(await notificationsOf(swimmer, 'new_nearby')).toMatchObject([{ classCount: 1 }]);
  });

  it('sends every card live, and has its author refetch once', async () => {
    const live = await socketOf(app.url, author);
    await post(batchOf(2));
    const heard = await heardSoFar(app, live, author);
    expect(heard.map(({ type }) => type)).toEqual(['request.new', 'request.new', 'me.changed']);
  });

  it('is still answered once its first class has started', async () => {
    const batch = batchOf(2);
    await post(batch);
    app.clock.advance(DAY_MS);
    expect(outcomeOf(await post(batch))).toBe('200');
  });

  const id = randomUUID();
  it.each([
    [
      { 1: { startsAt: START }, 3: { startsAt: '2028-01-01T10:00:00Z' } },
      { 'requests.1.startsAt': 'starts_too_soon', 'requests.3.startsAt': 'starts_too_late' },
    ],
    [{ 2: { payCents: -1 } }, { 'requests.2.payCents': 'pay_out_of_range' }],
    [{ 0: { id }, 3: { id: id.toUpperCase() } }, { 'requests.3.id': 'invalid' }],
  ])('saves nothing and names the class and field (%#)', async (changes, fields) => {
    expect((await post(batchOf(4, changes))).body.error.fields).toEqual(fields);
    expect(await openIds()).toEqual([]);
  });

  it('refuses ids that were used for anything else', async () => {
    const batch = batchOf(2);
    const [first, second] = batch.requests;
    await post(batch);
    const answers = [
      await post({ ...batch, requests: [first] }),
      await post({ ...batch, requests: [first, second, app.newRequest()] }),
      await post({ ...batch, requests: [first, { ...second, payCents: 1 }] }),
      await post({ id: randomUUID(), requests: [{ ...first, payCents: 1 }] }),
      await post({ ...batch, id: randomUUID() }, await app.verified()),
      await post({ ...batchOf(2), id: batch.id }, await app.verified()),
    ];
    expect(new Set(answers.map(outcomeOf))).toEqual(new Set(['422 id_in_use']));
    expect(await openIds()).toHaveLength(2);
  });

  it('takes a hundred classes with full notes, and no more', async () => {
    const wordy = { notes: '🧘'.repeat(LIMITS.notesLength), privateNotes: '🧘'.repeat(LIMITS.notesLength) };
    expect((await post(batchOf(0))).body.error.fields).toEqual({ requests: 'required' });
    expect((await post(batchOf(101))).body.error.fields).toEqual({ requests: 'too_long' });
    expect(outcomeOf(await post({ ...batchOf(1), padding: ' '.repeat(LIMITS.batchBytes) }))).toBe(
      '413 too_large',
    );
    expect(outcomeOf(await post(batchOf(100, Array(100).fill(wordy))))).toBe('201');
  });

  it('counts each new class against the daily limit, and a refused batch for nothing', async () => {
    const unverified = await app.instructor();
    expect(outcomeOf(await post(batchOf(6), unverified))).toBe('201');
    expect(outcomeOf(await post(batchOf(11), unverified))).toBe('429 rate_limited');
    expect(outcomeOf(await post(batchOf(10), unverified))).toBe('201');
    expect(await openIds(unverified)).toHaveLength(10);
  });
});

describe('an absence entered twice', () => {
  const afresh = ({ requests }) => ({
    id: randomUUID(),
    requests: requests.map((request) => ({ ...request, id: randomUUID() })),
  });
  const delay = (request, hours) =>
    sendEdit(author, request, { startsAt: new Date(Date.parse(request.startsAt) + hours * HOUR_MS) });

  it('makes one set of requests and one alert, from two devices at once', async () => {
    const neighbour = await app.verified();
    const batch = batchOf(3);
    const copies = [batch, afresh(batch), { ...batch, id: randomUUID() }];
    const answers = await Promise.all(copies.map((copy) => post(copy)));
    await app.sendAlerts();

    expect(answers.map(outcomeOf).sort()).toEqual(['200', '200', '201']);
    for (const { body } of answers) expect(idsOf(body.items)).toEqual(await openIds());
    expect(await notificationsOf(neighbour, 'new_nearby')).toMatchObject([{ classCount: 3 }]);
  });

  it('posts only what is missing: not a covered, moved or repriced class, but a cancelled one', async () => {
    const [covered, moved, repriced, cancelled] = (await post(batchOf(4))).body.items;
    await (await app.verified()).post(`/requests/${covered.id}/claim`);
    await delay(moved, 0.5);
    await author.post(`/requests/${cancelled.id}/cancel`);

    const longer = batchOf(5, { 2: { payCents: 1, venueName: repriced.venueName.toUpperCase() } });
    const { status, body } = await post(longer);
    expect(status).toBe(201);
    expect(idsOf(body.items)).toEqual(idsOf([covered, moved, repriced, ...longer.requests.slice(3)]));
    expect(body.items[2]).toEqual(repriced);
  });

  it('does not mistake another class, or another author’s, for a posted one', async () => {
    const [posted] = (await post(batchOf(1))).body.items;
    const halfHourLater = new Date(Date.parse(posted.startsAt) + HOUR_MS / 2);
    for (const change of [{ startsAt: halfHourLater }, { discipline: 'aqua' }, { venueName: 'Another club' }])
      expect(outcomeOf(await post(batchOf(1, [change])))).toBe('201');
    expect(outcomeOf(await post(batchOf(1), await app.verified()))).toBe('201');
  });

  it('answers either batch again with the same requests, after an edit and a cancellation', async () => {
    const batch = batchOf(2);
    const second = afresh(batch);
    const [edited, cancelled] = (await post(batch)).body.items;
    await post(second);
    await delay(edited, 48);
    await author.post(`/requests/${cancelled.id}/cancel`);

    const items = [
      { id: edited.id, version: 2 },
      { id: cancelled.id, status: 'cancelled' },
    ];
    for (const sent of [batch, second])
      expect(await post(sent)).toMatchObject({ status: 200, body: { items } });
    expect(await openIds()).toEqual([edited.id]);
  });
});

describe('a posted batch', () => {
  let batch, ids, substitute;
  const progress = async () => (await author.get('/me/batches')).body.items;
  const cancel = (requestIds, person = author) =>
    person.post(`/me/batches/${batch.id}/cancel`, { requestIds });

  beforeEach(async () => {
    batch = batchOf(5, { 4: northOfParis(50_000) });
    ids = idsOf(batch.requests);
    substitute = await app.verified();
    await post(batch);
    await app.postRequest(author);
    await substitute.post(`/requests/${ids[1]}/claim`);
  });

  it('is browsed by itself, page by page: what is open within the radius', async () => {
    const path = `/requests?batchId=${batch.id}&limit=2`;
    const { body: first } = await substitute.get(path);
    const { body: second } = await substitute.get(`${path}&cursor=${first.nextCursor}`);
    const { body: everything } = await substitute.get('/requests');
    const cards = [...first.items, ...second.items];
    expect(idsOf(cards)).toEqual([ids[0], ids[2], ids[3]]);
    expect(cards).toEqual(everything.items.filter(({ batchId }) => batchId === batch.id));
  });

  it('counts whoever opens its list for each class that they could cover, near or far', async () => {
    const [reader, swimmer, blocker] = [
      await app.verified(),
      await app.verified({ disciplines: ['aqua'] }),
      await app.verified(),
    ];
    await blocker.post(`/requests/${ids[0]}/block`);
    await author.post(`/requests/${ids[3]}/cancel`);
    const open = async (person) => outcomeOf(await person.post(`/requests/batch/${batch.id}/seen`));
    for (const person of [reader, reader, swimmer, author]) expect(await open(person)).toBe('204');
    expect(await open(blocker)).toBe('404 not_found');

    const { items } = (await post(batch)).body;
    expect(items.map(({ seenCount }) => seenCount)).toEqual([1, 1, 1, 0, 1]);
  });

  it('has its alert, and no other, read by opening its list', async () => {
    const reader = await app.verified({ disciplines: ['aqua'] });
    const swims = batchOf(2, Array(2).fill({ discipline: 'aqua' }));
    await post(swims);
    await app.sendAlerts();
    await app.postRequest(author, { discipline: 'aqua' });
    await reader.post(`/requests/batch/${swims.id}/seen`);
    expect(await notificationsOf(reader, 'new_nearby')).toMatchObject([
      { readAt: null },
      { batchId: swims.id, readAt: START },
    ]);
  });

  it('leaves news of a cover unread when its list is opened', async () => {
    await author.post(`/requests/${ids[1]}/cancel`);
    for (const person of [substitute, author]) await person.post(`/requests/batch/${batch.id}/seen`);
    expect(await notificationsOf(substitute, 'cancelled')).toMatchObject([{ readAt: null }]);
    expect(await notificationsOf(author, 'covered')).toMatchObject([{ readAt: null }]);
  });

  it('shows its author how far it has got, until its last class starts', async () => {
    await author.post(`/requests/${ids[4]}/cancel`);
    app.clock.advance(DAY_MS);
    expect(await progress()).toEqual([
      {
        id: batch.id,
        firstDay: '2027-03-02',
        lastDay: '2027-03-03',
        classCount: 4,
        coveredCount: 1,
        openIds: [ids[2], ids[3]],
      },
    ]);
    expect((await substitute.get('/me/batches')).body.items).toEqual([]);
    app.clock.advance(2 * DAY_MS);
    expect(await progress()).toEqual([]);
  });

  it('has what is open cancelled, by its author alone', async () => {
    await cancel(ids, substitute);
    expect(await progress()).toMatchObject([{ classCount: 5 }]);
    expect(outcomeOf(await cancel(ids))).toBe('204');
    expect(await progress()).toMatchObject([{ classCount: 1, coveredCount: 1, openIds: [] }]);
  });

  it('keeps a class that reopened before a late copy of the cancellation', async () => {
    const [seen] = await progress();
    await cancel(seen.openIds);
    await substitute.post(`/requests/${ids[1]}/withdraw`);
    await cancel(seen.openIds);
    expect(await progress()).toMatchObject([{ openIds: [ids[1]] }]);
  });

  it('never cancels a class that is claimed at the same moment', async () => {
    const [claim] = await Promise.all([substitute.post(`/requests/${ids[2]}/claim`), cancel(ids)]);
    const { status } = (await author.get(`/requests/${ids[2]}`)).body;
    expect(['200 covered', '410 cancelled']).toContain(`${claim.status} ${status}`);
  });
});
