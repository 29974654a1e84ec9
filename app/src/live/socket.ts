import './messageEventPolyfill';
import {
  SECOND_MS,
  serverMessageSchema,
  SOCKET_PATH,
  type ClientMessage,
  type ServerMessage,
} from '@releve/core';
import ReconnectingWebSocket from 'partysocket/ws';

export interface SocketListener {
  onOpen: () => void;
  onMessage: (message: ServerMessage) => void;
  onClose: (code: number) => void;
}

/** A socket that reopens by itself until it is closed. What is sent while it is down is dropped. */
export interface Socket {
  send: (message: ClientMessage) => void;
  close: () => void;
}

export type OpenSocket = (listener: SocketListener) => Socket;

const JITTER_MS = SECOND_MS;

function readMessage(data: unknown) {
  try {
    return serverMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    // A newer server may say things that this version has no use for.
    return null;
  }
}

export function openServerSocket(serverUrl: string, listener: SocketListener): Socket {
  const url = serverUrl.replace(/^http/, 'ws') + SOCKET_PATH;
  let attempts = 0;

  // partysocket backs off without jitter, so every phone would return at the same instant after a restart.
  async function urlAfterJitter() {
    if (attempts++ > 0) await new Promise((resolve) => setTimeout(resolve, Math.random() * JITTER_MS));
    return url;
  }

  const socket = new ReconnectingWebSocket(urlAfterJitter, null, {
    minReconnectionDelay: SECOND_MS,
    maxReconnectionDelay: 15 * SECOND_MS,
    reconnectionDelayGrowFactor: 2,
    connectionTimeout: 10 * SECOND_MS,
    maxEnqueuedMessages: 0,
  });
  socket.onopen = listener.onOpen;
  socket.onclose = ({ code }) => listener.onClose(code);
  socket.onmessage = ({ data }) => {
    const message = readMessage(data);
    if (message) listener.onMessage(message);
  };

  return {
    send: (message) => socket.send(JSON.stringify(message)),
    close() {
      socket.onclose = null;
      socket.close();
    },
  };
}
