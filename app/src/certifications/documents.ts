import { epochMs, type Certification } from '@releve/core';
import { fileIdOf } from '@/api/files';

export interface HeldDocument extends Pick<
  Certification,
  'fileUrl' | 'fileType' | 'number' | 'issuer' | 'expiresOn'
> {
  id: string;
  certifications: Certification[];
  /** Its certifications that no later one supersedes. */
  current: Certification[];
}

export const newestFirst = (certifications: readonly Certification[]) =>
  [...certifications].sort((a, b) => epochMs(b.createdAt) - epochMs(a.createdAt));

/** Nothing supersedes a pending certification, and a rejected one does not supersede an approved one. */
const supersedes = (later: Certification, earlier: Certification) =>
  later.discipline === earlier.discipline &&
  earlier.status !== 'pending' &&
  (later.status !== 'rejected' || earlier.status === 'rejected');

/** Groups certifications by the file that they share, newest first. */
export function documentsOf(held: Certification[]): HeldDocument[] {
  const documents = new Map<string, HeldDocument>();
  newestFirst(held).forEach((certification, index, all) => {
    const id = fileIdOf(certification.fileUrl);
    const document: HeldDocument = documents.get(id) ?? {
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
export function replaceableOf({ current }: HeldDocument) {
  const unapproved = current.filter(({ status }) => status !== 'approved');
  return unapproved.length > 0 ? unapproved : current;
}
