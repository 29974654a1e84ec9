import {
  compareCards,
  coverBlockFor,
  DAY_MS,
  HOUR_MS,
  type Card,
  type Page,
  type ServerMessage,
} from '@releve/core';
import fc from 'fast-check';
import { claimantOf } from '@/api/me';
import type { ListQuery } from '@/browse/listQuery';
import { listedCards } from '@/browse/listReducer';
import { listSync, useBrowseList } from '@/browse/listStore';
import { RETRY_MS } from '@/browse/listSync';
import { createReplayer } from '../../test/replayer';
import { sampleCard, sampleCertification, sampleMe } from '../../test/samples';
import { routeMessage } from './routeMessage';
import { openServerLink, SILENCE_LIMIT_MS } from './serverLink';

// The app's own list, fetching its pages from the test's world.
let mockFetchPage;
jest.mock('@/browse/listSync', () => {
  const actual = jest.requireActual('@/browse/listSync');
  return {
    ...actual,
    createListSync: (store) => actual.createListSync(store, (...call) => mockFetchPage(...call)),
  };
});

let mockRefreshMe;
jest.mock('@/api/requests', () => ({
  ...jest.requireActual('@/api/requests'),
  refreshMeAndRequests: () => mockRefreshMe(),
}));

const NOW = Date.parse('2027-06-14T06:00:00Z');
const PAGE_SIZE = 2;
const REQUESTS = 7;

const pick = <Item>(items: Item[], choice: number) => items[choice % items.length];

