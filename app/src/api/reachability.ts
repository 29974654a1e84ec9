import NetInfo from '@react-native-community/netinfo';
import { API, SECOND_MS } from '@releve/core';
import { AppState } from 'react-native';
import { useConnection } from '@/stores/connection';
import { callApi } from './client';

const FIRST_PAUSE_MS = SECOND_MS;
const LONGEST_PAUSE_MS = 10 * SECOND_MS;

/** Asks the server for a sign of life. As with any call, the outcome lands in the connection store. */
export async function checkConnection(timeout?: number) {
  await callApi(API.checkHealth, { timeout }).catch(() => undefined);
}

/**
 * Calls back once: when the server is back, the app enters or leaves the foreground, or the delay is over.
 * The delay alone would not do, since Android runs no timer in the background.
 */
export function atNextChance(retry: () => void, delayMs: number) {
  const timer = setTimeout(fire, delayMs);
  const appState = AppState.addEventListener('change', fire);
  const unsubscribe = useConnection.subscribe(({ online }, before) => {
    if (online && !before.online) fire();
  });
  function fire() {
    clearTimeout(timer);
    appState.remove();
    unsubscribe();
    retry();
  }
}

/** Notices by itself when the server can be reached again. Returns the function that stops watching. */
export function watchConnection() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const keepChecking = (pauseMs: number) => {
    timer = setTimeout(() => {
      keepChecking(Math.min(2 * pauseMs, LONGEST_PAUSE_MS));
      void checkConnection();
    }, pauseMs);
  };
  const follow = ({ online }: { online: boolean }) => {
    clearTimeout(timer);
    if (!online) keepChecking(FIRST_PAUSE_MS);
  };
  follow(useConnection.getState());
  const stopFollowing = useConnection.subscribe((connection, before) => {
    if (connection.online !== before.online) follow(connection);
  });

  // Left to itself, NetInfo polls a Google address. The radio is only a hint to ask our own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopRadio = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== useConnection.getState().online) void checkConnection();
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active' && !useConnection.getState().online) void checkConnection();
  });

  return () => {
    clearTimeout(timer);
    stopFollowing();
    stopRadio();
    foreground.remove();
  };
}
