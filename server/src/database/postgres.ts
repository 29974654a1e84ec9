import { MINUTE_MS, SECOND_MS } from '@releve/core';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../operatorError';
import type { Database, DbClient } from './database';
import { isUnwritable, retryingDeadlocks } from './failures';
import { MIGRATIONS, refuseLaterRelease } from './migrations';
import { subscribe } from './postgresListener';

const POOL_SIZE = 10;

/** Set once connected, because PgBouncer refuses them as start-up parameters. */
const SESSION_SETTINGS = [
  // A process that vanishes in mid-transaction must not keep its locks.
  "set idle_in_transaction_session_timeout = '1min'",
  // Compiling a plan takes longer than any of these queries.
  'set jit = off',
  "set timezone = 'UTC'",
  "set datestyle = 'ISO'",
].join(';');

const dbClientOn = (client: pg.Pool | pg.PoolClient) => drizzle({ client, casing: 'snake_case' });

/** An old server or another encoding would otherwise fail much later, in some user's call. */
async function requireSupportedServer(client: pg.PoolClient) {
  const { rowCount } = await client.query(
    "select where current_setting('server_version_num')::int >= 150000 and getdatabaseencoding() = 'UTF8'",
  );
  if (!rowCount) throw new Error('it must be a UTF8 database on PostgreSQL 15 or later');
}

/** SQL cannot ask how much of the disk is free, so this writes a megabyte and drops it. */
async function requireRoom(client: pg.Pool | pg.PoolClient) {
  try {
    await client.query('create temp table room on commit drop as select generate_series(1, 30000)');
  } catch (error) {
    // Other refusals, such as a user barred from temporary tables, say nothing about the disk.
    if (isUnwritable(error)) throw error;
  }
}

interface Hooks {
  beforeMigrating?: (db: DbClient) => Promise<void>;
}

/** Processes that start together take turns, and all but the first find nothing to do. */
async function migrateInTurn(pool: pg.Pool, { beforeMigrating }: Hooks) {
  const client = await pool.connect();
  try {
    await requireSupportedServer(client);
    await requireRoom(client);
    await client.query("select pg_advisory_lock(hashtext('releve migrations'))");
    const db = dbClientOn(client);
    await refuseLaterRelease(db);
    await beforeMigrating?.(db);
    await migrate(db, MIGRATIONS);
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

export async function openPostgres(url: string, hooks: Hooks = {}): Promise<Database> {
  const connection: pg.ClientConfig = {
    connectionString: url,
    application_name: 'releve',
    connectionTimeoutMillis: 5 * SECOND_MS,
    keepAlive: true,
  };
  const pool = new pg.Pool({
    ...connection,
    max: POOL_SIZE,
    idleTimeoutMillis: MINUTE_MS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it, whatever its types say
    onConnect: (client) => client.query(SESSION_SETTINGS),
  });
  const pooled = new Map<pg.PoolClient, DbClient>();
  const closing = new AbortController();
  let mayBeFull = false;

  // A broken connection fails its query and leaves the pool. Without a listener, its error would end the process.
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
    } catch (error) {
      mayBeFull ||= isUnwritable(error);
      throw error;
    } finally {
      client.release();
    }
  }

  /** Fails the queries that wait on a silent server, which would otherwise hang for minutes. */
  function dropConnections() {
    for (const client of pooled.keys()) client.connection.stream.destroy();
  }

  await migrateInTurn(pool, hooks).catch((cause: unknown) => {
    if (cause instanceof OperatorError) throw cause;
    throw new OperatorError('The database at DATABASE_URL cannot be used.', { cause });
  });
  return {
    db: dbClientOn(pool),
    transaction: (work) => retryingDeadlocks(() => inTransaction(work)),
    listen: (channel, listener) =>
      subscribe({ connection, channel, listener, onSilence: dropConnections, closed: closing.signal }),
    async check() {
      await pool.query('select');
      if (!mayBeFull) return;
      await requireRoom(pool);
      mayBeFull = false;
    },
    maintain: () => Promise.resolve(),
    async close() {
      closing.abort();
      await pool.end();
    },
  };
}
