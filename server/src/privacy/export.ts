import { mailboxOf } from '../accounts/mailbox';
import type { Caller } from '../caller';
import { digestOf } from '../secrets';
import type { Services } from '../services';
import { rowsOfSection, SECTIONS } from './repository';

/** Everything that is held about the caller. Files are listed by id, since together they can be hundreds of megabytes. */
export async function exportAccount({ database, now }: Services, { accountId, email, profile }: Caller) {
  const identity = { accountId, email, profileId: profile?.id, mailboxDigest: digestOf(mailboxOf(email)) };
  const lists: Record<string, unknown[]> = {};
  for (const [name, section] of Object.entries(SECTIONS)) {
    lists[name] = await rowsOfSection(database.db, section, identity);
  }
  return {
    exportedAt: now(),
    ...lists,
    account: lists.account?.[0] ?? null,
    profile: lists.profile?.[0] ?? null,
  };
}
