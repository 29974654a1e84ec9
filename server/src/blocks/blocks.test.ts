import { randomUUID } from 'node:crypto';
import { DAY_MS, LIMITS, MINUTE_MS } from '@releve/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { START, useTestApp } from '../../test/app';
import { alertedTo, notificationsOf } from '../../test/notifications';
import { northOfParis } from '../../test/people';
import { idsOf, insertRequests, requestRow } from '../../test/requests';
import { heardSoFar, socketOf } from '../../test/socket';
import { useTwoServers } from '../../test/twoServers';
import { blocks } from '../database/tables/blocks';
import { mailNotifications } from '../notifications/mailing';

const app = useTestApp();
let a, b, ofA, ofB;

const inDays = (days) => ({ startsAt: new Date(Date.parse(START) + days * DAY_MS).toISOString() });
const block = (person, { id }) => person.post(`/requests/${id}/block`);
const blocksOf = async (person) => (await person.get('/me/blocks')).body.items;
const unblock = async (person) => person.delete(`/me/blocks/${(await blocksOf(person))[0].id}`);
const listed = async (person, query = '') => idsOf((await person.get(`/requests?${query}`)).body.items);

beforeEach(async () => {
  [a, b] = [await app.verified({ firstName: 'Sample A' }), await app.verified({ firstName: 'Sample B' })];
  [ofA, ofB] = [await app.postRequest(a, inDays(2)), await app.postRequest(b, inDays(3))];
});

it("hides each one's classes from the other, as if they did not exist, until it is lifted", async () => {
  const batch = { id: randomUUID(), requests: [app.newRequest(inDays(4))] };
  await b.post('/requests/batch', batch);
  expect((await block(a, ofB)).status).toBe(204);

  expect(await listed(a, `batchId=${batch.id}`)).toEqual([]);
  const unknown = (await a.get(`/requests/${randomUUID()}`)).body;
  for (const [person, { id }] of [
    [a, ofB],
    [b, ofA],
  ]) {
    for (const query of ['', 'radiusKm=100', 'coverable=true'])
      expect(await listed(person, query)).not.toContain(id);
    expect((await person.get(`/requests/${id}`)).body).toEqual(unknown);
    for (const action of ['claim', 'seen'])
      expect((await person.post(`/requests/${id}/${action}`)).body).toEqual(unknown);
  }
  expect((await block(b, ofA)).body).toEqual(unknown);
  expect(await listed(await app.verified())).toHaveLength(3);

  expect((await unblock(a)).status).toBe(204);
  expect(await listed(a)).toHaveLength(3);
  expect((await b.post(`/requests/${ofA.id}/claim`)).status).toBe(200);
});

it('is known to the blocker alone, who can repeat either call', async () => {
  await Promise.all([block(a, ofB), block(a, ofB)]);
  const [made, ...others] = await blocksOf(a);
  expect([made.firstName, others]).toEqual(['Sample B', []]);
  expect(await blocksOf(b)).toEqual([]);
  expect((await b.get('/account/export')).body.blocks).toEqual([]);

  await b.delete(`/me/blocks/${made.id}`);
  expect(await blocksOf(a)).toEqual([made]);
  await a.delete(`/me/blocks/${made.id}`);
  expect((await a.delete(`/me/blocks/${made.id}`)).status).toBe(204);
  expect(await blocksOf(a)).toEqual([]);
});

it('stops alerts, those already given and their waiting mail included', async () => {
  const witness = await app.verified();
  await app.postRequest(b, inDays(4));
  app.clock.advance(MINUTE_MS);
  await mailNotifications(app.services);
  await block(a, ofB);

  expect((await app.takeMails()).map(({ to }) => to)).toEqual([witness.email]);
  for (const [person, days] of [
    [a, 5],
    [b, 6],
  ]) {
    expect(await alertedTo(app, await app.postRequest(person, inDays(days)))).toEqual([witness.profileId]);
    expect(await notificationsOf(person, 'new_nearby')).toEqual([]);
  }
});

