import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@releve/core';
import { expect, it } from 'vitest';
import { START, useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { notificationsOf } from '../../test/notifications';
import { northOfParis } from '../../test/people';

const app = useTestApp();

it.each(['seen', 'claim'])(
  'marks as read, on `%s`, the caller’s alert about that class and no other',
  async (action) => {
    const [author, reader, other] = [await app.instructor(), await app.verified(), await app.verified()];
    const { id } = await app.postRequest(author);
    await app.postRequest(author);

    await reader.post(`/requests/${id}/${action}`);

    expect(await notificationsOf(reader, 'new_nearby')).toMatchObject([{ readAt: null }, { readAt: START }]);
    expect((await other.get('/me')).body.unreadCount).toBe(2);
    expect((await author.get(`/requests/${id}`)).body.seenCount).toBe(1);
    await author.post(`/requests/${id}/seen`);
    expect((await author.get('/me')).body.unreadCount).toBe(0);
  },
);

it('counts once, for the author alone, each person who could cover the class, wherever they live', async () => {
  const [author, near] = [await app.verified(), await app.verified()];
  const far = await app.verified({ baseLat: northOfParis(500_000).lat });
  const unable = [await app.instructor(), await app.verified({ disciplines: ['aqua'] })];
  const { id } = await app.postRequest(author);

  for (const person of [author, near, near, far, ...unable]) {
    expect(outcomeOf(await person.post(`/requests/${id}/seen`))).toBe('204');
  }

  expect((await author.get('/me/requests')).body.items).toMatchObject([{ seenCount: 2 }]);
  expect((await near.get(`/requests/${id}`)).body.seenCount).toBeNull();
  expect(outcomeOf(await near.post(`/requests/${randomUUID()}/seen`))).toBe('404 not_found');
});

it('says in an alert that its class has started, before any tidying', async () => {
  const reader = await app.verified();
  await app.postRequest(await app.instructor());
  app.clock.advance(DAY_MS);
  expect(await notificationsOf(reader, 'new_nearby')).toMatchObject([{ request: { status: 'expired' } }]);
});