/** A server, an app and a network that delays, reorders, repeats and loses what passes between them. */
function createWorld(requests: Card[], openAtFirst: boolean[]) {
  const rows = requests.map((card, index) => ({ card, open: openAtFirst[index], blocked: false }));
  const replayer = createReplayer();
  let calls: { read: () => Page<Card>; page?: Page<Card>; resolve; reject }[] = [];
  let inFlight: ServerMessage[] = [];
  let watchedKm = 0;
  let silentlyDead = false;
  const certifications = (['yoga', 'hiit', 'aqua'] as const).map((discipline) =>
    sampleCertification({ discipline }),
  );
  const free = claimantOf(sampleMe({ certifications }));
  let claimant = free;
  let claimantOnItsWay = free;
  mockRefreshMe = () => (claimantOnItsWay = claimant);
  /** A block changes no version, so its events rely on the socket's order. */
  const ordered = new Set<ServerMessage>();

  const freshFetch = ({
    radiusKm,
    disciplines,
    from = '',
    to = '9',
    minPayCents = 0,
    coverable,
  }: ListQuery) =>
    rows
      .filter(({ open, blocked }) => open && !blocked)
      .map(({ card }) => card)
      .filter((card) => card.distanceM <= radiusKm * 1000)
      .filter((card) => disciplines.length === 0 || disciplines.includes(card.discipline))
      .filter((card) => from <= card.startsAt.slice(0, 10) && card.startsAt.slice(0, 10) <= to)
      .filter((card) => card.payCents >= minPayCents)
      .filter(
        (card) =>
          !coverable || !coverBlockFor({ ...card, status: 'open', myCover: false }, claimant, new Date()),
      )
      .sort(compareCards);

  function readPage(query: ListQuery, cursor: string | null) {
    const rest = freshFetch(query).filter((card) => !cursor || compareCards(card, JSON.parse(cursor)) > 0);
    const items = rest.slice(0, PAGE_SIZE);
    return { items, nextCursor: rest.length > PAGE_SIZE ? JSON.stringify(items.at(-1)) : null };
  }

  mockFetchPage = (query, cursor) =>
    new Promise((resolve, reject) => calls.push({ read: () => readPage(query, cursor), resolve, reject }));
  const link = openServerLink({
    openSocket: replayer.openSocket,
    accessToken: () => 'token',
    renewToken: async () => {},
    onConnected: () => mockRefreshMe(),
    onHeard: () => {},
    onLost: listSync.socketLost,
    onMessage: routeMessage,
  });

  const takeCall = (choice: number) => {
    const call = pick(calls, choice);
    calls = calls.filter((other) => other !== call);
    return call;
  };

  /** Events overtake each other and come twice, but none crosses a `ready`, which the socket's order forbids. */
  function deliver(choice: number, again: boolean) {
    if (silentlyDead || inFlight.length === 0) return;
    const barrier = inFlight.findIndex((message) => message.type === 'ready' || ordered.has(message));
    const index = barrier === 0 ? 0 : choice % (barrier < 0 ? inFlight.length : barrier);
    const message = inFlight[index];
    if (!again || barrier === 0) inFlight.splice(index, 1);
    replayer.replay(message);
  }

  const steps = {
    toggleRequest(choice: number) {
      const row = pick(rows, choice);
      row.open = !row.open;
      row.card = { ...row.card, version: row.card.version + 1 };
      const { id, version, distanceM } = row.card;
      if (row.blocked || distanceM > watchedKm * 1000) return;
      inFlight.push(
        row.open
          ? { type: 'request.new', request: row.card }
          : { type: pick(['request.covered', 'request.cancelled'], choice), id, version },
      );
    },
    editRequest(choice: number) {
      const row = pick(rows, choice);
      const { startsAt, discipline, distanceM, payCents } = pick(requests, Math.floor(choice / REQUESTS));
      if (!row.open || row.blocked) return;
      const wasWatched = row.card.distanceM <= watchedKm * 1000;
      row.card = { ...row.card, startsAt, discipline, distanceM, payCents, version: row.card.version + 1 };
      const { id, version } = row.card;
      if (distanceM <= watchedKm * 1000) inFlight.push({ type: 'request.new', request: row.card });
      else if (wasWatched) inFlight.push({ type: 'request.removed', id, version });
    },
    toggleBlock(choice: number) {
      const row = pick(rows, choice);
      row.blocked = !row.blocked;
      const { id, version, distanceM } = row.card;
      if (!row.open || distanceM > watchedKm * 1000) return;
      inFlight.push(
        row.blocked ? { type: 'request.removed', id, version } : { type: 'request.new', request: row.card },
      );
      ordered.add(inFlight.at(-1));
    },
    changeAccount(choice: number) {
      const { card } = pick(rows, choice);
      const changes = [
        {},
        { available: false },
        { certifications: [sampleCertification({ expiresOn: '2027-06-15' }), certifications[1]] },
        { commitments: [card] },
        { handedBackTwice: [card.id] },
      ];
      claimant = { ...free, ...pick<object>(changes, choice) };
      if (watchedKm > 0) inFlight.push({ type: 'me.changed' });
    },
    accountArrives: () => listSync.setClaimant(claimantOnItsWay),
    serverHears() {
      const message = replayer.sent.shift();
      if (!message) return;
      watchedKm = message.radiusKm;
      inFlight.push({ type: 'ready', radiusKm: watchedKm });
    },
    serverReads(choice: number) {
      const call = pick(calls, choice);
      if (call) call.page ??= call.read();
    },
    answerArrives(choice: number) {
      const call = takeCall(choice);
      call?.resolve(call.page ?? call.read());
    },
    answerLost: (choice: number) => takeCall(choice)?.reject(new Error('offline')),
    eventArrives: (choice: number) => deliver(choice, false),
    eventRepeats: (choice: number) => deliver(choice, true),
    connect() {
      if (replayer.isOpen()) return;
      [inFlight, watchedKm, silentlyDead] = [[], 0, false];
      replayer.accept();
    },
    drop: () => replayer.drop(),
    dieSilently: () => void (silentlyDead = true),
    renewToken: () => link.authenticate(),
    loadMore: () => void listSync.loadMore(),
    pullToRefresh: () => void listSync.resync(),
    wait: (choice: number) => jest.advanceTimersByTime(choice * 100),
    filter(choice: number) {
      const query: ListQuery = {
        radiusKm: pick([100, 30, 5], choice),
        disciplines: pick([[], [], ['yoga'], ['yoga', 'hiit']], choice),
        ...pick([{}, {}, {}, { from: '2027-06-15' }, { to: '2027-06-15' }], choice),
        ...pick<object>(
          [{}, { coverable: true }, { minPayCents: 3500 }, { coverable: true }],
          Math.floor(choice / 12),
        ),
      };
      link.watch(query.radiusKm);
      listSync.setQuery(query);
    },
  };

  /** Lets everything under way finish. A healthy socket gets no extra resync that could hide a fault. */
  async function settle() {
    if (silentlyDead) jest.advanceTimersByTime(SILENCE_LIMIT_MS);
    do {
      replayer.replay({ type: 'heartbeat', now: '' });
      if (useBrowseList.getState().failure && calls.length === 0) jest.advanceTimersByTime(RETRY_MS);
      steps.connect();
      steps.serverHears();
      steps.eventArrives(0);
      steps.accountArrives();
      steps.answerArrives(0);
      await flush();
    } while (calls.length + inFlight.length + replayer.sent.length > 0 || useBrowseList.getState().failure);
  }

  return {
    steps,
    settle,
    list: () => useBrowseList.getState().list,
    listed: () =>
      listedCards(useBrowseList.getState().list, new Date()).map(({ day, arrivedLive, ...card }) => card),
    expected: () => freshFetch(useBrowseList.getState().list.query),
    stop() {
      link.close();
      listSync.reset();
    },
  };
}