it('leaves an assignment standing, and lasts until both have lifted theirs', async () => {
  expect((await block(a, ofA)).body.error.code).toBe('forbidden');
  await b.post(`/requests/${ofA.id}/claim`);
  await block(a, ofA);
  await block(b, ofA);
  expect((await b.get(`/requests/${ofA.id}`)).body).toMatchObject({
    myCover: true,
    contact: { email: a.email },
  });
  expect((await b.post(`/requests/${ofA.id}/claim`)).status).toBe(200);

  await unblock(a);
  const live = await socketOf(app.url, b);
  expect((await b.post(`/requests/${ofA.id}/withdraw`)).status).toBe(200);
  expect(await heardSoFar(app, live, b)).toEqual([{ type: 'me.changed' }]);
  expect(await listed(b)).toEqual([ofB.id]);
  expect((await b.post(`/requests/${ofA.id}/withdraw`)).status).toBe(404);
  expect((await b.post(`/requests/${ofA.id}/ask-release`)).status).toBe(404);
  expect((await b.put(`/requests/${ofA.id}/paid`, { paid: true })).status).toBe(404);
  await unblock(b);
  expect(await listed(b)).toEqual([ofA.id, ofB.id]);
});

it('limits the blocks of a day, lifted ones included', async () => {
  for (let made = 0; made < LIMITS.blocks.perDay; made++) {
    await block(a, ofB);
    await unblock(a);
  }
  const refused = await block(a, ofB);
  expect(refused.status).toBe(429);
  app.clock.advance(1000 * Number(refused.headers.get('retry-after')));
  expect((await block(a, ofB)).status).toBe(204);
});

it('limits the blocks that stand', async () => {
  const people = await Promise.all(
    Array.from({ length: LIMITS.blocks.atOnce }, () => app.instructor({ slots: [] })),
  );
  const rows = people.map(({ profileId }) => ({
    blockerId: a.profileId,
    blockedId: profileId,
    createdAt: new Date(0),
  }));
  await app.database.db.insert(blocks).values(rows);
  expect((await block(a, ofB)).body.error.code).toBe('too_many_blocks');
  await unblock(a);
  expect((await block(a, ofB)).status).toBe(204);
});

describe('over two processes', () => {
  const { urls } = useTwoServers(app);

  it('keeps both live lists true, with no message that names a block', async () => {
    await app.postRequest(a, { ...inDays(9), ...northOfParis(50_000) });
    const [liveA, liveB] = [await socketOf(urls[0], a), await socketOf(urls[1], b)];
    await block(a, ofB);
    expect(await heardSoFar(app, liveA, a)).toEqual([{ type: 'request.removed', id: ofB.id, version: 1 }]);
    expect(await heardSoFar(app, liveB, b)).toEqual([{ type: 'request.removed', id: ofA.id, version: 1 }]);

    const sockets = [liveB, await socketOf(urls[0], b)];
    const later = await app.postRequest(a, inDays(4));
    await a.post(`/requests/${ofA.id}/cancel`);
    for (const live of sockets) {
      const heard = await heardSoFar(app, live, b);
      expect(heard.filter(({ type }) => type.startsWith('request.'))).toEqual([]);
    }

    await unblock(a);
    const request = (await b.get('/requests')).body.items.find(({ id }) => id === later.id);
    for (const live of sockets)
      expect(await heardSoFar(app, live, b)).toContainEqual({ type: 'request.new', request });
    await a.post(`/requests/${later.id}/cancel`);
    expect(await liveB.next('request.cancelled')).toMatchObject({ id: later.id });
    expect((await liveA.next('request.new', ({ request }) => !request.mine)).request.id).toBe(ofB.id);
  });

  it('leaves no card behind when it races a post and a withdrawal', async () => {
    const substitute = await app.verified();
    const live = await socketOf(urls[0], b);
    for (let round = 0; round < 10; round++) {
      const author = await app.verified();
      const parties = { requesterId: author.profileId, substituteId: substitute.profileId };
      const covered = requestRow(app.newRequest(inDays(10 + round)), { ...parties, status: 'covered' });
      await insertRequests(app.database.db, [covered]);
      const answers = await Promise.all([
        block(b.at(urls[0]), covered),
        substitute.at(urls[1]).post(`/requests/${covered.id}/withdraw`),
        author.at(urls[1]).post('/requests', app.newRequest()),
      ]);
      expect(answers.map(({ status }) => status)).toEqual([204, 200, 201]);
    }
    const shown = new Set();
    for (const message of await heardSoFar(app, live, b)) {
      if (message.type === 'request.new') shown.add(message.request.id);
      if (message.type === 'request.removed') shown.delete(message.id);
    }
    expect([...shown]).toEqual([]);
  });
});
