import AsyncStorage from '@react-native-async-storage/async-storage';
import { CLOSE_UNAUTHENTICATED, DAY_MS, HEARTBEAT_MS, SECOND_MS } from '@releve/core';
import { QueryObserver } from '@tanstack/react-query';
import { setMe } from '@/api/me';
import { queryClient } from '@/api/queryClient';
import { myRequestsQuery } from '@/api/requests';
import { changeFilters, useFilters } from '@/browse/filtersStore';
import { isPartial, listedCards } from '@/browse/listReducer';
import { listSync, useBrowseList } from '@/browse/listStore';
import { POLL_MS, RETRY_MS, SOCKET_WAIT_MS } from '@/browse/listSync';
import { createReadingView } from '@/browse/readingView';
import { STORED_CARDS } from '@/browse/storedList';
import { useConnection } from '@/stores/connection';
import { endSession } from '@/stores/session';
import { heldAnswer, server, timedOut, unreachable } from '../../test/fakeServer';
import { covered, pageOf, pass, posted, stageLiveTests, startLive } from '../../test/liveStage';
import { signInAs } from '../../test/render';
import { sampleCard, sampleMe, sampleProfile } from '../../test/samples';
import { REPLY_LIMIT_MS, SILENCE_LIMIT_MS } from './serverLink';

const requestNumber = (number: number, overrides = {}) =>
  sampleCard({ id: `R${number}`, startsAt: `2027-06-15T1${number}:00:00.000Z`, ...overrides });
const [R1, R2, R3, R4] = [1, 2, 3, 4].map((number) => requestNumber(number));

const listed = () => listedCards(useBrowseList.getState().list, new Date()).map(({ id }) => id);
const serve = (answer) => server.on('GET /requests', answer);
const fetches = () => server.calls('GET /requests');

async function liveWith(...cards) {
  serve(pageOf(cards));
  const live = await startLive();
  await live.connect();
  return live;
}

stageLiveTests();
beforeEach(() => signInAs());

