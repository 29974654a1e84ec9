import type { Day } from '@releve/core';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { mailboxOf } from '../accounts/mailbox';
import type { DbClient } from '../database/database';
import { accounts } from '../database/tables/accounts';
import { profiles } from '../database/tables/profiles';
import { staffActions, suspendedMailboxes } from '../database/tables/staff';
import type { Position } from '../paging';
import { Refusal } from '../refusal';

/** Staff see no other column of a profile: neither the base nor the phone. */
const MEMBER = {
  id: profiles.id,
  email: accounts.email,
  firstName: profiles.firstName,
  lastName: profiles.lastName,
  photoId: profiles.photoId,
  verificationStatus: profiles.verificationStatus,
  certifiedUntil: sql<Day | null>`(
    select max(expires_on)::text from certifications where profile_id = profiles.id and status = 'approved')`,
  suspended: sql<boolean>`${profiles.suspendedAt} is not null`,
  createdAt: profiles.createdAt,
};
const withItsAccount = eq(accounts.id, profiles.accountId);

/** Those whose name or address holds each word, newest first. No character is a wildcard. */
export function membersMatching(db: DbClient, words: string[], after: Position | undefined, count: number) {
  const { searchText, createdAt, id } = profiles;
  return db
    .select(MEMBER)
    .from(profiles)
    .innerJoin(accounts, withItsAccount)
    .where(
      and(
        ...words.map((word) => sql`strpos(${searchText}, ${word}) > 0`),
        after && sql`(${createdAt}, ${id}) < (${after.at.toISOString()}, ${after.id})`,
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(count);
}

export async function readMemberRow(db: DbClient, id: string) {
  const [member] = await db
    .select({
      ...MEMBER,
      postCount: sql<number>`(select count(*)::int from requests where requester_id = ${id})`,
      coverCount: sql<number>`(select count(*)::int from requests where substitute_id = ${id} and status = 'covered')`,
      withdrawalCount: sql<number>`(select coalesce(sum(times), 0)::int from withdrawals where profile_id = ${id})`,
    })
    .from(profiles)
    .innerJoin(accounts, withItsAccount)
    .where(eq(profiles.id, id));
  if (!member) throw new Refusal('not_found', 'There is no such member.');
  return member;
}

/** Takes `lockProfile`'s lock on each profile whose mail arrives at this mailbox. SQL only narrows the search. */
export async function lockProfilesAt(tx: DbClient, mailbox: string) {
  const [name = ''] = mailbox.replaceAll('.', '').split('@');
  const alike = await tx
    .select({ id: accounts.id, email: accounts.email })
    .from(accounts)
    .where(sql`starts_with(replace(${accounts.email}, '.', ''), ${name})`);
  const accountIds = alike.filter(({ email }) => mailboxOf(email) === mailbox).map(({ id }) => id);
  return tx
    .select()
    .from(profiles)
    .where(inArray(profiles.accountId, accountIds))
    .orderBy(profiles.id)
    .for('no key update');
}

/** Takes `lockProfile`'s lock on a class's author, if they still have an account. */
export async function lockRequesterOf(tx: DbClient, requestId: string) {
  await tx
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.id, sql`(select requester_id from requests where requests.id = ${requestId})`))
    .for('no key update');
}

const hasDigest = (mailboxDigest: string) => eq(suspendedMailboxes.mailboxDigest, mailboxDigest);

export async function setMailboxSuspended(tx: DbClient, mailboxDigest: string, suspended: boolean) {
  if (suspended) await tx.insert(suspendedMailboxes).values({ mailboxDigest }).onConflictDoNothing();
  else await tx.delete(suspendedMailboxes).where(hasDigest(mailboxDigest));
}

export async function insertAction(tx: DbClient, action: typeof staffActions.$inferInsert) {
  await tx.insert(staffActions).values(action);
}

/** Newest first. */
export function actionsOn(db: DbClient, profileId: string) {
  const { id, kind, discipline, reason, createdAt } = staffActions;
  return db
    .select({ id, kind, discipline, reason, createdAt, reviewerEmail: accounts.email })
    .from(staffActions)
    .leftJoin(accounts, eq(accounts.id, staffActions.reviewerId))
    .where(eq(staffActions.profileId, profileId))
    .orderBy(desc(staffActions.position));
}
