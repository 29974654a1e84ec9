import { deleteAttemptsOn } from '../accounts/attemptRepository';
import { deleteCodesOf } from '../accounts/codeRepository';
import { deleteAccountRow, findAccount } from '../accounts/accountRepository';
import type { Caller } from '../caller';
import { erasePaidMarksOf } from '../earnings/repository';
import { publish } from '../events/events';
import { deleteMailsTo } from '../mail/repository';
import { eraseFromOutbox } from '../mailers/outbox';
import { lockProfile } from '../profiles/repository';
import { cancellation, moveRequestsToCome, WITHDRAWAL } from '../requests/move';
import { eraseTextsOf } from '../requests/repository';
import type { Services } from '../services';

/** Cancels or hands back the person's classes, however soon they start, then erases all that names them. */
export const deleteAccount = ({ database, dataDir, now }: Services, { accountId, email }: Caller) =>
  database.transaction(async (tx) => {
    const profileId = (await findAccount(tx, email))?.profileId;
    if (profileId) {
      await lockProfile(tx, profileId);
      await moveRequestsToCome(tx, profileId, now(), ({ requesterId }) =>
        requesterId === profileId ? cancellation(now()) : WITHDRAWAL,
      );
      await eraseTextsOf(tx, profileId);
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
