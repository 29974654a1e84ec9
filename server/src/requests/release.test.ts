import { DAY_MS, HOUR_MS } from '@releve/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { idsOf, notificationKindsOf } from '../../test/requests';
import { socketOf } from '../../test/socket';

const app = useTestApp();
let requester, substitute, other, request;

const act = (person, action) => person.post(`/requests/${request.id}/${action}`);
const seenBy = async (person) => (await person.get(`/requests/${request.id}`)).body;

beforeEach(async () => {
  [requester, substitute, other] = [await app.verified(), await app.verified(), await app.verified()];
  request = await app.postRequest(requester, { notes: 'The key is at the desk.' });
  await act(substitute, 'claim');
});

describe('withdrawing', () => {
  it('reopens the class, tells the requester and alerts everyone but the one who withdrew', async () => {
    const newcomer = await app.verified();
    const { body } = await act(substitute, 'withdraw');
    await app.sendAlerts();

    expect(body).toMatchObject({
      status: 'open',
      version: 3,
      myCover: false,
      coveredAt: null,
      contact: null,
    });
    expect(idsOf((await other.get('/requests')).body.items)).toEqual([request.id]);
    expect(await notificationKindsOf(requester, request.id)).toEqual(['covered', 'withdrawn']);
    expect(await notificationKindsOf(newcomer, request.id)).toEqual(['new_nearby']);
    expect((await substitute.get('/me')).body.unreadCount).toBe(0);
  });

  it('changes nothing when repeated, whatever has become of the class', async () => {
    await act(substitute, 'withdraw');
    expect((await act(substitute, 'withdraw')).body).toMatchObject({ status: 'open', version: 3 });

    await act(other, 'claim');
    const unchanged = { status: 'covered', version: 4, myCover: false, substitute: null, contact: null };
    expect((await act(substitute, 'withdraw')).body).toMatchObject(unchanged);
    app.clock.set(request.startsAt);
    expect((await act(substitute, 'withdraw')).body).toMatchObject(unchanged);
    expect(await notificationKindsOf(requester, request.id)).toEqual(['covered', 'withdrawn', 'covered']);
  });

  it('is not undone by a late copy of the claim, though a new claim is taken', async () => {
    await act(substitute, 'withdraw?version=2');
    expect(outcomeOf(await act(substitute, 'claim?version=1'))).toBe('412 outdated');
    expect((await seenBy(requester)).status).toBe('open');
    expect(outcomeOf(await act(substitute, 'claim?version=3'))).toBe('200');
  });

  it('does not stop someone else from claiming with the version they first saw', async () => {
    await act(substitute, 'withdraw?version=2');
    expect((await act(other, 'claim?version=1')).body.myCover).toBe(true);
  });

  it('does not undo a later claim when a late copy arrives, though a new withdrawal is taken', async () => {
    await act(substitute, 'withdraw?version=2');
    await act(substitute, 'claim?version=3');
    expect((await act(substitute, 'withdraw?version=2')).body).toMatchObject({ myCover: true, version: 4 });
    expect((await act(substitute, 'withdraw?version=4')).body).toMatchObject({ myCover: false, version: 5 });
    expect(outcomeOf(await act(substitute, 'claim?version=3'))).toBe('403 withdrew_twice');
  });

  it('is for the substitute alone', async () => {
    expect(outcomeOf(await act(other, 'withdraw'))).toBe('403 forbidden');
    expect(outcomeOf(await act(requester, 'withdraw'))).toBe('403 forbidden');
    expect((await seenBy(substitute)).myCover).toBe(true);
  });

  it('is refused after the start', async () => {
    app.clock.set(request.startsAt);
    expect(outcomeOf(await act(substitute, 'withdraw'))).toBe('410 request_closed');
  });

  it('never reopens a cancelled class', async () => {
    await act(requester, 'cancel');
    expect(outcomeOf(await act(substitute, 'withdraw'))).toBe('410 request_closed');
    expect((await seenBy(requester)).status).toBe('cancelled');
  });
});

