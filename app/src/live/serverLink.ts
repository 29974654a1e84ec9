import { CLOSE_UNAUTHENTICATED, HEARTBEAT_MS, SECOND_MS, type ServerMessage } from '@releve/core';
import type { OpenSocket, Socket } from './socket';

export const SILENCE_LIMIT_MS = HEARTBEAT_MS + 10 * SECOND_MS;

interface LinkOptions {
  openSocket: OpenSocket;
  accessToken: () => string | undefined;
  renewToken: () => Promise<unknown>;
  onMessage: (message: ServerMessage) => void;
  /** The first `ready` of a connection: whatever happened before it was missed. */
  onConnected: () => void;
  onLost: () => void;
}

/** Keeps one signed-in socket alive, following the radius last asked for. */
export function openServerLink({
  openSocket,
  accessToken,
  renewToken,
  onMessage,
  onConnected,
  onLost,
}: LinkOptions) {
  let socket: Socket;
  let phase: 'down' | 'open' | 'ready' = 'down';
  let radiusKm: number | undefined;
  let renewing = false;
  let watchdog: ReturnType<typeof setTimeout> | undefined;

  function restartWatchdog() {
    clearTimeout(watchdog);
    watchdog = setTimeout(reconnect, SILENCE_LIMIT_MS);
  }

  function authenticate() {
    const token = accessToken();
    if (phase !== 'down' && token && !renewing) socket.send({ type: 'auth', token, radiusKm });
  }

  async function renew() {
    renewing = true;
    // If this fails, the next connection is refused in turn and tries again.
    await renewToken().catch(() => undefined);
    renewing = false;
    authenticate();
  }

  function goDown() {
    clearTimeout(watchdog);
    phase = 'down';
  }

  function connect() {
    socket = openSocket({
      onOpen() {
        phase = 'open';
        restartWatchdog();
        authenticate();
      },
      onMessage(message) {
        restartWatchdog();
        onMessage(message);
        if (message.type !== 'ready' || phase === 'ready') return;
        phase = 'ready';
        onConnected();
      },
      onClose(code) {
        goDown();
        onLost();
        if (code === CLOSE_UNAUTHENTICATED) void renew();
      },
    });
  }

  function close() {
    goDown();
    socket.close();
  }

  /** Starts afresh at once, since a socket can be dead without knowing it. */
  function reconnect() {
    close();
    onLost();
    connect();
  }

  connect();

  return {
    authenticate,
    reconnect,
    close,
    watch(wantedKm: number) {
      if (wantedKm === radiusKm) return;
      radiusKm = wantedKm;
      if (phase !== 'down' && !renewing) socket.send({ type: 'watch', radiusKm });
    },
  };
}
