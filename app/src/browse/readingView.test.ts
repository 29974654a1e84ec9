import { createStore } from 'zustand';
import { stageLiveTests } from '../../test/liveStage';
import { sampleCard } from '../../test/samples';
import { reduceList, type ListChange } from './listReducer';
import { INITIAL_LIST_STATE } from './listSync';
import { createReadingView, LONGEST_TOUCH_MS, MARK_MS, TOUCH_GRACE_MS } from './readingView';

const at = (hour: number) => sampleCard({ id: `${hour}h`, startsAt: `2027-06-15T${hour}:00:00.000Z` });
const answer = (...hours: number[]): ListChange => ({
  type: 'resynced',
  page: { items: hours.map(at), nextCursor: null },
  now: new Date(),
});
const idsOf = (cards) => cards.map(({ id }) => id);

function read(...hours: number[]) {
  const source = createStore(() => INITIAL_LIST_STATE);
  const onArrival = jest.fn();
  const view = createReadingView(source, (cards) => onArrival(idsOf(cards)));
  view.follow();
  function apply(...changes: ListChange[]) {
    for (const change of changes) source.setState(({ list }) => ({ list: reduceList(list, change) }));
    jest.advanceTimersByTime(100);
  }
  apply({ type: 'filtered', query: { radiusKm: 15, disciplines: [] } }, answer(...hours));
  function seen() {
    const { shown, waiting, marked } = view.store.getState();
    return { shown: idsOf(shown), waiting: idsOf(waiting), marked: [...marked] };
  }
  const post = (...posted: number[]) => apply(...posted.map((hour) => ({ type: 'opened', card: at(hour) })));
  return { view, apply, post, seen, onArrival };
}

stageLiveTests();

test('a new card takes its sorted place, is announced once and is marked for a while', () => {
  const { post, seen, onArrival } = read(10, 14);
  post(12, 12);
  expect(seen()).toEqual({ shown: ['10h', '12h', '14h'], waiting: [], marked: ['12h'] });

  jest.advanceTimersByTime(MARK_MS);
  expect(seen().marked).toEqual([]);
  expect(onArrival.mock.calls).toEqual([[['12h']]]);
});

test('nothing moves under a finger, nor just after it lifts', () => {
  const { view, apply, post, seen } = read(10, 14);
  view.hold();
  post(12);
  apply({ type: 'closed', id: '10h', version: 2 });
  view.release();
  jest.advanceTimersByTime(TOUCH_GRACE_MS - 1);
  expect(seen().shown).toEqual(['10h', '14h']);

  jest.advanceTimersByTime(1);
  expect(seen().shown).toEqual(['12h', '14h']);
});

test('a touch whose end is never reported does not freeze the list', () => {
  const { view, post, seen } = read(10);
  view.hold();
  post(12);
  jest.advanceTimersByTime(LONGEST_TOUCH_MS);
  expect(seen().shown).toEqual(['10h', '12h']);
});

test('for a scrolled reader, cards below come in and cards above wait, unless they close first', () => {
  const { view, apply, post, seen, onArrival } = read(10, 14, 18);
  view.readDownTo(view.store.getState().shown[1]);
  post(11, 12, 16);
  apply({ type: 'closed', id: '11h', version: 2 });
  expect(seen()).toEqual({ shown: ['10h', '14h', '16h', '18h'], waiting: ['12h'], marked: ['16h'] });

  view.readDownTo(null);
  expect(seen()).toEqual({ shown: ['10h', '12h', '14h', '16h', '18h'], waiting: [], marked: ['16h', '12h'] });
  expect(onArrival.mock.calls.flat(2).sort()).toEqual(['11h', '12h', '16h']);
});

test('a resync that changes nothing redraws nothing', () => {
  const { view, apply } = read(10, 14);
  const before = view.store.getState();
  apply({ type: 'resyncBegan' }, answer(10, 14));
  expect(view.store.getState()).toBe(before);
});

describe("a new query's answer", () => {
  const WIDER: ListChange = { type: 'filtered', query: { radiusKm: 30, disciplines: [] } };

  test.each(['before', 'after'])(
    'shows whole, with no arrival, to a reader who scrolled %s asking',
    (when) => {
      const { view, apply, seen, onArrival } = read(10, 14, 18);
      const scroll = () => view.readDownTo(view.store.getState().shown[2]);
      if (when === 'before') scroll();
      apply(WIDER);
      if (when === 'after') scroll();
      apply(answer(10, 11, 12, 14, 18));

      expect(seen()).toEqual({ shown: ['10h', '11h', '12h', '14h', '18h'], waiting: [], marked: [] });
      expect(onArrival).not.toHaveBeenCalled();
    },
  );

  test('waits for the finger to lift, and is still no arrival', () => {
    const { view, apply, seen } = read(10, 14);
    apply(WIDER);
    view.hold();
    view.readDownTo(view.store.getState().shown[1]);
    apply(answer(10, 12, 14));
    expect(seen().shown).toEqual(['10h', '14h']);

    view.release();
    jest.advanceTimersByTime(TOUCH_GRACE_MS);
    expect(seen()).toEqual({ shown: ['10h', '12h', '14h'], waiting: [], marked: [] });
  });
});

test('an edit of a waiting card is not a second arrival', () => {
  const { view, apply, post, seen, onArrival } = read(10, 14);
  view.readDownTo(view.store.getState().shown[1]);
  post(12);
  apply({ type: 'opened', card: { ...at(12), version: 2, payCents: 5000 } });

  expect(seen().waiting).toEqual(['12h']);
  expect(onArrival).toHaveBeenCalledTimes(1);
});
