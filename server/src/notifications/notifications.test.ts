import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@releve/core';
import { expect, it } from 'vitest';
import { START, useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { notificationsOf } from '../../test/notifications';
import type { Person } from '../../test/people';

const app = useTestApp();

const unreadCountOf = async (person: Person) => (await person.get('/me')).body.unreadCount;

it('pages newest first, without gap or repeat, while more arrive in the same millisecond', async () => {
  const [author, reader] = [await app.verified(), await app.verified()];
  const posted = [];
  for (let count = 0; count < 6; count++) posted.unshift((await app.postRequest(author)).id);

  const listed = [];
  let query = '';
  for (let page = 0; page < 3; page++) {
    const { body } = await reader.get(`/me/notifications?limit=2${query}`);
    listed.push(...body.items.map(({ requestId }: { requestId: string }) => requestId));
    expect(body.nextCursor === null).toBe(page === 2);
    query = `&cursor=${body.nextCursor}`;
    await app.postRequest(author);
  }

  expect(listed).toEqual(posted);
});

it('gives a cursor that does not tell how many others were alerted', async () => {
  const [author, reader] = [await app.instructor(), await app.verified()];
  for (let count = 0; count < 2; count++) await app.postRequest(author);

  const { items, nextCursor } = (await reader.get('/me/notifications?limit=1')).body;

  expect(nextCursor).toBe(`${Date.parse(items[0].createdAt)}_0_${items[0].id}`);
});

it('marks as read one’s own alone, and keeps the first time of reading', async () => {
  const [author, reader, other] = [await app.verified(), await app.verified(), await app.verified()];
  await app.postRequest(author);
  await app.postRequest(author);
  const [[latest], [theirs]] = [
    await notificationsOf(reader, 'new_nearby'),
    await notificationsOf(other, 'new_nearby'),
  ];
  const ids = [latest.id, theirs.id, randomUUID()];

  expect((await reader.post('/me/notifications/read', { ids })).status).toBe(204);
  app.clock.advance(MINUTE_MS);
  await reader.post('/me/notifications/read', { ids });

  expect(await notificationsOf(reader, 'new_nearby')).toMatchObject([{ readAt: START }, { readAt: null }]);
  expect([await unreadCountOf(reader), await unreadCountOf(other)]).toEqual([1, 2]);
});

it('marks all of one’s own as read, up to the moment given', async () => {
  const [author, reader, other] = [await app.verified(), await app.verified(), await app.verified()];
  await app.postRequest(author);
  await app.postRequest(author);
  app.clock.advance(1);
  await app.postRequest(author);

  expect((await reader.post(`/me/notifications/read-all?until=${START}`)).status).toBe(204);
  expect(await unreadCountOf(reader)).toBe(1);
  await reader.post('/me/notifications/read-all');
  expect([await unreadCountOf(reader), await unreadCountOf(other)]).toEqual([0, 3]);
});

it('takes an empty list, and refuses bad input and callers without a profile', async () => {
  const reader = await app.instructor();
  const answers = [
    await reader.post('/me/notifications/read', { ids: [] }),
    await reader.post('/me/notifications/read', { ids: ['nonsense'] }),
    await reader.post('/me/notifications/read', {}),
    await reader.get('/me/notifications?cursor=nonsense'),
    await reader.get('/me/notifications?limit=101'),
    await (await app.account()).get('/me/notifications'),
  ];
  expect(answers.map(outcomeOf)).toEqual(['204', ...Array(4).fill('400 invalid'), '403 profile_required']);
});
