import type { Certification } from '@releve/core';
import { fileIdOf } from '@/api/files';
import { newestFirst } from '@/certifications/newestFirst';

export interface OwnDocument extends Pick<
  Certification,
  'fileUrl' | 'fileType' | 'number' | 'issuer' | 'expiresOn'
> {
  id: string;
  certifications: Certification[];
  /** Those of its certifications whose place no later one has taken. */
  current: Certification[];
}

/** One that waits for review can always be replaced. */
const supersedes = (later: Certification, earlier: Certification) =>
  later.discipline === earlier.discipline &&
  earlier.status !== 'pending' &&
  (later.status !== 'rejected' || earlier.status === 'rejected');

/** Groups certifications by the file that they share, newest first. */
export function ownDocuments(held: Certification[]): OwnDocument[] {
  const documents = new Map<string, OwnDocument>();
  newestFirst(held).forEach((certification, index, all) => {
    const id = fileIdOf(certification.fileUrl);
    const document: OwnDocument = documents.get(id) ?? {
      ...certification,
      id,
      certifications: [],
      current: [],
    };
    documents.set(id, document);
    document.certifications.push(certification);
    if (!all.slice(0, index).some((later) => supersedes(later, certification)))
      document.current.push(certification);
  });
  return [...documents.values()];
}

/** What a new file would take the place of. Of a document approved in part, that is the rest. */
export function replaceableOf({ current }: OwnDocument) {
  const unapproved = current.filter(({ status }) => status !== 'approved');
  return unapproved.length > 0 ? unapproved : current;
}
