import type { CertificationStatus, CertificationUpload } from '@releve/core';
import { and, desc, eq, getTableColumns, inArray, ne, notExists } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { certifications, type CertificationRow } from '../database/tables/certifications';
import { files } from '../database/tables/files';
import { profiles } from '../database/tables/profiles';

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

/** With `fileId`, only those of that document. */
export const findCertifications = (db: DbClient, ids: string[], fileId?: string) =>
  selectFiled(db)
    .where(and(inArray(certifications.id, ids), fileId ? eq(certifications.fileId, fileId) : undefined))
    .orderBy(certifications.discipline);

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

export const existsCertification = async (db: DbClient, key: 'id' | 'fileId', id: string) =>
  (await db.$count(certifications, eq(certifications[key], id))) > 0;

/** A document goes with its last certification. */
export async function deleteCertifications(tx: DbClient, rows: CertificationRow[]): Promise<void> {
  const ids = rows.map(({ id }) => id);
  const fileIds = rows.map(({ fileId }) => fileId);
  await tx.delete(certifications).where(inArray(certifications.id, ids));
  await tx
    .delete(files)
    .where(and(inArray(files.id, fileIds), notExists(tx.select().from(certifications).where(withItsFile))));
}
