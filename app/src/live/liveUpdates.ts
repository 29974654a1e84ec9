import { dayIn, SECOND_MS, type Profile } from '@releve/core';
import throttle from 'lodash.throttle';
import { AppState } from 'react-native';
import { renewTokens } from '@/api/client';
import { queryFor } from '@/browse/filters';
import { readStoredFilters, useFilters } from '@/browse/filtersStore';
import { listSync, readStoredCards, storeCards, useBrowseList } from '@/browse/listStore';
import { POLL_MS } from '@/browse/listSync';
import { refetchEverything } from '@/requests/queries';
import { runClock, useClock } from '@/stores/clock';
import { useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { routeMessage } from './routeMessage';
import { openServerLink } from './serverLink';
import type { OpenSocket } from './socket';

const baseOf = (profile: Profile | null | undefined) => [profile?.baseLat, profile?.baseLng].join();

/** Keeps every screen of the signed-in account current, until the returned function is called. */
export function startLiveUpdates(openSocket: OpenSocket) {
  let phase: 'restoring' | 'running' | 'stopped' = 'restoring';

  const link = openServerLink({
    openSocket,
    accessToken: () => useSession.getState().tokens?.accessToken,
    renewToken: renewTokens,
    onMessage: routeMessage,
    onConnected: refetchEverything,
    onLost: listSync.socketLost,
  });

  function followFilters() {
    const profile = useSession.getState().me?.profile;
    if (phase !== 'running' || !profile) return;
    const query = queryFor(useFilters.getState(), profile.radiusKm, dayIn(new Date(), profile.timeZone));
    if (JSON.stringify(query) === JSON.stringify(useBrowseList.getState().list.query)) return;
    link.watch(query.radiusKm);
    listSync.setQuery(query);
  }

  async function restore() {
    const [filters, items] = await Promise.all([readStoredFilters(), readStoredCards()]);
    if (phase === 'stopped') return;
    if (filters) useFilters.setState(filters);
    if (items) listSync.apply({ type: 'resynced', page: { items, nextCursor: null } });
    phase = 'running';
    followFilters();
  }

  function catchUp() {
    link.reconnect();
    listSync.resyncOnceReady();
  }

  const storeCardsSoon = throttle(storeCards, SECOND_MS);
  const polling = setInterval(() => {
    if (!useBrowseList.getState().live) refetchEverything();
  }, POLL_MS);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    useClock.setState({ now: new Date() });
    catchUp();
  });
  const stops = [
    runClock(),
    useClock.subscribe(followFilters),
    useFilters.subscribe(followFilters),
    useBrowseList.subscribe(({ answered }) => answered && storeCardsSoon()),
    useConnection.subscribe(({ online }, before) => {
      if (online && !before.online) catchUp();
    }),
    useSession.subscribe(({ tokens, me }, before) => {
      if (!tokens) {
        stop();
        return;
      }
      if (tokens.accessToken !== before.tokens?.accessToken) link.authenticate();
      if (baseOf(me?.profile) !== baseOf(before.me?.profile)) catchUp();
      followFilters();
    }),
  ];

  function stop() {
    if (phase === 'stopped') return;
    phase = 'stopped';
    for (const unsubscribe of stops) unsubscribe();
    foreground.remove();
    clearInterval(polling);
    storeCardsSoon.cancel();
    link.close();
    listSync.reset();
  }

  void restore();
  return stop;
}
