import type { PendingDocument } from '@releve/core';
import { and, countDistinct, desc, eq, getTableColumns, gt, lte, ne, not, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { accounts } from '../database/tables/accounts';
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
const awaits = (reviewerEmail: string) => and(eq(status, 'pending'), ne(accounts.email, reviewerEmail));

const tupleOf = (position: Position) =>
  sql`(${position.at.toISOString()}::timestamptz, ${position.id}::uuid)`;

/** Oldest first. */
export const pendingCertifications = (db: DbClient, { reviewerEmail, after, count }: QueueSlice) =>
  db
    .select({ ...getTableColumns(certifications), mediaType: files.mediaType, applicant })
    .from(certifications)
    .innerJoin(files, eq(files.id, fileId))
    .innerJoin(profiles, eq(profiles.id, profileId))
    .innerJoin(accounts, eq(accounts.id, profiles.accountId))
    .where(and(awaits(reviewerEmail), after && sql`(${createdAt}, ${id}) > ${tupleOf(after)}`))
    .orderBy(createdAt, id)
    .limit(count);

/** Oldest first. The certifications of one document all have the same number, issuer and expiry date. */
export function pendingDocuments(db: DbClient, { reviewerEmail, after, count }: QueueSlice) {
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
    .innerJoin(accounts, eq(accounts.id, profiles.accountId))
    .where(awaits(reviewerEmail))
    .groupBy(fileId, profileId, number, issuer, expiresOn, files.id, profiles.id)
    .having(after && sql`(${sentAt}, ${fileId}) > ${tupleOf(after)}`)
    .orderBy(sentAt, fileId)
    .limit(count);
}

export async function countPendingDocuments(db: DbClient, reviewerEmail: string) {
  const [row] = await db
    .select({ count: countDistinct(fileId) })
    .from(certifications)
    .innerJoin(profiles, eq(profiles.id, profileId))
    .innerJoin(accounts, eq(accounts.id, profiles.accountId))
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
