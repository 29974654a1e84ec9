import type { CertificationStatus, CertificationUpload } from '@releve/core';
import { and, desc, eq, getTableColumns, inArray, ne, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { certifications, type CertificationRow } from '../database/tables/certifications';
import { files } from '../database/tables/files';
import { profiles } from '../database/tables/profiles';
import type { Position } from '../paging';

export type FiledCertification = CertificationRow & { mediaType: string };
type Review = Pick<CertificationRow, 'status' | 'rejectReason' | 'reviewedBy' | 'reviewedAt'>;

const filedColumns = { ...getTableColumns(certifications), mediaType: files.mediaType };
const withItsFile = eq(files.id, certifications.fileId);
const selectFiled = (db: DbClient) =>
  db.select(filedColumns).from(certifications).innerJoin(files, withItsFile);

/** Newest first. */
export const certificationsOf = (db: DbClient, profileId: string): Promise<FiledCertification[]> =>
  selectFiled(db)
    .where(eq(certifications.profileId, profileId))
    .orderBy(desc(certifications.createdAt), certifications.fileId, certifications.discipline);

export async function findCertification(db: DbClient, id: string): Promise<FiledCertification | undefined> {
  const [certification] = await selectFiled(db).where(eq(certifications.id, id));
  return certification;
}

/** The rows that this very upload has already made, unless they were rejected. */
export const findSameUpload = (
  db: DbClient,
  profileId: string,
  upload: CertificationUpload,
  content: Buffer,
): Promise<FiledCertification[]> =>
  selectFiled(db).where(
    and(
      eq(certifications.profileId, profileId),
      ne(certifications.status, 'rejected'),
      inArray(certifications.discipline, upload.disciplines),
      eq(certifications.number, upload.number),
      eq(certifications.issuer, upload.issuer),
      eq(certifications.expiresOn, upload.expiresOn),
      eq(files.content, content),
    ),
  );

export const insertCertifications = (tx: DbClient, rows: (typeof certifications.$inferInsert)[]) =>
  tx.insert(certifications).values(rows).returning();

export async function statusesOf(db: DbClient, profileId: string): Promise<CertificationStatus[]> {
  const rows = await db
    .selectDistinct({ status: certifications.status })
    .from(certifications)
    .where(eq(certifications.profileId, profileId));
  return rows.map(({ status }) => status);
}

/** Takes the profile's lock, as `lockProfile` does, for the owner of a certification. */
export async function lockApplicant(tx: DbClient, certificationId: string) {
  const [applicant] = await tx
    .select({
      id: profiles.id,
      accountId: profiles.accountId,
      base: { lat: profiles.baseLat, lng: profiles.baseLng },
    })
    .from(profiles)
    .innerJoin(certifications, eq(certifications.profileId, profiles.id))
    .where(eq(certifications.id, certificationId))
    .for('no key update', { of: profiles });
  return applicant;
}

export async function recordReview(tx: DbClient, id: string, review: Review): Promise<void> {
  await tx.update(certifications).set(review).where(eq(certifications.id, id));
}

interface QueueSlice {
  exceptAccountId: string;
  after: Position | undefined;
  count: number;
}

/** Oldest first. */
export const pendingCertifications = (db: DbClient, { exceptAccountId, after, count }: QueueSlice) =>
  db
    .select({ ...filedColumns, applicant: { firstName: profiles.firstName, lastName: profiles.lastName } })
    .from(certifications)
    .innerJoin(files, withItsFile)
    .innerJoin(profiles, eq(profiles.id, certifications.profileId))
    .where(
      and(
        eq(certifications.status, 'pending'),
        ne(profiles.accountId, exceptAccountId),
        after &&
          sql`(${certifications.createdAt}, ${certifications.id}) > (${after.at.toISOString()}::timestamptz, ${after.id}::uuid)`,
      ),
    )
    .orderBy(certifications.createdAt, certifications.id)
    .limit(count);
