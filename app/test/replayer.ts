import type { ClientMessage, ServerMessage } from '@releve/core';
import type { OpenSocket, SocketListener } from '@/live/socket';

/** Stands in for the server's socket: the test says when it opens, what it says and when it drops. */
export function createReplayer() {
  let listener: SocketListener | null = null;
  let isOpen = false;

  const openSocket: OpenSocket = (given) => {
    listener = given;
    replayer.socketsMade += 1;
    return {
      send: (message) => void (isOpen && replayer.sent.push(message)),
      close() {
        listener = null;
        isOpen = false;
      },
    };
  };

  const replayer = {
    openSocket,
    socketsMade: 0,
    /** What the app has sent on the current connection. */
    sent: [] as ClientMessage[],
    isOpen: () => isOpen,
    accept() {
      isOpen = true;
      replayer.sent = [];
      listener?.onOpen();
    },
    replay(...messages: ServerMessage[]) {
      for (const message of messages) if (isOpen) listener?.onMessage(message);
    },
    drop(code = 1006) {
      isOpen = false;
      listener?.onClose(code);
    },
  };
  return replayer;
}
