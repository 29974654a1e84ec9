import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SOCKET_PATH, serverMessageSchema, type ServerMessage } from '@releve/core';
import { WebSocket } from 'ws';
import type { Database } from '../src/database/database';
import { publish } from '../src/events/events';

type MessageOf<Type> = Extract<ServerMessage, { type: Type }>;

export const socketUrlOf = (serverUrl: string) => serverUrl.replace('http', 'ws') + SOCKET_PATH;

/** A socket that has said nothing yet. Whatever it receives must fit the API's schema. */
export async function openSocket(serverUrl: string) {
  const socket = new WebSocket(socketUrlOf(serverUrl));
  const unread: ServerMessage[] = [];
  let wake = () => {};
  socket.on('message', (data) => {
    unread.push(serverMessageSchema.parse(JSON.parse(String(data))));
    wake();
  });
  /** Resolves with the close code. */
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  void closed.then(() => wake());
  await once(socket, 'open');

  const send = (message: unknown) => socket.send(JSON.stringify(message));

  /** Takes the earliest message of this type, waiting for one if need be. */
  async function next<Type extends ServerMessage['type']>(
    type: Type,
    matches: (message: MessageOf<Type>) => boolean = () => true,
  ) {
    for (;;) {
      const index = unread.findIndex(
        (message) => message.type === type && matches(message as MessageOf<Type>),
      );
      if (index >= 0) return unread.splice(index, 1)[0] as MessageOf<Type>;
      if (socket.readyState === WebSocket.CLOSED) throw new Error(`Closed (${await closed}) before ${type}.`);
      await new Promise<void>((resolve) => (wake = resolve));
    }
  }
  return { socket, unread, closed, send, next };
}
export type TestSocket = Awaited<ReturnType<typeof openSocket>>;

/** A socket that is signed in and has had its `ready`. */
export async function socketOf(
  serverUrl: string,
  person: { token: () => Promise<string> },
  radiusKm?: number,
) {
  const token = await person.token();
  const live = await openSocket(serverUrl);
  live.send({ type: 'auth', token, radiusKm });
  return { ...live, ready: await live.next('ready') };
}

/** Sends a notification with no subject to this profile's sockets. */
export const sendMarker = (database: Database, profileId: string, id: string) =>
  publish(database.db, {
    type: 'notification.sent',
    notification: {
      id,
      profileId,
      kind: 'marker',
      requestId: null,
      request: null,
      certification: null,
      readAt: null,
      createdAt: '',
    } as never,
  });

/** Takes all that the socket has heard of the commits so far: a marker, sent after them, shows when that is. */
export async function heardSoFar(
  app: { database: Database },
  live: TestSocket,
  owner: { profileId: string },
) {
  const id = randomUUID();
  await sendMarker(app.database, owner.profileId, id);
  await live.next('notification.new', ({ notification }) => notification.id === id);
  return live.unread.splice(0);
}
