import type { Services } from '../services';
import { forgetOldAttempts } from './attempts';
import { deleteExpiredCodes } from './codeRepository';
import { deleteExpiredSessions } from './sessionRepository';

export async function forgetOldSignIns({ database, now }: Services) {
  await deleteExpiredSessions(database.db, now());
  await deleteExpiredCodes(database.db, now());
  await forgetOldAttempts(database.db, now());
}