describe('the list', () => {
  test('is fetched once, after the `ready` that names its radius', async () => {
    serve(pageOf([R1]));
    const { socket, say, ready } = await startLive();
    socket.accept();
    await say({ type: 'ready', radiusKm: 40 });
    expect(fetches()).toHaveLength(0);

    await ready();
    await pass(SOCKET_WAIT_MS);
    expect(socket.sent).toEqual([{ type: 'auth', token: 'access-1', radiusKm: 15 }]);
    expect(fetches()).toHaveLength(1);
    expect(listed()).toEqual(['R1']);
  });

  test('keeps what happened while a page was delayed', async () => {
    const page = heldAnswer();
    serve(page.answer);
    const { connect, say } = await startLive();
    await connect();
    await say(covered('R1'), posted(R2));
    page.give(pageOf([R1]));
    await pass();

    expect(listed()).toEqual(['R2']);
  });

  test('catches up on return to the foreground', async () => {
    const { returnToForeground, connect } = await liveWith(R1);
    serve(pageOf([R2]));
    await returnToForeground();
    await connect();

    expect(listed()).toEqual(['R2']);
  });

  test('catches up when the socket dies silently, and trusts one whose heart beats', async () => {
    const { socket, say, connect } = await liveWith(R1);
    serve(pageOf([R2]));
    for (let beat = 0; beat < 3; beat++) {
      await pass(HEARTBEAT_MS);
      await say({ type: 'heartbeat', now: new Date().toISOString() });
    }
    expect([socket.socketsMade, listed()]).toEqual([1, ['R1']]);

    await pass(SILENCE_LIMIT_MS);
    await connect();
    expect([socket.socketsMade, listed()]).toEqual([2, ['R2']]);
  });

  test('ends on the last radius asked for, whatever order the answers come in', async () => {
    const { ready } = await liveWith();
    const answers = { 100: heldAnswer(), 5: heldAnswer(), 30: heldAnswer() };
    serve(({ params }) => answers[params.radiusKm].answer);
    for (const radiusKm of [100, 5, 30]) {
      changeFilters({ radiusKm });
      await ready();
    }
    const [near, middle, far] = [1, 20, 80].map((km, index) =>
      requestNumber(index, { distanceM: km * 1000 }),
    );
    answers[30].give(pageOf([near, middle]));
    await pass();
    answers[100].give(pageOf([near, middle, far]));
    answers[5].give(pageOf([near]));
    await pass();

    expect(listed()).toEqual([near.id, middle.id]);
  });

  test('holds a class posted beyond the last page until paging reaches it', async () => {
    serve(({ params }) => (params.cursor ? pageOf([R2, R3, R4]) : pageOf([R1], 'after-R1')));
    const { connect, say } = await startLive();
    await connect();
    await say(posted(R3));
    expect(listed()).toEqual(['R1']);

    await Promise.all([listSync.loadMore(), listSync.loadMore()]);
    expect(listed()).toEqual(['R1', 'R2', 'R3', 'R4']);
    expect(fetches()).toHaveLength(2);
  });

  test.each([
    ['failed', unreachable(), () => pass(RETRY_MS)],
    ['was cut short by a resync', heldAnswer().answer, () => listSync.resync()],
  ])('brings a further page whose fetch %s, without being asked again', async (_, failure, recover) => {
    const serveSecondPage = (answer) =>
      serve(({ params }) => (params.cursor ? answer : pageOf([R1], 'next')));
    serveSecondPage(failure);
    await (await startLive()).connect();
    void listSync.loadMore();
    await pass();
    serveSecondPage(pageOf([R2]));
    await recover();

    expect(listed()).toEqual(['R1', 'R2']);
  });

  test('fetches the whole loaded range again, and no further', async () => {
    const pages = { first: pageOf([R1], 'second'), second: pageOf([R2], 'third'), third: pageOf([R3]) };
    serve(({ params }) => pages[params.cursor ?? 'first']);
    await (await startLive()).connect();
    await listSync.loadMore();
    await listSync.resync();

    expect(listed()).toEqual(['R1', 'R2']);
    expect(fetches().map(({ params }) => params.cursor)).toEqual([undefined, 'second', undefined, 'second']);
  });

  const [covered2, reopened3, covered4] = [covered('R1', 2), posted({ ...R1, version: 3 }), covered('R1', 4)];
  test.each([
    ['in order', [covered2, reopened3, covered4], []],
    ['reversed', [covered4, reopened3, covered2], []],
    ['repeated', [covered2, reopened3, covered4, covered2, reopened3, posted(R1)], []],
    ['when it was only reopened', [reopened3, covered2], ['R1']],
  ])('follows covered, withdrawn and covered again: %s', async (_, events, expected) => {
    await (await liveWith(R1)).say(...events);
    expect(listed()).toEqual(expected);
  });

  test('drops a class that moved away, and finds it again in a wider radius', async () => {
    const { say, ready } = await liveWith(R1);
    await say({ type: 'request.removed', id: 'R1', version: 2 });
    expect(listed()).toEqual([]);

    serve(pageOf([{ ...R1, version: 2, distanceM: 20_000 }]));
    changeFilters({ radiusKm: 30 });
    await ready();
    expect(listed()).toEqual(['R1']);
  });

  test('takes new distances after a change of base', async () => {
    const { connect } = await liveWith(R1);
    serve(pageOf([{ ...R1, distanceM: 9000 }]));
    setMe(sampleMe({ profile: sampleProfile({ baseLat: 48.9 }) }));
    await connect();

    expect(useBrowseList.getState().list.known).toMatchObject([{ id: 'R1', distanceM: 9000 }]);
  });

  test('loads and polls where sockets are blocked, until one gets through', async () => {
    serve(pageOf([R1]));
    const { connect } = await startLive();
    await pass(SOCKET_WAIT_MS);
    expect([listed(), useBrowseList.getState().live]).toEqual([['R1'], false]);

    serve(pageOf([R2]));
    await pass(POLL_MS);
    expect(listed()).toEqual(['R2']);

    await connect();
    expect(useBrowseList.getState().live).toBe(true);
  });

  test('tries again by itself after a failure', async () => {
    serve(unreachable());
    await (await startLive()).connect();
    serve(pageOf([R1]));
    await pass(RETRY_MS);

    expect([listed(), useBrowseList.getState().failure]).toEqual([['R1'], null]);
  });

  test('moves "today" on at midnight at the venues', async () => {
    changeFilters({ period: 'today' });
    await liveWith();
    jest.setSystemTime(new Date('2027-06-14T21:59:30Z'));
    await pass(60 * SECOND_MS);

    expect(fetches()[0].params).toMatchObject({ from: '2027-06-14', to: '2027-06-14' });
    expect(useBrowseList.getState().list.query).toMatchObject({ from: '2027-06-15', to: '2027-06-15' });
  });
});

