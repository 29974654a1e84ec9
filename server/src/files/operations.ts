import type { Caller } from '../caller';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { findFile, type FileRow } from './repository';

export async function openFile({ database }: Services, caller: Caller, id: string): Promise<FileRow> {
  const file = await findFile(database.db, id);
  if (!file) throw new Refusal('not_found', 'No such file.');
  if (file.purpose === 'document' && file.ownerId !== caller.userId && caller.role !== 'reviewer') {
    throw new Refusal('forbidden', 'A document opens for its owner and reviewers only.');
  }
  return file;
}
