import { describe, expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { engine } from '../../test/databases';
import { ONE_OF_TWO, ONE_WINNER, raceForOneRequest, raceForOverlappingRequests } from '../../test/races';
import { notificationKindsOf } from '../../test/requests';
import { useTwoServers } from '../../test/twoServers';

const app = useTestApp();
const { urls, setClock } = useTwoServers(app);

let calls = 0;
/** Successive calls go to alternate processes. */
const act = (person, action, { id }) => person.at(urls[calls++ % 2]).post(`/requests/${id}/${action}`);
const claim = async (person, request) => outcomeOf(await act(person, 'claim', request));

const inMarch = (dayAndTime) => `2027-03-${dayAndTime.replace(' ', 'T')}:00+01:00`;
const strangersRequest = async (values = {}) => app.postRequest(await app.instructor(), values);

async function holderOf(startsAt) {
  const holder = await app.verified();
  expect(await claim(holder, await strangersRequest({ startsAt }))).toBe('200');
  return holder;
}

describe('races', () => {
  // The embedded engine runs one transaction at a time, so repeating a race there shows nothing more.
  const repeat = (races) => (engine.name === 'postgres' ? races : 2);
  const track = () => ({ ...app.services, urls });

  it('confirms one of fifty who claim a class at once, and tells the requester once', async () => {
    expect(await raceForOneRequest(track(), repeat(20))).toEqual({ [ONE_WINNER]: repeat(20) });
  });

  it('gives one person only one of two overlapping classes claimed at once', async () => {
    expect(await raceForOverlappingRequests(track(), repeat(100))).toEqual({ [ONE_OF_TWO]: repeat(100) });
  });

  it('ends cancelled when a claim meets a cancellation, and tells a claimant who was confirmed', async () => {
    const [requester, claimant] = [await app.verified(), await app.verified({ slots: [] })];
    for (let race = 0; race < repeat(30); race++) {
      const request = await app.postRequest(requester);
      const sides = [() => act(claimant, 'claim', request), () => act(requester, 'cancel', request)];
      const [claimed, cancelled] = await Promise.all(
        race % 2
          ? sides.map((go) => go())
          : sides
              .toReversed()
              .map((go) => go())
              .reverse(),
      );

      expect(cancelled.body.status).toBe('cancelled');
      expect((await claimant.get(`/requests/${request.id}`)).body.status).toBe('cancelled');
      expect([
        ['200', ['cancelled']],
        ['410 request_closed', []],
      ]).toContainEqual([outcomeOf(claimed), await notificationKindsOf(claimant, request.id)]);
    }
  });

  it('confirms a double tap twice and tells the requester once', async () => {
    const [requester, claimant] = [await app.instructor(), await app.verified()];
    const request = await app.postRequest(requester);
    expect(await Promise.all([claim(claimant, request), claim(claimant, request)])).toEqual(['200', '200']);
    expect(await notificationKindsOf(requester, request.id)).toEqual(['covered']);
  });
});

describe('overlap', () => {
  it.each([
    ['08 18:00', '08 19:00', 60, '200'],
    ['08 18:00', '08 17:00', 60, '200'],
    ['08 18:00', '08 18:59', 60, '403 overlap'],
    ['08 18:00', '08 17:00', 240, '403 overlap'],
    ['08 18:00', '08 18:15', 15, '403 overlap'],
    ['08 23:30', '09 00:15', 60, '403 overlap'],
    ['08 23:30', '08 00:15', 60, '200'],
  ])(
    'holding an hour from %s, a claim at %s for %i minutes gets %s',
    async (held, wanted, durationMin, outcome) => {
      const holder = await holderOf(inMarch(held));
      expect(await claim(holder, await strangersRequest({ startsAt: inMarch(wanted), durationMin }))).toBe(
        outcome,
      );
    },
  );

  it('counts the longest class to its last minute, also once it has started', async () => {
    const holder = await app.verified();
    await claim(holder, await strangersRequest({ startsAt: inMarch('08 14:00'), durationMin: 240 }));
    const request = await strangersRequest({ startsAt: inMarch('08 17:59') });
    setClock(inMarch('08 17:00'));
    expect(await claim(holder, request)).toBe('403 overlap');
  });

  it.each(['open', 'covered'])('counts my own %s request until I cancel it', async (status) => {
    const me = await app.verified();
    const mine = await app.postRequest(me, { startsAt: inMarch('08 18:00') });
    if (status === 'covered') expect(await claim(await app.verified(), mine)).toBe('200');
    const request = await strangersRequest({ startsAt: inMarch('08 18:30') });

    expect(await claim(me, request)).toBe('403 overlap');
    await act(me, 'cancel', mine);
    expect(await claim(me, request)).toBe('200');
  });

  it('does not count my request that started uncovered, swept or not', async () => {
    const me = await app.verified();
    await app.postRequest(me, { startsAt: inMarch('08 18:00') });
    const request = await strangersRequest({ startsAt: inMarch('08 18:30') });
    setClock(inMarch('08 18:00'));
    expect(await claim(me, request)).toBe('200');
  });
});

describe('a claim', () => {
  it('is confirmed again when its answer was lost, even after the start, and changes nothing', async () => {
    const [requester, winner] = [await app.instructor(), await app.verified()];
    const request = await app.postRequest(requester);
    const first = await act(winner, 'claim', request);
    expect(first.body).toMatchObject({ status: 'covered', myCover: true, version: 2, coverBlock: null });

    expect((await act(winner, 'claim', request)).body).toEqual(first.body);
    setClock(request.startsAt);
    expect((await act(winner, 'claim', request)).body).toEqual(first.body);
    expect(await notificationKindsOf(requester, request.id)).toEqual(['covered']);
  });

  it.each([
    ['2027-06-30T21:00:00+02:00', '200'],
    ['2027-07-01T00:30:00+02:00', '403 not_certified'],
    ['2027-07-01T09:00:00+02:00', '403 not_certified'],
  ])('with a certification ending on 30 June, for a class at %s, gets %s', async (startsAt, outcome) => {
    setClock('2027-06-20T10:00:00Z');
    const claimant = await app.verified({ expiresOn: '2027-06-30' });
    expect(await claim(claimant, await strangersRequest({ startsAt }))).toBe(outcome);
  });

  it.each([
    ['27 19:59', '200'],
    ['27 20:00', '403 too_late_to_withdraw'],
    ['27 20:30', '403 too_late_to_withdraw'],
  ])('for 09:00 after the clocks go forward, withdrawn on March %s, gets %s', async (when, outcome) => {
    const holder = await app.verified();
    const request = await strangersRequest({ startsAt: '2027-03-28T09:00:00+02:00' });
    await claim(holder, request);
    setClock(inMarch(when));
    expect(outcomeOf(await act(holder, 'withdraw', request))).toBe(outcome);
  });

  it('is refused for the first reason that applies, which the detail gives beforehand', async () => {
    const requester = await app.instructor();
    const post = () => app.postRequest(requester);
    const [open, covered, cancelled] = [await post(), await post(), await post()];
    await claim(await app.verified(), covered);
    await act(requester, 'cancel', cancelled);
    const pending = await app.instructor({ verificationStatus: 'pending', available: false });
    const swimmer = await app.verified({ disciplines: ['aqua'], available: false });
    await app.certify(swimmer, { discipline: 'yoga', status: 'pending' });
    const away = await app.verified({ available: false });
    await app.postRequest(away);

    for (const [person, request, status, code] of [
      [requester, covered, 403, 'own_request'],
      [pending, covered, 409, 'already_covered'],
      [pending, cancelled, 410, 'request_closed'],
      [pending, open, 403, 'not_verified'],
      [swimmer, open, 403, 'not_certified'],
      [away, open, 403, 'unavailable'],
    ]) {
      expect((await person.get(`/requests/${request.id}`)).body.coverBlock).toBe(code);
      expect(await claim(person, request)).toBe(`${status} ${code}`);
    }
    expect((await requester.get(`/requests/${open.id}`)).body).toMatchObject({ status: 'open', version: 1 });
  });

  it('is refused from the very start of the class', async () => {
    const request = await strangersRequest();
    setClock(request.startsAt);
    expect(await claim(await app.verified(), request)).toBe('410 request_closed');
  });

  it('names an unknown or malformed id', async () => {
    const claimant = await app.verified();
    expect(await claim(claimant, app.newRequest())).toBe('404 not_found');
    expect(await claim(claimant, { id: '42' })).toBe('400 invalid');
  });
});
