import { isMailboxSuspended } from '../accounts/accountRepository';
import { lockKey } from '../accounts/attemptRepository';
import { mailboxDigestOf, mailboxOf } from '../accounts/mailbox';
import type { Caller } from '../caller';
import type { DbClient } from '../database/database';
import { publish } from '../events/events';
import { notify } from '../notifications/notify';
import { updateProfile } from '../profiles/repository';
import { Refusal } from '../refusal';
import { cancellation, moveRequestsToCome, UNASSIGNMENT } from '../requests/move';
import type { Services } from '../services';
import { insertAction, lockProfilesAt, readMemberRow, setMailboxSuspended } from './memberRepository';
import { readMember } from './members';

/** Taken before any profile's lock, so that no profile is created at a mailbox while it is being suspended. */
const lockMailbox = (tx: DbClient, mailbox: string) => lockKey(tx, `suspension of ${mailbox}`);

/** Whether a profile created in `tx` for this address must start suspended. */
export async function inheritsSuspension(tx: DbClient, email: string) {
  await lockMailbox(tx, mailboxOf(email));
  return isMailboxSuspended(tx, email);
}

/** Applies to every account of the member's mailbox, since a `+tag` would otherwise be a way round. */
const changeSuspension =
  (kind: 'suspend' | 'restore') =>
  async (services: Services, reviewer: Caller, id: string, reason: string) => {
    const suspends = kind === 'suspend';
    const mailbox = mailboxOf((await readMemberRow(services.database.db, id)).email);
    if (mailbox === mailboxOf(reviewer.email))
      throw new Refusal('forbidden', `Nobody may ${kind} their own mailbox.`);

    await services.database.transaction(async (tx) => {
      await lockMailbox(tx, mailbox);
      await setMailboxSuspended(tx, mailboxDigestOf(mailbox), suspends);
      for (const { id: profileId, accountId, suspendedAt } of await lockProfilesAt(tx, mailbox)) {
        if (suspends === (suspendedAt !== null)) continue;
        const now = services.now();
        if (suspends) {
          await updateProfile(tx, accountId, { suspendedAt: now, suspensionReason: reason });
          await moveRequestsToCome(tx, profileId, now, ({ requesterId }) =>
            requesterId === profileId ? cancellation(now) : UNASSIGNMENT,
          );
        } else {
          await updateProfile(tx, accountId, { suspendedAt: null, suspensionReason: null });
        }
        await insertAction(tx, { kind, profileId, reason, reviewerId: reviewer.accountId, createdAt: now });
        await notify(tx, profileId, { kind: suspends ? 'suspended' : 'restored', reason }, now);
        await publish(tx, { type: 'account.changed', accountId });
      }
      await publish(tx, { type: 'review.changed' });
    });
    return readMember(services, id);
  };

export const suspendMember = changeSuspension('suspend');
export const restoreMember = changeSuspension('restore');
