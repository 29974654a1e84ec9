import { MINUTE_MS, SECOND_MS } from '@releve/core';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../operatorError';
import { MIGRATIONS_FOLDER } from '../packaged';
import type { Database, Queries } from './database';
import { retryingDeadlocks } from './failures';
import { subscribe } from './postgresListener';

const POOL_SIZE = 10;

const queriesOn = (client: pg.Pool | pg.PoolClient) => drizzle({ client, casing: 'snake_case' });

/** Processes that start together take turns, and all but the first find nothing to do. */
async function migrateInTurn(pool: pg.Pool) {
  const client = await pool.connect().catch((cause: unknown) => {
    throw new OperatorError('DATABASE_URL does not lead to a database that accepts this user.', { cause });
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('releve migrations'))");
    await migrate(queriesOn(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

export async function openPostgres(url: string): Promise<Database> {
  const connection: pg.ClientConfig = {
    connectionString: url,
    application_name: 'releve',
    connectionTimeoutMillis: 5 * SECOND_MS,
    keepAlive: true,
    // A process that vanishes in mid-transaction must not keep its locks.
    idle_in_transaction_session_timeout: MINUTE_MS,
    // Compiling a plan takes longer than any of these queries.
    options: '-c jit=off -c timezone=UTC -c datestyle=ISO',
  };
  const pool = new pg.Pool({ ...connection, max: POOL_SIZE, idleTimeoutMillis: MINUTE_MS });
  const pooled = new Map<pg.PoolClient, Queries>();
  const closing = new AbortController();

  // A broken connection fails its query and leaves the pool. Unheard, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', () => undefined);
    pooled.set(client, queriesOn(client));
  });
  pool.on('remove', (client) => pooled.delete(client));

  // Given the pool, Drizzle never gives back a connection whose BEGIN failed.
  async function inTransaction<Result>(work: (tx: Queries) => Promise<Result>) {
    const client = await pool.connect();
    try {
      return await (pooled.get(client) ?? queriesOn(client)).transaction(work);
    } finally {
      client.release();
    }
  }

  /** Fails the queries that wait on a silent server, which would otherwise hang for minutes. */
  function dropConnections() {
    for (const client of pooled.keys()) client.connection.stream.destroy();
  }

  await migrateInTurn(pool);
  return {
    queries: queriesOn(pool),
    transaction: (work) => retryingDeadlocks(() => inTransaction(work)),
    listen: (channel, listener) =>
      subscribe({ connection, channel, listener, onSilence: dropConnections, closed: closing.signal }),
    maintain: () => Promise.resolve(),
    async close() {
      closing.abort();
      await pool.end();
    },
  };
}
