import { dayIn, LIMITS, type Certification, type CertificationUpload } from '@releve/core';
import { requireProfile, type Caller } from '../caller';
import type { DbClient } from '../database/database';
import { prepareDocument, type FileContent } from '../files/content';
import { countDocuments, insertFile } from '../files/repository';
import { timeZoneAt } from '../geo/timeZone';
import { lockProfile } from '../profiles/repository';
import { invalidField, Refusal } from '../refusal';
import type { Services } from '../services';
import { certificationsOf, deleteCertifications, findSameUpload, insertCertifications } from './repository';
import { settleVerification } from './verification';
import { certificationOf } from './view';

async function storeDocument(tx: DbClient, ownerId: string, document: FileContent, createdAt: Date) {
  if ((await countDocuments(tx, ownerId)) >= LIMITS.documentsPerAccount) {
    throw new Refusal(
      'too_many_documents',
      `An account holds at most ${LIMITS.documentsPerAccount} documents.`,
    );
  }
  return insertFile(tx, { ...document, purpose: 'document', ownerId, createdAt });
}

/** Makes a certification for each discipline, all sharing the document. Sent again, it finds them instead. */
export async function uploadCertification(
  { database, now }: Services,
  caller: Caller,
  upload: CertificationUpload,
  file: Buffer,
): Promise<Certification[]> {
  const callerProfile = requireProfile(caller);
  const { disciplines, number, issuer, expiresOn } = upload;
  const createdAt = now();
  if (expiresOn < dayIn(createdAt, timeZoneAt(callerProfile.base)))
    throw invalidField('expiresOn', 'already_expired');
  const document = await prepareDocument(file);

  return database.transaction(async (tx) => {
    const profile = await lockProfile(tx, callerProfile.id);
    const earlier = await findSameUpload(tx, profile.id, upload, document.content);
    const missing = disciplines.filter((discipline) => !earlier.some((row) => row.discipline === discipline));
    // What was approved stays: its holder keeps covering while the new document waits.
    const replaced = (await certificationsOf(tx, profile.id)).filter(
      ({ id, fileId, status }) =>
        fileId === upload.replaces && status !== 'approved' && !earlier.some((row) => row.id === id),
    );
    if (replaced.length > 0) {
      await deleteCertifications(tx, replaced);
      await settleVerification(tx, profile);
    }
    if (missing.length === 0) return earlier.map(certificationOf);

    const fileId = earlier[0]?.fileId ?? (await storeDocument(tx, caller.accountId, document, createdAt));
    const added = await insertCertifications(
      tx,
      missing.map((discipline) => ({
        profileId: profile.id,
        discipline,
        number,
        issuer,
        expiresOn,
        fileId,
        replacesFileId:
          replaced.find((row) => row.discipline === discipline)?.replacesFileId ?? upload.replaces,
        createdAt,
      })),
    );
    await settleVerification(tx, profile);
    return [...earlier, ...added].map((row) => certificationOf({ ...row, mediaType: document.mediaType }));
  });
}