describe('the socket', () => {
  test('signs in again with a renewed token after a 4401', async () => {
    const { socket } = await liveWith();
    const renewal = heldAnswer();
    server.on('POST /auth/refresh', renewal.answer);
    socket.drop(CLOSE_UNAUTHENTICATED);
    socket.accept();
    await pass();
    expect(socket.sent).toEqual([]);

    renewal.give({ accessToken: 'access-2', refreshToken: 'refresh-1' });
    await pass();
    expect(socket.sent).toEqual([{ type: 'auth', token: 'access-2', radiusKm: 15 }]);
  });

  test("refetches one's own lists for one's own news, and never for strangers' classes", async () => {
    const { say } = await liveWith(R1);
    const queryFn = jest.fn(async () => []);
    const unsubscribe = new QueryObserver(queryClient, {
      queryKey: myRequestsQuery('open').queryKey,
      queryFn,
    }).subscribe(() => {});
    const callCounts = () => [queryFn.mock.calls.length, server.calls('GET /me').length, fetches().length];
    await pass();
    expect(callCounts()).toEqual([1, 1, 1]);

    await say(posted(R2), covered('R1'), { type: 'request.cancelled', id: 'R2', version: 2 });
    expect(callCounts()).toEqual([1, 1, 1]);

    await say({ type: 'me.changed' });
    expect(callCounts()).toEqual([2, 2, 1]);
    unsubscribe();
  });
});

describe('a network that dies silently', () => {
  const isOnline = () => useConnection.getState().online;
  const silence = ({ config }) => new Promise((resolve) => setTimeout(resolve, config.timeout, timedOut()));
  const enterTunnel = () =>
    ['GET /requests', 'GET /me', 'GET /health'].forEach((route) => server.on(route, silence));

  test('is offline once the heartbeat and a quick call have both gone unanswered', async () => {
    await liveWith(R1);
    enterTunnel();
    await pass(SILENCE_LIMIT_MS);
    expect(isOnline()).toBe(true);
    await pass(REPLY_LIMIT_MS);
    expect([isOnline(), listed()]).toEqual([false, ['R1']]);

    await pass(POLL_MS);
    expect([isOnline(), useBrowseList.getState().failure.message]).toEqual([false, 'offline']);
  });

  test.each([
    ['answers', true],
    ['does not', false],
  ])('is told from a slow server by asking the socket, which %s', async (_, answers) => {
    const { socket, ready } = await liveWith(R1);
    enterTunnel();
    void listSync.resync();
    await pass(15 * SECOND_MS);
    expect(socket.sent.at(-1)).toEqual({ type: 'watch', radiusKm: 15 });
    if (answers) await ready();
    await pass(REPLY_LIMIT_MS);

    expect(isOnline()).toBe(answers);
  });

  test('is offline when the app starts in it', async () => {
    enterTunnel();
    await startLive();
    await pass(SOCKET_WAIT_MS + 15 * SECOND_MS);
    expect(isOnline()).toBe(false);
  });

  test('is not assumed of a socket that dies alone', async () => {
    await liveWith(R1);
    await pass(2 * SILENCE_LIMIT_MS);
    expect([isOnline(), useBrowseList.getState().live]).toEqual([true, false]);
  });
});

