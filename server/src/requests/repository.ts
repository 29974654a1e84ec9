import { and, desc, eq, gt, inArray, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { preparedQuery } from '../database/prepared';
import { profiles } from '../database/tables/profiles';
import { requests, withdrawals, type RequestRow } from '../database/tables/requests';
import { Refusal } from '../refusal';

export type RequestValues = typeof requests.$inferInsert;

const nextVersion = sql`${requests.version} + 1`;

const hasId = eq(requests.id, sql.placeholder('id'));

const selectById = preparedQuery('request', (db) => db.select().from(requests).where(hasId));

const lockById = preparedQuery('lock_request', (tx) =>
  tx.select().from(requests).where(hasId).for('no key update'),
);

const coverIfOpen = preparedQuery('cover_request', (tx) =>
  tx
    .update(requests)
    .set({
      status: 'covered',
      substituteId: sql`${sql.placeholder('substituteId')}`,
      coveredAt: sql`${sql.placeholder('now')}`,
      version: nextVersion,
    })
    .where(and(hasId, eq(requests.status, 'open'), isNull(requests.substituteId)))
    .returning(),
);

function found([request]: RequestRow[]): RequestRow {
  if (!request) throw new Refusal('not_found', 'There is no such request.');
  return request;
}

export const findRequest = async (db: DbClient, id: string) => (await selectById(db).execute({ id })).at(0);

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

/** Undefined when the id is taken. */
export const insertRequest = async (tx: DbClient, values: RequestValues) =>
  (await tx.insert(requests).values(values).onConflictDoNothing().returning()).at(0);

/** When this person made their `nth` latest post, if that was after `since`. */
export async function nthLatestPostAt(db: DbClient, profileId: string, nth: number, since: Date) {
  const [post] = await db
    .select({ createdAt: requests.createdAt })
    .from(requests)
    .where(and(eq(requests.requesterId, profileId), gt(requests.createdAt, since)))
    .orderBy(desc(requests.createdAt))
    .offset(nth - 1)
    .limit(1);
  return post?.createdAt;
}

/** Undefined unless the class was still open. */
export const markCovered = async (tx: DbClient, id: string, substituteId: string, now: Date) =>
  (await coverIfOpen(tx).execute({ id, substituteId, now })).at(0);

const change = async (tx: DbClient, id: string, values: Partial<RequestValues>) =>
  found(
    await tx
      .update(requests)
      .set({ ...values, version: nextVersion })
      .where(eq(requests.id, id))
      .returning(),
  );

export const markCancelled = (tx: DbClient, id: string, now: Date) =>
  change(tx, id, { status: 'cancelled', cancelledAt: now });

export async function markWithdrawn(tx: DbClient, id: string, profileId: string) {
  const reopened = await change(tx, id, { status: 'open', substituteId: null, coveredAt: null });
  const { version } = reopened;
  await tx
    .insert(withdrawals)
    .values({ profileId, requestId: id, version })
    .onConflictDoUpdate({ target: [withdrawals.profileId, withdrawals.requestId], set: { version } });
  return reopened;
}

/** The version that this person's latest withdrawal from the class produced, if they ever withdrew. */
export async function withdrawalVersion(db: DbClient, id: string, profileId: string) {
  const [withdrawal] = await db
    .select({ version: withdrawals.version })
    .from(withdrawals)
    .where(and(eq(withdrawals.profileId, profileId), eq(withdrawals.requestId, id)));
  return withdrawal?.version;
}

export async function eraseNotesOf(tx: DbClient, profileId: string) {
  await tx
    .update(requests)
    .set({ notes: null, version: nextVersion })
    .where(and(eq(requests.requesterId, profileId), isNotNull(requests.notes)));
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
    .selectDistinct({ userId: profiles.userId })
    .from(expired)
    .innerJoin(profiles, eq(profiles.id, expired.requesterId));
  return accounts.map(({ userId }) => userId);
}
