import { deleteAttemptsOn } from '../accounts/attemptRepository';
import { deleteCodesOf } from '../accounts/codeRepository';
import { deleteAccountRow, findAccount } from '../accounts/accountRepository';
import type { Caller } from '../caller';
import { erasePaidMarksOf } from '../earnings/repository';
import { publish } from '../events/events';
import { deleteMailsTo } from '../mail/repository';
import { eraseFromOutbox } from '../mailers/outbox';
import { releaseRequestsOf } from '../requests/release';
import type { Services } from '../services';

/** Hands back the person's classes, then removes all that is theirs or names them. */
export const deleteAccount = ({ database, dataDir, now }: Services, { accountId, email }: Caller) =>
  database.transaction(async (tx) => {
    const profileId = (await findAccount(tx, email))?.profileId;
    if (profileId) {
      await releaseRequestsOf(tx, profileId, now());
      await erasePaidMarksOf(tx, profileId);
    }
    await deleteAccountRow(tx, accountId);
    await deleteCodesOf(tx, email);
    await deleteAttemptsOn(tx, email);
    await deleteMailsTo(tx, email);
    // Before the commit: after it, a failure would leave files that nobody can ask to erase.
    await eraseFromOutbox(dataDir, email);
    await publish(tx, { type: 'sessions.ended', accountId });
    await publish(tx, { type: 'review.changed' });
  });
