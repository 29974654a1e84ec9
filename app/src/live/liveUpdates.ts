import { dayIn, SECOND_MS, type Profile } from '@releve/core';
import throttle from 'lodash.throttle';
import { AppState } from 'react-native';
import { renewTokens } from '@/api/client';
import { claimantOf, currentMe, onMeChange } from '@/api/me';
import { checkConnection } from '@/api/reachability';
import { refreshEverySubject } from '@/api/subject';
import { overdueChange, queryFor } from '@/browse/filters';
import { changeFilters, readStoredFilters, useFilters } from '@/browse/filtersStore';
import { listSync, useBrowseList } from '@/browse/listStore';
import { POLL_MS } from '@/browse/listSync';
import { readStoredList, storeList } from '@/browse/storedList';
import { runClock, useClock } from '@/stores/clock';
import { setSocketUnanswered, useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { routeMessage } from './routeMessage';
import { openServerLink, REPLY_LIMIT_MS } from './serverLink';
import type { OpenSocket } from './socket';

const baseOf = (profile: Profile | null | undefined) => [profile?.baseLat, profile?.baseLng].join();

/** When the socket stops answering, a quick call tells a dead network from a dead socket. */
function noteSocketHeard(isHeard: boolean) {
  if (!isHeard && !useConnection.getState().socketUnanswered) void checkConnection(REPLY_LIMIT_MS);
  setSocketUnanswered(!isHeard);
}

function followClaimant() {
  const me = currentMe();
  if (me) listSync.setClaimant(claimantOf(me));
}

/** Keeps every screen of the signed-in account current, until the returned function is called. */
export function startLiveUpdates(openSocket: OpenSocket) {
  let phase: 'restoring' | 'running' | 'stopped' = 'restoring';
  let inBackground = false;

  setSocketUnanswered(true);
  const link = openServerLink({
    openSocket,
    accessToken: () => useSession.getState().tokens?.accessToken,
    renewToken: renewTokens,
    onMessage: routeMessage,
    onConnected: refreshEverySubject,
    onLost: listSync.socketLost,
    onHeard: noteSocketHeard,
  });

  function followFilters() {
    const profile = currentMe()?.profile;
    if (phase !== 'running' || !profile) return;
    const today = dayIn(new Date(), profile.timeZone);
    const overdue = overdueChange(useFilters.getState(), profile.radiusKm, today);
    if (overdue) changeFilters(overdue);
    const query = queryFor(useFilters.getState(), profile.radiusKm, today);
    if (JSON.stringify(query) === JSON.stringify(useBrowseList.getState().list.query)) return;
    link.watch(query.radiusKm);
    listSync.setQuery(query);
  }

  async function restore() {
    const [filters, list] = await Promise.all([readStoredFilters(), readStoredList()]);
    if (phase === 'stopped') return;
    if (filters) useFilters.setState(filters);
    if (list) listSync.apply({ type: 'restored', ...list });
    phase = 'running';
    followClaimant();
    followFilters();
  }

  function catchUp() {
    link.reconnect();
    listSync.resyncOnceReady();
  }

  const storeListSoon = throttle(() => storeList(useBrowseList.getState().list), SECOND_MS);

  /** In the background Android runs no timer, and the app may be ended without warning. */
  function keepList() {
    storeListSoon();
    if (inBackground) storeListSoon.flush();
  }

  const polling = setInterval(() => {
    if (!useBrowseList.getState().live) refreshEverySubject();
  }, POLL_MS);
  const foreground = AppState.addEventListener('change', (state) => {
    inBackground = state !== 'active';
    if (inBackground) {
      storeListSoon.flush();
      return;
    }
    useClock.setState({ now: new Date() });
    catchUp();
  });
  const stops = [
    runClock(),
    useClock.subscribe(followFilters),
    useFilters.subscribe(followFilters),
    useBrowseList.subscribe(({ list }, before) => {
      if (list.known !== before.list.known || list.query !== before.list.query) keepList();
    }),
    useConnection.subscribe(({ online, callUnanswered }, before) => {
      if (online && !before.online) catchUp();
      if (callUnanswered && !before.callUnanswered) link.probe();
    }),
    useSession.subscribe(({ tokens }, before) => {
      if (!tokens) stop();
      else if (tokens.accessToken !== before.tokens?.accessToken) link.authenticate();
    }),
    onMeChange((me, before) => {
      if (me && baseOf(me.profile) !== baseOf(before?.profile)) {
        listSync.forgetCards();
        link.reconnect();
      }
      followClaimant();
      followFilters();
    }),
  ];

  function stop() {
    if (phase === 'stopped') return;
    phase = 'stopped';
    for (const unsubscribe of stops) unsubscribe();
    foreground.remove();
    clearInterval(polling);
    storeListSoon.cancel();
    link.close();
    setSocketUnanswered(false);
    listSync.reset();
  }

  void restore();
  return stop;
}
