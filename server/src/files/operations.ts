import { setImmediate } from 'node:timers/promises';
import type { Caller } from '../caller';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { findFileSlice } from './repository';
import { fairQueue } from './turns';

const SLICE_BYTES = 256 * 1024;

// Leaves most of the database's connections to other calls.
const readQueue = fairQueue(3);

/** The content is read a slice at a time, as the caller takes it: a slow download holds little, and no turn. */
export async function openFile({ database }: Services, caller: Caller, id: string) {
  const readFrom = (offset: number) =>
    readQueue(caller.accountId, async () => {
      // The embedded database answers without yielding, so other calls could not get in between slices.
      await setImmediate();
      const found = await findFileSlice(database.db, id, offset, SLICE_BYTES);
      if (!found) throw new Refusal('not_found', 'No such file.');
      return found;
    });

  const { slice: firstSlice, ownerId, ...file } = await readFrom(0);
  if (file.purpose === 'document' && ownerId !== caller.accountId && caller.role !== 'reviewer') {
    throw new Refusal('forbidden', 'A document opens for its owner and reviewers only.');
  }

  async function* slices() {
    yield firstSlice;
    for (let offset = SLICE_BYTES; offset < file.size; offset += SLICE_BYTES) {
      yield (await readFrom(offset)).slice;
    }
  }
  return { ...file, slices: slices() };
}
