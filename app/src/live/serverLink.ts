import { CLOSE_UNAUTHENTICATED, HEARTBEAT_MS, SECOND_MS, type ServerMessage } from '@releve/core';
import type { OpenSocket, Socket } from './socket';

/** How long a sign of life may take to arrive. */
export const REPLY_LIMIT_MS = 5 * SECOND_MS;
export const SILENCE_LIMIT_MS = HEARTBEAT_MS + REPLY_LIMIT_MS;

interface LinkOptions {
  openSocket: OpenSocket;
  accessToken: () => string | undefined;
  renewToken: () => Promise<unknown>;
  onMessage: (message: ServerMessage) => void;
  /** The first `ready` of a connection: whatever happened before it was missed. */
  onConnected: () => void;
  onLost: () => void;
  /** Whether the server is heard: true at each message, false when the socket closes or goes silent. */
  onHeard: (isHeard: boolean) => void;
}

/** Keeps one signed-in socket alive, following the radius last asked for. */
export function openServerLink({
  openSocket,
  accessToken,
  renewToken,
  onMessage,
  onConnected,
  onLost,
  onHeard,
}: LinkOptions) {
  let socket: Socket;
  let phase: 'down' | 'open' | 'ready' = 'down';
  let radiusKm: number | undefined;
  let renewing = false;
  let watchdog: ReturnType<typeof setTimeout> | undefined;

  function restartWatchdog(limitMs = SILENCE_LIMIT_MS) {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => {
      onHeard(false);
      reconnect();
    }, limitMs);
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
        onHeard(true);
        onMessage(message);
        if (message.type !== 'ready' || phase === 'ready') return;
        phase = 'ready';
        onConnected();
      },
      onClose(code) {
        goDown();
        onLost();
        if (code === CLOSE_UNAUTHENTICATED) void renew();
        else onHeard(false);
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
    /** Finds out now, not at the next heartbeat, whether the socket is alive: a `watch` gets a `ready`. */
    probe() {
      if (phase !== 'ready' || radiusKm === undefined) return;
      socket.send({ type: 'watch', radiusKm });
      restartWatchdog(REPLY_LIMIT_MS);
    },
    watch(wantedKm: number) {
      if (wantedKm === radiusKm) return;
      radiusKm = wantedKm;
      if (phase !== 'down' && !renewing) socket.send({ type: 'watch', radiusKm });
    },
  };
}