const flush = () => new Promise((resolve) => setImmediate(resolve));

type StepName = keyof ReturnType<typeof createWorld>['steps'];

const STEP_WEIGHTS: Record<StepName, number> = {
  toggleRequest: 10,
  editRequest: 4,
  toggleBlock: 4,
  changeAccount: 4,
  accountArrives: 3,
  serverHears: 6,
  serverReads: 6,
  answerArrives: 5,
  answerLost: 1,
  eventArrives: 10,
  eventRepeats: 3,
  connect: 4,
  drop: 1,
  dieSilently: 1,
  renewToken: 1,
  loadMore: 3,
  pullToRefresh: 2,
  wait: 2,
  filter: 2,
};

const anyStep = fc.tuple(
  fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) })),
  ),
  fc.nat(59),
);

const anyRequest = fc.record({
  discipline: fc.constantFrom('yoga', 'hiit', 'aqua'),
  distanceM: fc.constantFrom(800, 5000, 5001, 29_000, 90_000),
  payCents: fc.constantFrom(3499, 3500, 5000),
  mine: fc.constantFrom(false, false, false, true),
  startsAt: fc.nat(2).map((days) => new Date(NOW + days * DAY_MS + 6 * HOUR_MS).toISOString()),
});

test('whatever the interleaving, the settled list equals a fresh fetch', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const exactly = { minLength: REQUESTS, maxLength: REQUESTS };

  await fc.assert(
    fc.asyncProperty(
      fc.array(anyRequest, exactly),
      fc.array(fc.boolean(), exactly),
      fc.array(anyStep, { maxLength: 60, size: 'max' }),
      fc.constantFrom(0, 12),
      async (requests, openAtFirst, steps, firstFilter) => {
        jest.setSystemTime(NOW);
        const cards = requests.map((fields, index) => sampleCard({ ...fields, id: `R${index}`, version: 1 }));
        const world = createWorld(cards, openAtFirst);
        try {
          world.steps.accountArrives();
          world.steps.filter(firstFilter);
          for (const [name, choice] of steps) {
            world.steps[name](choice);
            await flush();
          }
          await world.settle();
          const { lastLoaded } = world.list();
          const loadedRange = world
            .expected()
            .filter((card) => !lastLoaded || compareCards(card, lastLoaded) <= 0);
          expect(world.listed()).toEqual(loadedRange);

          for (let page = 0; page < REQUESTS && world.list().lastLoaded; page++) {
            world.steps.loadMore();
            await flush();
            await world.settle();
          }
          expect(world.listed()).toEqual(world.expected());
        } finally {
          world.stop();
        }
      },
    ),
    { seed: 20270614, numRuns: 2000 },
  );
});