describe('cancelling', () => {
  it('tells the substitute once, however often it is repeated, and frees their time', async () => {
    const first = await act(requester, 'cancel');
    expect(first.body).toMatchObject({
      status: 'cancelled',
      version: 3,
      cancelledAt: app.clock.now().toISOString(),
    });
    expect(outcomeOf(await substitute.post(`/requests/${(await app.postRequest(other)).id}/claim`))).toBe(
      '200',
    );

    app.clock.advance(2 * DAY_MS);
    expect((await act(requester, 'cancel')).body).toEqual(first.body);
    expect(await notificationKindsOf(substitute, request.id)).toEqual(['new_nearby', 'cancelled']);
  });

  it('is for the requester alone', async () => {
    expect(outcomeOf(await act(substitute, 'cancel'))).toBe('403 forbidden');
    await act(requester, 'cancel');
    expect(outcomeOf(await act(other, 'cancel'))).toBe('403 forbidden');
  });

  it.each([
    [-1, '200'],
    [0, '410 request_closed'],
  ])('%i ms from the start gets %s', async (offsetMs, outcome) => {
    app.clock.set(new Date(Date.parse(request.startsAt) + offsetMs));
    expect(outcomeOf(await act(requester, 'cancel'))).toBe(outcome);
  });
});

it('tells both parties of each change on their sockets, with a rising version', async () => {
  const sockets = [await socketOf(app.url, requester), await socketOf(app.url, substitute)];
  for (const [person, action, type, version] of [
    [substitute, 'withdraw', 'request.new', 3],
    [substitute, 'claim', 'request.covered', 4],
    [requester, 'cancel', 'request.cancelled', 5],
  ]) {
    await act(person, action);
    for (const live of sockets) {
      const event = await live.next(type);
      expect(event.request ?? event).toMatchObject({ id: request.id, version });
      await live.next('me.changed');
    }
  }
});

describe('deleting an account', () => {
  it('cancels its requests to come, and leaves the substitute no name, contact or notes', async () => {
    const stillOpen = await app.postRequest(requester);
    expect((await requester.delete('/account')).status).toBe(204);

    expect(await seenBy(substitute)).toMatchObject({
      status: 'cancelled',
      myCover: true,
      requester: null,
      contact: null,
      notes: null,
    });
    expect(await notificationKindsOf(substitute, request.id)).toEqual(['new_nearby', 'cancelled']);
    expect((await other.get(`/requests/${stillOpen.id}`)).body.status).toBe('cancelled');
  });

  it('hands back its covers to come, even an hour before the start', async () => {
    app.clock.set(new Date(Date.parse(request.startsAt) - HOUR_MS));
    await substitute.delete('/account');

    expect(await seenBy(requester)).toMatchObject({ status: 'open', substitute: null, notes: request.notes });
    expect(await notificationKindsOf(requester, request.id)).toEqual(['covered', 'withdrawn']);
    expect(outcomeOf(await act(other, 'claim'))).toBe('200');
  });

  it('leaves a past class to the substitute, without the requester', async () => {
    app.clock.advance(2 * DAY_MS);
    await requester.delete('/account');
    expect((await substitute.get('/me/covers?when=past')).body.items).toMatchObject([
      { status: 'covered', payCents: 3500, requester: null, contact: null, notes: null },
    ]);
  });

  it('leaves a past class to the requester, without the substitute', async () => {
    app.clock.advance(2 * DAY_MS);
    await substitute.delete('/account');
    expect((await requester.get('/me/requests?segment=past')).body.items).toMatchObject([
      { status: 'covered', substitute: null, contact: null },
    ]);
  });
});

it('refuses a cancellation decided before the claim, and takes one decided after it, twice', async () => {
  expect(outcomeOf(await act(requester, 'cancel?ifVersion=1'))).toBe('412 outdated');
  expect(await seenBy(substitute)).toMatchObject({ status: 'covered' });

  await act(requester, 'cancel?ifVersion=2');
  expect((await act(requester, 'cancel?ifVersion=2')).body).toMatchObject({
    status: 'cancelled',
    version: 3,
  });
});

it('ignores the version that 0.1’s app sends with a cancellation', async () => {
  expect((await act(requester, 'cancel?version=1')).body).toMatchObject({ status: 'cancelled', version: 3 });
});
