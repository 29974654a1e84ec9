import { MINUTE_MS, SECOND_MS } from '@releve/core';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../operatorError';
import { MIGRATIONS_FOLDER } from '../packaged';
import type { Database, DbClient } from './database';
import { retryingDeadlocks } from './failures';
import { subscribe } from './postgresListener';

const POOL_SIZE = 10;

const dbClientOn = (client: pg.Pool | pg.PoolClient) => drizzle({ client, casing: 'snake_case' });

/** An unfit server would otherwise fail much later, on some statement or on somebody's name. */
async function checkFitness(client: pg.PoolClient) {
  const { rowCount } = await client.query(
    "select where current_setting('server_version_num')::int >= 150000 and getdatabaseencoding() = 'UTF8'",
  );
  if (!rowCount) throw new Error('it must be a UTF8 database on PostgreSQL 15 or later');
}

/** Processes that start together take turns, and all but the first find nothing to do. */
async function migrateInTurn(pool: pg.Pool) {
  const client = await pool.connect();
  try {
    await checkFitness(client);
    await client.query("select pg_advisory_lock(hashtext('releve migrations'))");
    await migrate(dbClientOn(client), { migrationsFolder: MIGRATIONS_FOLDER });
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
  const pooled = new Map<pg.PoolClient, DbClient>();
  const closing = new AbortController();

  // A broken connection fails its query and leaves the pool. Unheard, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', () => undefined);
    pooled.set(client, dbClientOn(client));
  });
  pool.on('remove', (client) => pooled.delete(client));

  // Given the pool, Drizzle never gives back a connection whose BEGIN failed.
  async function inTransaction<Result>(work: (tx: DbClient) => Promise<Result>) {
    const client = await pool.connect();
    try {
      return await (pooled.get(client) ?? dbClientOn(client)).transaction(work);
    } finally {
      client.release();
    }
  }

  /** Fails the queries that wait on a silent server, which would otherwise hang for minutes. */
  function dropConnections() {
    for (const client of pooled.keys()) client.connection.stream.destroy();
  }

  await migrateInTurn(pool).catch((cause: unknown) => {
    throw new OperatorError('The database at DATABASE_URL cannot be used.', { cause });
  });
  return {
    db: dbClientOn(pool),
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
