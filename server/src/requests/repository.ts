import { and, eq, getTableColumns, inArray, isNotNull, lte, or, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { preparedQuery } from '../database/prepared';
import { profiles } from '../database/tables/profiles';
import {
  requestRevisions,
  requests,
  withdrawals,
  type CommonCard,
  type RequestRow,
} from '../database/tables/requests';
import { noSuchRequest } from '../refusal';

export type RequestValues = typeof requests.$inferInsert;

const nextVersion = sql`${requests.version} + 1`;

const hasId = eq(requests.id, sql.placeholder('id'));

const selectById = preparedQuery('request', (db) => db.select().from(requests).where(hasId));

const lockById = preparedQuery('lock_request', (tx) =>
  tx.select().from(requests).where(hasId).for('no key update'),
);

const EVERY_COLUMN = Object.fromEntries(
  Object.keys(getTableColumns(requests)).map((name) => [name, sql`${sql.placeholder(name)}`]),
);

const replaceRow = preparedQuery('replace_request', (tx) =>
  tx
    .update(requests)
    .set(EVERY_COLUMN)
    .where(and(hasId, eq(nextVersion, sql.placeholder('version'))))
    .returning({ id: requests.id }),
);

function found([request]: RequestRow[]): RequestRow {
  if (!request) throw noSuchRequest();
  return request;
}

const selectByIds = preparedQuery('requests', (db) =>
  db
    .select()
    .from(requests)
    .where(sql`${requests.id} = any(${sql.placeholder('ids')})`),
);

export const findRequests = (db: DbClient, ids: string[]) => selectByIds(db).execute({ ids });

export const readRequest = async (db: DbClient, id: string) => found(await selectById(db).execute({ id }));

/** Taken after the caller's profile lock. Like that one, it lets notifications refer to the row meanwhile. */
export const lockRequest = async (tx: DbClient, id: string) => found(await lockById(tx).execute({ id }));

export const lockRequestsInvolving = (tx: DbClient, profileId: string) =>
  tx
    .select()
    .from(requests)
    .where(or(eq(requests.requesterId, profileId), eq(requests.substituteId, profileId)))
    .orderBy(requests.id)
    .for('no key update');

// The rows go as one JSON value: building `values()` for 28 of them takes Drizzle as long as a whole post.
const insertFromJson = preparedQuery('insert_requests', (tx) => {
  const columns = Object.entries(getTableColumns(requests));
  const types = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  const values = columns.map(([key, column]) =>
    column.hasDefault ? sql`coalesce(${sql.identifier(key)}, ${column.default})` : sql.identifier(key),
  );
  return tx
    .insert(requests)
    .select(
      sql`select ${sql.join(values, sql`, `)}
        from json_to_recordset(${sql.placeholder('rows')}::text::json) as posted(${sql.raw(types.join())})
        order by id`,
    )
    .onConflictDoNothing()
    .returning();
});

/** Leaves out those whose id is taken. Inserting in the order of ids keeps two batches from deadlocking. */
export const insertPosted = (tx: DbClient, rows: RequestValues[]) =>
  insertFromJson(tx).execute({ rows: JSON.stringify(rows) });

/** Writes `request` over the version before it, and over no other. */
export async function saveNextVersion(tx: DbClient, request: RequestRow) {
  const saved = await replaceRow(tx).execute(request);
  if (saved.length === 0) throw new Error('A request was moved without its lock.');
}

export async function insertRevision(tx: DbClient, card: CommonCard) {
  await tx.insert(requestRevisions).values({ requestId: card.id, lastVersion: card.version, card });
}

export async function deleteRevisions(tx: DbClient, id: string) {
  await tx.delete(requestRevisions).where(eq(requestRevisions.requestId, id));
}

export async function recordWithdrawal(tx: DbClient, { id, version }: RequestRow, profileId: string) {
  await tx
    .insert(withdrawals)
    .values({ profileId, requestId: id, version })
    .onConflictDoUpdate({
      target: [withdrawals.profileId, withdrawals.requestId],
      set: { version, times: sql`${withdrawals.times} + 1` },
    });
}

const selectWithdrawal = preparedQuery('withdrawal', (db) =>
  db
    .select({ version: withdrawals.version })
    .from(withdrawals)
    .where(
      and(
        eq(withdrawals.profileId, sql.placeholder('profileId')),
        eq(withdrawals.requestId, sql.placeholder('id')),
      ),
    ),
);

/** The version that this person's latest withdrawal from the class produced, if they ever withdrew. */
export const withdrawalVersion = async (db: DbClient, id: string, profileId: string) =>
  (await selectWithdrawal(db).execute({ id, profileId })).at(0)?.version;

export async function eraseTextsOf(tx: DbClient, profileId: string) {
  const posted = tx.select({ id: requests.id }).from(requests).where(eq(requests.requesterId, profileId));
  await tx
    .update(requestRevisions)
    .set({ card: sql`jsonb_set(${requestRevisions.card}, '{title}', 'null')` })
    .where(inArray(requestRevisions.requestId, posted));
  await tx.update(requests).set({ postDigest: null }).where(eq(requests.requesterId, profileId));
  await tx
    .update(requests)
    .set({ title: null, notes: null, privateNotes: null, version: nextVersion })
    .where(
      and(
        eq(requests.requesterId, profileId),
        or(isNotNull(requests.title), isNotNull(requests.notes), isNotNull(requests.privateNotes)),
      ),
    );
}

/** Returns the requesters' accounts. It skips locked rows, so it waits for nobody and cannot deadlock. */
export async function markExpired(tx: DbClient, now: Date): Promise<string[]> {
  const started = tx
    .select({ id: requests.id })
    .from(requests)
    .where(and(eq(requests.status, 'open'), lte(requests.startsAt, now)))
    .for('no key update', { skipLocked: true });
  const expired = tx
    .$with('expired')
    .as(
      tx
        .update(requests)
        .set({ status: 'expired', version: nextVersion })
        .where(inArray(requests.id, started))
        .returning({ requesterId: requests.requesterId }),
    );
  const accounts = await tx
    .with(expired)
    .selectDistinct({ accountId: profiles.accountId })
    .from(expired)
    .innerJoin(profiles, eq(profiles.id, expired.requesterId));
  return accounts.map(({ accountId }) => accountId);
}
