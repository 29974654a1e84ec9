import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { SECOND_MS } from '@releve/core';
import pg from 'pg';
import type { ChannelListener } from './database';

const PROBE_EVERY_MS = 5 * SECOND_MS;
const PROBE_TIMEOUT_MS = 5 * SECOND_MS;
const RECONNECT_AFTER_MS = SECOND_MS / 2;

interface Subscription {
  connection: pg.ClientConfig;
  channel: string;
  listener: ChannelListener;
  /** The server stopped answering without closing the connection. */
  onSilence: () => void;
  closed: AbortSignal;
}

async function connect({ connection, channel, listener }: Subscription) {
  const client = new pg.Client({ ...connection, query_timeout: PROBE_TIMEOUT_MS });
  // A failure also ends the connection, which is what `watch` waits for.
  client.on('error', () => undefined);
  client.on('notification', ({ payload = '' }) => listener.onMessage(payload));
  try {
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    return client;
  } catch (error) {
    await client.end();
    throw error;
  }
}

/** Resolves once the connection is over. A dead link looks like a quiet channel, hence the probes. */
async function watch(client: pg.Client, { onSilence, closed }: Subscription) {
  const probes = setInterval(() => {
    client.query('select').catch(() => {
      onSilence();
      void client.end();
    });
  }, PROBE_EVERY_MS);
  await once(client, 'end', { signal: closed }).catch(() => undefined);
  clearInterval(probes);
  void client.end();
}

async function keepListening(first: pg.Client, subscription: Subscription) {
  const { listener, closed } = subscription;
  let client: pg.Client | null = first;
  for (;;) {
    if (client) {
      if (!closed.aborted) listener.onListening();
      await watch(client, subscription);
      if (!closed.aborted) listener.onLost();
    }
    await pause(RECONNECT_AFTER_MS, null, { signal: closed }).catch(() => undefined);
    if (closed.aborted) return;
    client = await connect(subscription).catch(() => null);
  }
}

/** Listens on a connection of its own. Only the first attempt can fail: later losses are retried. */
export async function subscribe(subscription: Subscription) {
  void keepListening(await connect(subscription), subscription);
}
