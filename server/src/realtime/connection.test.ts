import { once } from 'node:events';
import { HEARTBEAT_MS, LIMITS, MINUTE_MS } from '@releve/core';
import { describe, expect, it, vi } from 'vitest';
import { WebSocket } from 'ws';
import { startTestApp, useTestApp } from '../../test/app';
import { clientWith } from '../../test/client';
import { heardSoFar, openSocket, sendMarker, socketOf } from '../../test/socket';
import { openSession } from '../accounts/sessions';

const app = useTestApp();

describe('signing in', () => {
  it('answers each message with the radius in force, in order', async () => {
    const token = await (await app.instructor({ radiusKm: 12 })).token();
    const live = await openSocket(app.url);
    live.send({ type: 'auth', token });
    live.send({ type: 'watch', radiusKm: 100 });
    live.send({ type: 'watch', radiusKm: 5 });
    live.send({ type: 'auth', token });
    live.send({ type: 'auth', token, radiusKm: 30 });

    for (const radiusKm of [12, 100, 5, 5, 30])
      expect(await live.next('ready')).toEqual({ type: 'ready', radiusKm });
  });

  it.each([
    ['an unknown token', '{"type":"auth","token":"nonsense"}'],
    ['a token with a NUL', '{"type":"auth","token":"a\\u0000b"}'],
    ['no token', '{"type":"auth"}'],
    ['a watch', '{"type":"watch","radiusKm":5}'],
    ['text that is not JSON', 'hello'],
  ])('closes with 4401 when the first message is %s', async (_, text) => {
    const live = await openSocket(app.url);
    live.socket.send(text);
    expect(await live.closed).toBe(4401);
    expect(live.unread).toEqual([]);
  });

  it('closes a socket that stays silent for five seconds, having told it nothing', async () => {
    const author = await app.verified();
    const [silent, late] = [await openSocket(app.url), await openSocket(app.url)];
    await app.postRequest(author);
    app.clock.advance(4999);
    late.send({ type: 'auth', token: await author.token() });
    await late.next('ready');
    app.clock.advance(1);

    expect(await silent.closed).toBe(4401);
    expect(silent.unread).toEqual([]);
    late.send({ type: 'watch', radiusKm: 1 });
    expect(await late.next('ready')).toMatchObject({ radiusKm: 1 });
  });

  it('closes when the token expires, unless a newer one was sent', async () => {
    const person = await app.instructor();
    const [stale, renewed] = [await socketOf(app.url, person), await socketOf(app.url, person)];
    app.clock.advance(14 * MINUTE_MS);
    const { body } = await app.nobody.post('/auth/refresh', { refreshToken: person.tokens.refreshToken });
    renewed.send({ type: 'auth', token: body.accessToken });
    await renewed.next('ready');
    app.clock.advance(MINUTE_MS);

    expect(await stale.closed).toBe(4401);
    renewed.send({ type: 'watch', radiusKm: 1 });
    expect(await renewed.next('ready')).toMatchObject({ radiusKm: 1 });
  });

  it('closes the sockets of a session that signs out, and no others', async () => {
    const person = await app.instructor();
    const { accessToken } = await openSession(app.database.db, person.userId, 'code', app.clock.now());
    const staying = await socketOf(app.url, person);
    const leaving = await socketOf(app.url, { token: async () => accessToken });

    await clientWith(app.url, accessToken).post('/auth/signout');

    expect(await leaving.closed).toBe(4401);
    expect(await heardSoFar(app, staying, person)).toEqual([]);
  });

  it('closes the sockets of a deleted account', async () => {
    const person = await app.instructor();
    const live = await socketOf(app.url, person);
    await person.delete('/account');
    expect(await live.closed).toBe(4401);
  });
});