describe('on return from the background, where no timer ran', () => {
  async function comeBackAfter(live, awayMs: number) {
    await live.leaveForeground();
    jest.setSystemTime(Date.now() + awayMs);
    await live.returnToForeground();
    await live.connect();
  }

  test.each([
    ['2027-06-14', 'any'],
    ['2027-06-16', { from: '2027-06-15', to: '2027-06-16' }],
  ])('chosen days up to %s lose those that are past', async (to, period) => {
    const live = await liveWith();
    changeFilters({ period: { from: '2027-06-14', to } });
    await comeBackAfter(live, DAY_MS);

    expect(useFilters.getState().period).toEqual(period);
    expect(fetches().at(-1).params.from).toBe(period.from);
  });

  test('a scrolled reader keeps their cards, and what came meanwhile waits', async () => {
    const live = await liveWith(R2, R3);
    const view = createReadingView(useBrowseList, () => {});
    const stopFollowing = view.follow();
    const { query, shown } = view.store.getState();
    view.readDownTo(shown[1]);
    serve(pageOf([R1, R2, R3]));
    await comeBackAfter(live, POLL_MS);
    await pass(SECOND_MS);
    stopFollowing();

    expect(view.store.getState()).toMatchObject({ query, shown, waiting: [{ id: 'R1' }] });
  });
});

describe('a radius chosen in Browse', () => {
  const radiusKm = () => useBrowseList.getState().list.query.radiusKm;
  const saveProfile = (fields) => setMe(sampleMe({ profile: sampleProfile(fields) }));

  test("lasts until the profile's radius changes", async () => {
    await liveWith();
    changeFilters({ radiusKm: 30 });
    saveProfile({ firstName: 'Renamed' });
    await startLive();
    expect(radiusKm()).toBe(30);

    saveProfile({ radiusKm: 8 });
    expect(radiusKm()).toBe(8);
    await startLive();
    expect(radiusKm()).toBe(8);
  });

  test.each([
    ['gives way to a change made while the app was closed', 20, 15],
    ['is kept from release 0.1', undefined, 30],
  ])('%s', async (_, profileRadiusKm, expected) => {
    const filters = { radiusKm: 30, profileRadiusKm, disciplines: [], period: 'any' };
    await AsyncStorage.setItem('account:user-a:filters', JSON.stringify(filters));
    await liveWith();
    expect(radiusKm()).toBe(expected);
  });
});

describe('offline', () => {
  const seen = () => [listed().length, isPartial(useBrowseList.getState().list) ? 'part' : 'whole'];

  /** The first class is aqua, and the others yoga. */
  async function loadPages(count: number, pages = Math.ceil(count / 100)) {
    const cards = Array.from({ length: count }, (_, index) =>
      sampleCard({
        id: `R${index}`,
        startsAt: R1.startsAt,
        distanceM: index,
        discipline: index ? 'yoga' : 'aqua',
      }),
    );
    const serveCards = () =>
      serve(({ params }) => {
        const matching = cards.filter(({ discipline }) => params.discipline?.includes(discipline) ?? true);
        const end = Number(params.cursor ?? 0) + 100;
        return pageOf(matching.slice(end - 100, end), end < matching.length ? String(end) : null);
      });
    serveCards();
    const live = await startLive();
    await live.connect();
    for (let page = 1; page < pages; page++) await listSync.loadMore();
    return { ...live, cards, serveCards };
  }

  async function restartOffline() {
    await pass(SECOND_MS);
    serve(unreachable());
    const live = await startLive();
    await pass(SOCKET_WAIT_MS);
    return live;
  }

  async function filter(change) {
    changeFilters(change);
    await pass(SOCKET_WAIT_MS);
    return seen();
  }

  test.each([
    [270, 3, [270, 'whole']],
    [270, 2, [200, 'part']],
    [STORED_CARDS + 1, undefined, [STORED_CARDS, 'part']],
  ])('a restart with %d classes and %s pages loaded lists %j', async (count, pages, expected) => {
    await loadPages(count, pages);
    await restartOffline();
    expect(seen()).toEqual(expected);
  });

  test.each(['aqua', 'yoga'])(
    'every filter works on what was loaded before choosing %s',
    async (discipline) => {
      await loadPages(270);
      await filter({ disciplines: [discipline] });
      await restartOffline();

      expect(await filter({ disciplines: [] })).toEqual([270, 'whole']);
      expect(await filter({ disciplines: ['hiit'] })).toEqual([0, 'whole']);
      expect(await filter({ disciplines: ['yoga'], radiusKm: 5 })).toEqual([269, 'whole']);
      expect(await filter({ radiusKm: 30 })).toEqual([269, 'part']);
    },
  );

  test.each([
    ['is a day old', () => jest.setSystemTime(Date.now() + DAY_MS)],
    ['turns out to have missed a class', (cards) => (cards[0] = { ...cards[0], id: 'missed' })],
  ])('a load that %s is only part', async (_, outdate) => {
    outdate((await loadPages(3)).cards);
    await filter({ disciplines: ['aqua'] });
    await restartOffline();
    expect(await filter({ disciplines: [] })).toEqual([3, 'part']);
  });

  test('the first answer reaches a reader who scrolled far down the stored list', async () => {
    const { cards, serveCards } = await loadPages(370);
    const { connect } = await restartOffline();
    listSync.readDownTo(cards[250]);
    serveCards();
    await connect();
    await pass(SOCKET_WAIT_MS);
    expect(seen()).toEqual([300, 'part']);
  });

  test('a change of base leaves no card at its old distance', async () => {
    await loadPages(3);
    serve(unreachable());
    setMe(sampleMe({ profile: sampleProfile({ baseLat: 45 }) }));
    await restartOffline();
    expect(seen()).toEqual([0, 'part']);
  });
});

