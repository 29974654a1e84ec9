import { SECOND_MS } from '@releve/core';
import { sampleCard, sampleNotification } from '../../test/samples';

/** The part of React Native's WebSocket that partysocket uses. */
class FakeWebSocket {
  static made: FakeWebSocket[] = [];
  madeAt = Date.now();
  readyState = 0;
  sent: string[] = [];
  listeners = new Map();

  constructor(readonly url: string) {
    FakeWebSocket.made.push(this);
  }
  addEventListener(type, listener) {
    this.listeners.set(type, listener);
  }
  removeEventListener(type) {
    this.listeners.delete(type);
  }
  send(data) {
    this.sent.push(data);
  }
  close() {
    this.readyState = 3;
  }
  emit(type, fields = {}) {
    this.readyState = type === 'close' ? 3 : 1;
    this.listeners.get(type)({ type, ...fields });
  }
}

const { WebSocket, MessageEvent } = globalThis;
const listener = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
const latest = () => FakeWebSocket.made.at(-1);
let socket;

beforeEach(async () => {
  jest.clearAllMocks();
  FakeWebSocket.made = [];
  globalThis.WebSocket = FakeWebSocket;
  delete globalThis.MessageEvent;
  jest.isolateModules(() => {
    socket = require('./socket').openServerSocket('https://releve.example.org', listener);
  });
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  socket.close();
  Object.assign(globalThis, { WebSocket, MessageEvent });
  jest.spyOn(Math, 'random').mockRestore();
});

test('hears messages on a runtime that has no MessageEvent, and skips those it cannot read', () => {
  latest().emit('open');
  for (const data of ['<html>', '{"type":"from.the.future"}', '{"type":"me.changed"}']) {
    latest().emit('message', { data });
  }

  expect(latest().url).toBe('wss://releve.example.org/realtime');
  expect(listener.onMessage.mock.calls).toEqual([[{ type: 'me.changed' }]]);
});

test('hears a message to which a newer server has added a field or a kind', () => {
  const messages = [
    { type: 'request.new', request: sampleCard({ level: 'advanced' }), sentAt: 1 },
    { type: 'notification.new', notification: sampleNotification({ kind: 'badge_earned', badge: 'gold' }) },
  ];
  latest().emit('open');
  for (const message of messages) latest().emit('message', { data: JSON.stringify(message) });

  expect(listener.onMessage.mock.calls.map(([{ type }]) => type)).toEqual([
    'request.new',
    'notification.new',
  ]);
});

test('drops what is sent while it is down, since the server wants `auth` first', () => {
  socket.send({ type: 'watch', radiusKm: 5 });
  latest().emit('open');
  socket.send({ type: 'auth', token: 'secret' });

  expect(latest().sent).toEqual(['{"type":"auth","token":"secret"}']);
});

test.each([0, 0.5])('backs off up to a ceiling, plus a jitter of %d s', async (jitter) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  const pauses = [];
  for (let attempt = 1; attempt <= 6; attempt++) {
    const closedAt = Date.now();
    latest().emit('close', { code: 1006 });
    while (FakeWebSocket.made.length === attempt) await jest.advanceTimersToNextTimerAsync();
    pauses.push(Math.round((latest().madeAt - closedAt) / 100) / 10);
  }

  expect(pauses).toEqual([1, 2, 4, 8, 15, 15].map((seconds) => seconds + jitter));
  expect(listener.onClose).toHaveBeenCalledWith(1006);
});

test('stays closed once closed', async () => {
  latest().emit('open');
  socket.close();
  await jest.advanceTimersByTimeAsync(60 * SECOND_MS);

  expect(FakeWebSocket.made).toHaveLength(1);
  expect(listener.onClose).not.toHaveBeenCalled();
});
