import { eraseFromOutbox } from '../mail/outbox';
import { deleteMailsTo } from '../mail/repository';
import { publish } from '../realtime/events';
import { releaseClassesOf } from '../requests/release';
import type { Services } from '../services';
import { deleteAttemptsOn } from './attemptRepository';
import { forgetOldAttempts } from './attempts';
import { deleteCodesOf, deleteExpiredCodes } from './codeRepository';
import { deleteExpiredSessions } from './sessionRepository';
import { deleteUser, findAccount } from './userRepository';
import type { Viewer } from './viewer';

/** Hands back the person's classes, then removes all that is theirs or names them. */
export const deleteAccount = ({ database, dataDir, now }: Services, { userId, email }: Viewer) =>
  database.transaction(async (tx) => {
    const profileId = (await findAccount(tx, email))?.profileId;
    if (profileId) await releaseClassesOf(tx, profileId, now());
    await deleteUser(tx, userId);
    await deleteCodesOf(tx, email);
    await deleteAttemptsOn(tx, email);
    await deleteMailsTo(tx, email);
    // Before the commit: after it, a failure would leave files that nobody can ask to erase.
    await eraseFromOutbox(dataDir, email);
    await publish(tx, { type: 'sessions.ended', userId });
    await publish(tx, { type: 'review.changed' });
  });

export async function forgetOldSignIns({ database, now }: Services) {
  await deleteExpiredSessions(database.queries, now());
  await deleteExpiredCodes(database.queries, now());
  await forgetOldAttempts(database.queries, now());
}
