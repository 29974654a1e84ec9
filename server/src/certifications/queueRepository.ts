import type { PendingDocument } from '@releve/core';
import { and, countDistinct, desc, eq, getTableColumns, gt, gte, lte, not, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { certifications, reviewMailing } from '../database/tables/certifications';
import { files } from '../database/tables/files';
import { profiles } from '../database/tables/profiles';
import type { Position } from '../paging';

interface QueueSlice {
  reviewerEmail: string;
  after: Position | undefined;
  count: number;
}

const { id, fileId, profileId, discipline, number, issuer, expiresOn, status, createdAt, reviewedAt } =
  certifications;
const applicant = { firstName: profiles.firstName, lastName: profiles.lastName };

/** A reviewer's own certifications wait in the others' queues. */
const awaits = (reviewerEmail: string) =>
  and(
    eq(status, 'pending'),
    sql`${profileId} is distinct from (
      select own.id from profiles own join users on users.id = own.user_id where users.email = ${reviewerEmail})`,
  );

const tupleOf = (position: Position) =>
  sql`(${position.at.toISOString()}::timestamptz, ${position.id}::uuid)`;

/** Oldest first. */
export const pendingCertifications = (db: DbClient, { reviewerEmail, after, count }: QueueSlice) =>
  db
    .select({ ...getTableColumns(certifications), mediaType: files.mediaType, applicant })
    .from(certifications)
    .innerJoin(files, eq(files.id, fileId))
    .innerJoin(profiles, eq(profiles.id, profileId))
    .where(and(awaits(reviewerEmail), after && sql`(${createdAt}, ${id}) > ${tupleOf(after)}`))
    .orderBy(createdAt, id)
    .limit(count);

/** A document stands where its oldest pending certification does, so a page is found without grouping the queue. */
function documentIdsIn(db: DbClient, { reviewerEmail, after, count }: QueueSlice) {
  const isOldest = sql`(${createdAt}, ${id}) <= all(
    select sibling.created_at, sibling.id from certifications sibling
    where sibling.file_id = ${fileId} and sibling.status = 'pending')`;
  const isAfter = after && and(gte(createdAt, after.at), sql`(${createdAt}, ${fileId}) > ${tupleOf(after)}`);
  return db
    .select({ fileId })
    .from(certifications)
    .where(and(awaits(reviewerEmail), isOldest, isAfter))
    .orderBy(createdAt, fileId)
    .limit(count);
}

/** Oldest first. The certifications of one document all have the same number, issuer and expiry date. */
export function pendingDocuments(db: DbClient, slice: QueueSlice) {
  const sentAt = sql`min(${createdAt})`.mapWith(createdAt);
  return db
    .select({
      fileId,
      profileId,
      number,
      issuer,
      expiresOn,
      applicant,
      mediaType: files.mediaType,
      sentAt,
      certifications: sql<PendingDocument['certifications']>`
        json_agg(json_build_object('id', ${id}, 'discipline', ${discipline}) order by ${discipline})`,
    })
    .from(certifications)
    .innerJoin(files, eq(files.id, fileId))
    .innerJoin(profiles, eq(profiles.id, profileId))
    .where(and(eq(status, 'pending'), sql`${fileId} = any(array${documentIdsIn(db, slice)})`))
    .groupBy(fileId, profileId, number, issuer, expiresOn, files.id, profiles.id)
    .orderBy(sentAt, fileId);
}

export async function countPendingDocuments(db: DbClient, reviewerEmail: string) {
  const [row] = await db
    .select({ count: countDistinct(fileId) })
    .from(certifications)
    .where(awaits(reviewerEmail));
  return row?.count ?? 0;
}

/** How long the latest approved documents waited. Rejections are left out: a revocation looks like a very late one. */
export const latestWaits = (db: DbClient, since: Date, count: number) =>
  db
    .select({
      minutes: sql`ceil(extract(epoch from max(${reviewedAt} - ${createdAt})) / 60)`.mapWith(Number),
    })
    .from(certifications)
    .where(and(eq(status, 'approved'), gt(reviewedAt, since)))
    .groupBy(fileId)
    .orderBy(desc(sql`max(${reviewedAt})`))
    .limit(count);

/** Locks the pending certifications that no mail has told reviewers of, and returns their ids. */
export async function lockUnannounced(tx: DbClient) {
  const rows = await tx
    .select({ id })
    .from(certifications)
    .where(and(eq(status, 'pending'), not(certifications.announced)))
    .for('no key update', { skipLocked: true });
  return rows.map((row) => row.id);
}

export async function markAnnounced(tx: DbClient, ids: string[]) {
  await tx
    .update(certifications)
    .set({ announced: true })
    .where(sql`${id} = any(${sql.param(ids)}::uuid[])`);
}

/** Records a mailing at `now`, unless there has been one after `quietSince`. Of two processes, one gets true. */
export async function claimMailing(tx: DbClient, now: Date, quietSince: Date) {
  const claimed = await tx
    .insert(reviewMailing)
    .values({ mailedAt: now })
    .onConflictDoUpdate({
      target: reviewMailing.id,
      set: { mailedAt: now },
      setWhere: lte(reviewMailing.mailedAt, quietSince),
    })
    .returning();
  return claimed.length > 0;
}
