import { metresBetween, type Point } from '@releve/core';
import { describe, expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { northOfParis, PARIS, type Person } from '../../test/people';
import { heardSoFar, socketOf, type TestSocket } from '../../test/socket';
import { publish, requestChanged } from '../events/events';
import { readRequest } from '../requests/repository';

const app = useTestApp();

const LYON = { lat: 45.764, lng: 4.8357 };
const basedAt = ({ lat, lng }: Point) => ({ baseLat: lat, baseLng: lng });
const typesHeard = async (live: TestSocket, person: Person) =>
  (await heardSoFar(app, live, person)).map(({ type }) => type);

describe('a new class', () => {
  it('reaches each caller, verified or not, as the card that Browse gives them', async () => {
    const author = await app.verified();
    const callers = [author, await app.instructor(basedAt(northOfParis(4321)))];
    const sockets = await Promise.all(callers.map((caller) => socketOf(app.url, caller)));

    await app.postRequest(author, { venueName: 'L’Été "}}" $& \\ 🧘', notes: 'Not on the card' });

    for (const [index, caller] of callers.entries()) {
      const { request } = await sockets[index].next('request.new');
      expect([request]).toEqual((await caller.get('/requests')).body.items);
    }
  });

  it('reaches a caller at the very edge of the radius, and not one a metre beyond', async () => {
    const [inside, outside] = [northOfParis(15_000), northOfParis(15_001)];
    expect([inside, outside].map((base) => metresBetween(base, PARIS))).toEqual([15_000, 15_001]);
    const [near, far] = [await app.instructor(basedAt(inside)), await app.instructor(basedAt(outside))];
    const [nearSocket, farSocket] = [await socketOf(app.url, near), await socketOf(app.url, far)];

    await app.postRequest(await app.verified());

    expect(await typesHeard(nearSocket, near)).toEqual(['request.new']);
    expect(await typesHeard(farSocket, far)).toEqual([]);
  });

  it('follows the watched radius, wider or narrower than the profile’s', async () => {
    const author = await app.verified();
    const caller = await app.instructor();
    const [wide, narrow] = [await socketOf(app.url, caller, 50), await socketOf(app.url, caller)];
    narrow.send({ type: 'watch', radiusKm: 2 });
    await narrow.next('ready');

    for (const metres of [10_000, 40_000, 60_000]) await app.postRequest(author, northOfParis(metres));

    expect(await heardSoFar(app, wide, caller)).toMatchObject([
      { request: { distanceM: 10_000 } },
      { request: { distanceM: 40_000 } },
    ]);
    expect(await typesHeard(narrow, caller)).not.toContain('request.new');
  });

  it('is heard by nobody when its transaction fails', async () => {
    const caller = await app.instructor();
    const { id } = await app.postRequest(await app.verified());
    const live = await socketOf(app.url, caller);
    await heardSoFar(app, live, caller);

    const failing = app.database.transaction(async (tx) => {
      await publish(tx, requestChanged(await readRequest(tx, id)));
      throw new Error('Rolled back');
    });

    await expect(failing).rejects.toThrow('Rolled back');
    expect(await typesHeard(live, caller)).toEqual([]);
  });

  it('fits in an event with the longest names', async () => {
    const caller = await app.verified();
    const live = await socketOf(app.url, caller);
    const longest = '🧘'.repeat(120);

    await app.postRequest(await app.verified(), { venueName: longest, city: longest });

    expect((await live.next('request.new')).request.city).toBe(longest);
    expect((await live.next('notification.new')).notification.request?.venueName).toBe(longest);
  });
});

describe('the life of a class', () => {
  it('reaches onlookers in order, with rising versions', async () => {
    const [author, substitute, onlooker] = [
      await app.verified(),
      await app.verified(),
      await app.instructor(),
    ];
    const live = await socketOf(app.url, onlooker);

    const { id } = await app.postRequest(author);
    await substitute.post(`/requests/${id}/claim`);
    await substitute.post(`/requests/${id}/withdraw`);
    await author.post(`/requests/${id}/cancel`);

    expect(await heardSoFar(app, live, onlooker)).toMatchObject([
      { type: 'request.new', request: { id, version: 1 } },
      { type: 'request.covered', id, version: 2 },
      { type: 'request.new', request: { id, version: 3 } },
      { type: 'request.cancelled', id, version: 4 },
    ]);
  });

  it('reaches both parties wherever they are, and tells them that their commitments changed', async () => {
    const [author, substitute] = [await app.verified(), await app.verified()];
    const [authorSocket, substituteSocket] = [
      await socketOf(app.url, author),
      await socketOf(app.url, substitute),
    ];
    const heard = async () => [
      await typesHeard(authorSocket, author),
      await typesHeard(substituteSocket, substitute),
    ];

    const { id } = await app.postRequest(author, LYON);
    expect(await heard()).toEqual([['request.new', 'me.changed'], []]);

    await substitute.post(`/requests/${id}/claim`);
    expect(await heard()).toEqual([
      ['request.covered', 'me.changed', 'notification.new'],
      ['request.covered', 'me.changed'],
    ]);

    await substitute.post(`/requests/${id}/withdraw`);
    expect(await heard()).toEqual([
      ['request.new', 'me.changed', 'notification.new'],
      ['request.new', 'me.changed'],
    ]);

    await substitute.post(`/requests/${id}/claim`);
    await heard();
    await author.post(`/requests/${id}/cancel`);
    expect(await heard()).toEqual([
      ['request.cancelled', 'me.changed'],
      ['request.cancelled', 'me.changed', 'notification.new'],
    ]);
  });
});

describe('notifications', () => {
  it('gives each alerted person their own, as their list shows it, whatever radius they watch', async () => {
    const alerted = [await app.verified(), await app.verified()];
    const sockets = await Promise.all(alerted.map((person) => socketOf(app.url, person, 1)));
    const uncertified = await app.verified({ disciplines: ['aqua'] });
    const unalerted = await socketOf(app.url, uncertified);

    await app.postRequest(await app.verified(), northOfParis(5000));

    for (const [index, person] of alerted.entries()) {
      const { notification } = await sockets[index].next('notification.new');
      expect((await person.get('/me/notifications')).body.items).toEqual([{ ...notification, openCount: 1 }]);
    }
    expect(await typesHeard(unalerted, uncertified)).toEqual(['request.new']);
  });

  it('sends a reopened class’s alert again, but not to whoever withdrew', async () => {
    const [substitute, other] = [await app.verified(), await app.verified()];
    const [substituteSocket, otherSocket] = [
      await socketOf(app.url, substitute),
      await socketOf(app.url, other),
    ];
    const { id } = await app.postRequest(await app.verified());
    const first = await otherSocket.next('notification.new');
    await substituteSocket.next('notification.new');

    await substitute.post(`/requests/${id}/claim`);
    await substitute.post(`/requests/${id}/withdraw`);
    await app.sendAlerts();

    expect((await otherSocket.next('notification.new')).notification.id).toBe(first.notification.id);
    expect(await typesHeard(substituteSocket, substitute)).not.toContain('notification.new');
  });
});

describe('accounts', () => {
  it('sends nothing of classes before the profile is set up, and everything after', async () => {
    const [author, newcomer] = [await app.verified(), await app.account()];
    const live = await socketOf(app.url, newcomer, 20);
    expect(live.ready.radiusKm).toBeNull();
    await app.postRequest(author);
    await heardSoFar(app, await socketOf(app.url, author), author);

    await newcomer.put('/me/profile', author.profile);
    const { id } = await app.postRequest(author);

    expect((await live.next('request.new')).request.id).toBe(id);
    expect(live.unread).toEqual([{ type: 'me.changed' }]);
  });

  it('tells reviewers alone that the queue has changed', async () => {
    const instructor = await app.instructor();
    const [reviewing, teaching] = [
      await socketOf(app.url, await app.reviewer()),
      await socketOf(app.url, instructor),
    ];

    await publish(app.database.db, { type: 'review.changed' });

    expect(await reviewing.next('review.changed')).toEqual({ type: 'review.changed' });
    expect(await typesHeard(teaching, instructor)).toEqual([]);
  });
});