describe('what is stored', () => {
  test('needs no timer on leaving the foreground, nor after', async () => {
    const { socket, leaveForeground } = await liveWith(R1);
    const stored = () => AsyncStorage.getItem('account:user-a:classes');
    socket.replay(posted(R2));
    await leaveForeground();
    expect(await stored()).toContain('R2');

    socket.replay(posted(R3));
    expect(await stored()).toContain('R3');
  });

  test('by release 0.1 is listed as part of the list', async () => {
    await AsyncStorage.setItem(
      'account:user-a:classes',
      JSON.stringify([{ ...R1, title: undefined, batchId: undefined, day: '2027-06-15', arrivedLive: true }]),
    );
    await startLive();
    expect([listed(), isPartial(useBrowseList.getState().list)]).toEqual([['R1'], true]);
  });

  test('brings back the list and the filters before any answer', async () => {
    changeFilters({ disciplines: ['yoga'] });
    await liveWith(R1, R2);
    await pass(SECOND_MS);
    useFilters.setState(useFilters.getInitialState());
    serve(heldAnswer().answer);
    await startLive();

    expect(listed()).toEqual(['R1', 'R2']);
    expect(useFilters.getState().disciplines).toEqual(['yoga']);
  });

  test("holds nothing of A's once A has signed out with a fetch in flight", async () => {
    const { ready } = await liveWith(R1);
    const late = heldAnswer();
    serve(late.answer);
    changeFilters({ radiusKm: 50 });
    await ready();
    endSession();

    signInAs(sampleMe({ userId: 'user-b', profile: sampleProfile({ userId: 'user-b' }) }));
    serve(unreachable());
    await startLive();
    late.give(pageOf([R1, R2]));
    await pass(RETRY_MS);

    expect([listed(), useFilters.getState().radiusKm]).toEqual([[], null]);
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(stored)).not.toMatch(/user-a|R1/);
  });

  test.each([
    ['corrupt', '[{"id":"R1","vers'],
    ['of another version', JSON.stringify([{ id: 'R1', venue: 'Sample studio' }])],
    ['not a list', 'null'],
    ['in an unknown zone', JSON.stringify([{ ...R1, day: '2027-06-15', timeZone: 'Nowhere/Else' }])],
    ['without a readable start', JSON.stringify([{ ...R1, day: '2027-06-15', startsAt: 'soon' }])],
  ])('is dropped when it is %s', async (_, text) => {
    const keys = ['account:user-a:classes', 'account:user-a:filters'];
    await AsyncStorage.multiSet(keys.map((key) => [key, text]));
    serve(pageOf([R2]));
    const { connect } = await startLive();
    expect(listed()).toEqual([]);
    expect((await AsyncStorage.multiGet(keys)).flat()).not.toContain(text);

    await connect();
    expect(listed()).toEqual(['R2']);
  });
});
