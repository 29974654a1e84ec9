import { HOUR_MS } from '@releve/core';
import { beforeEach, expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { notificationsOf } from '../../test/notifications';
import type { Person } from '../../test/people';
import { several } from '../../test/several';

const app = useTestApp();

let requester: Person, substitute: Person, stranger: Person, id: string;
const act = (person: Person, action: string) => person.post(`/requests/${id}/${action}`);
const seenBy = async (person: Person) => (await person.get(`/requests/${id}`)).body;

async function release() {
  await act(substitute, 'ask-release');
  return act(requester, 'reopen');
}

beforeEach(async () => {
  [requester, substitute, stranger] = await several(3, () => app.verified());
  ({ id } = await app.postRequest(requester, {
    startsAt: new Date(app.clock.now().getTime() + 5 * HOUR_MS),
  }));
  await act(substitute, 'claim');
});

it('keeps the class covered when the substitute asks, and tells the requester once', async () => {
  const asked = { status: 'covered', version: 3, releaseAskedAt: app.clock.now().toISOString() };
  expect((await act(substitute, 'ask-release')).body).toMatchObject(asked);
  app.clock.advance(1);
  expect((await act(substitute, 'ask-release')).body).toMatchObject(asked);

  expect(await seenBy(requester)).toMatchObject(asked);
  expect((await seenBy(stranger)).releaseAskedAt).toBeNull();
  expect(await notificationsOf(requester, 'release_asked')).toHaveLength(1);
  expect(outcomeOf(await act(substitute, 'withdraw'))).toBe('403 too_late_to_withdraw');
});

it('reopens the class when the requester agrees, and tells the substitute once', async () => {
  const reopened = { status: 'open', version: 4, substitute: null, releaseAskedAt: null };
  expect((await release()).body).toMatchObject(reopened);
  expect((await act(requester, 'reopen')).body).toMatchObject(reopened);
  expect((await act(substitute, 'ask-release')).body).toMatchObject({ ...reopened, handedBack: true });
  expect(await notificationsOf(substitute, 'released')).toHaveLength(1);
});

it('never reopens a class whose substitute has not asked', async () => {
  expect(outcomeOf(await act(requester, 'reopen'))).toBe('403 forbidden');
  await release();
  expect((await act(stranger, 'claim')).body).toMatchObject({ myCover: true, releaseAskedAt: null });
  expect(outcomeOf(await act(requester, 'reopen'))).toBe('403 forbidden');
});

it('lets no late copy act on a later cover', async () => {
  await release();
  await act(substitute, 'claim');
  expect((await act(substitute, 'ask-release?version=2')).body.releaseAskedAt).toBeNull();
  await act(substitute, 'ask-release');
  expect(outcomeOf(await act(requester, 'reopen?version=3'))).toBe('412 outdated');
});

it('counts a release as handing the class back', async () => {
  await release();
  await act(substitute, 'claim');
  await release();
  expect(outcomeOf(await act(substitute, 'claim'))).toBe('403 withdrew_twice');
});

it('leaves the substitute responsible if the class starts unanswered', async () => {
  await act(substitute, 'ask-release');
  app.clock.advance(5 * HOUR_MS);
  expect(outcomeOf(await act(requester, 'reopen'))).toBe('410 request_closed');
  expect(await seenBy(substitute)).toMatchObject({ status: 'covered', myCover: true });
});