describe('bad messages', () => {
  it.each([
    { type: 'watch', radiusKm: 0 },
    { type: 'watch', radiusKm: 101 },
    { type: 'watch', radiusKm: '5' },
    { type: 'dance' },
    null,
  ])('closes with 1008, which signs nobody out, on %j', async (message) => {
    const live = await socketOf(app.url, await app.instructor());
    live.send(message);
    expect(await live.closed).toBe(1008);
  });

  it('takes a message of 4 KB and refuses a longer one', async () => {
    const live = await socketOf(app.url, await app.instructor());
    const watch = JSON.stringify({ type: 'watch', radiusKm: 7 });
    live.socket.send(watch.padEnd(4096));
    expect(await live.next('ready')).toMatchObject({ radiusKm: 7 });
    live.socket.send(watch.padEnd(4097));
    expect(await live.closed).toBe(1009);
  });

  it('refuses to upgrade another route', async () => {
    const [error] = await once(new WebSocket(`${app.url.replace('http', 'ws')}/me`), 'error');
    expect(error.message).toContain('401');
  });
});

describe('one account', () => {
  it.each(['watch', 'auth'])(
    'is cut off for the minute when it floods `%s`, and nobody else is',
    async (type) => {
      const person = await app.instructor();
      const token = await person.token();
      const live = await socketOf(app.url, person);
      for (let sent = 0; sent < 300; sent++) live.send({ type, token, radiusKm: 5 });

      expect(await live.closed).toBe(1008);
      expect(live.unread).toHaveLength(LIMITS.socketMessagesPerMinute - 1);
      await expect(socketOf(app.url, person)).rejects.toThrow('1008');
      expect((await socketOf(app.url, await app.instructor())).ready.radiusKm).toBe(15);
      app.clock.advance(MINUTE_MS);
      expect((await socketOf(app.url, person)).ready.radiusKm).toBe(15);
    },
  );

  it('loses its oldest socket when it opens one too many, closed ones aside', async () => {
    const person = await app.instructor();
    const sockets = [];
    while (sockets.length < LIMITS.socketsPerAccount - 1) sockets.push(await socketOf(app.url, person));
    const accepted = once(app.server.websocketServer, 'connection');
    const brief = await socketOf(app.url, person);
    const [serverSide] = await accepted;
    brief.socket.close();
    await once(serverSide, 'close');
    await socketOf(app.url, person);
    expect(await heardSoFar(app, sockets[0], person)).toEqual([]);

    await socketOf(app.url, person);

    expect(await sockets[0].closed).toBe(1008);
    sockets[1].send({ type: 'watch', radiusKm: 1 });
    expect(await sockets[1].next('ready')).toMatchObject({ radiusKm: 1 });
  });
});

describe('staying connected', () => {
  it('sends a heartbeat every 25 seconds', async () => {
    const live = await socketOf(app.url, await app.instructor());
    for (let beat = 0; beat < 2; beat++) {
      app.clock.advance(HEARTBEAT_MS);
      expect(await live.next('heartbeat')).toEqual({ type: 'heartbeat', now: app.clock.now().toISOString() });
    }
  });

  it('drops a socket that stops reading, and goes on serving the others', async () => {
    const person = await app.instructor();
    const accepted = once(app.server.websocketServer, 'connection');
    const stalled = await socketOf(app.url, person);
    const [serverSide] = await accepted;
    const reading = await socketOf(app.url, person);
    stalled.socket.pause();

    // The kernel takes some megabytes before the server holds any.
    for (let sent = 0; sent < 10_000 && serverSide.readyState === WebSocket.OPEN; sent++) {
      await sendMarker(app.database, person.profileId, 'x'.repeat(7000));
      await reading.next('notification.new');
    }

    expect(serverSide.readyState).not.toBe(WebSocket.OPEN);
    stalled.socket.resume();
    expect(await stalled.closed).toBe(1006);
    expect(reading.socket.readyState).toBe(WebSocket.OPEN);
  });

  it('says goodbye at shutdown, and does not wait for a socket that never answers', async () => {
    const stopping = await startTestApp();
    const person = await stopping.instructor();
    const [polite, gone] = [await socketOf(stopping.url, person), await socketOf(stopping.url, person)];
    gone.socket.pause();
    let stopped = false;

    void stopping.close().then(() => (stopped = true));

    expect(await polite.closed).toBe(1001);
    await vi.waitFor(() => expect(stopped).toBe(true), 20_000);
    gone.socket.terminate();
  });
});
