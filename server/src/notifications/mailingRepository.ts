import { and, eq, inArray, isNotNull, lte, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { accounts } from '../database/tables/accounts';
import { notifications } from '../database/tables/notifications';
import { profiles } from '../database/tables/profiles';
import { requests } from '../database/tables/requests';

/** A round writes its alerts from the nearest person outwards. */
const NEAREST_FIRST = [notifications.mailDueAt, notifications.position];

/**
 * Takes notifications that are due for mail, for this transaction alone. With each comes whatever else
 * of its kind is waiting for the same person, so that a run of new classes makes one mail.
 */
export async function takeDueForMail(tx: DbClient, now: Date, count: number) {
  const due = tx
    .select({ profileId: notifications.profileId, kind: notifications.kind })
    .from(notifications)
    .where(lte(notifications.mailDueAt, now))
    .orderBy(...NEAREST_FIRST)
    .limit(count);
  const taken = await tx
    .select({
      id: notifications.id,
      kind: notifications.kind,
      position: notifications.position,
      requestId: notifications.requestId,
      version: notifications.requestVersion,
      to: accounts.email,
      substituteEmail: sql<string | null>`(
        select u.email from profiles p join users u on u.id = p.user_id where p.id = ${requests.substituteId})`,
    })
    .from(notifications)
    .innerJoin(profiles, eq(profiles.id, notifications.profileId))
    .innerJoin(accounts, eq(accounts.id, profiles.accountId))
    .leftJoin(requests, eq(requests.id, notifications.requestId))
    .where(
      and(
        isNotNull(notifications.mailDueAt),
        sql`(${notifications.profileId}, ${notifications.kind}) in ${due}`,
      ),
    )
    .orderBy(...NEAREST_FIRST)
    .for('no key update', { of: notifications, skipLocked: true });

  if (taken.length > 0) {
    const ids = taken.map(({ id }) => id);
    await tx.update(notifications).set({ mailDueAt: null }).where(inArray(notifications.id, ids));
  }
  return taken;
}
export type DueForMail = Awaited<ReturnType<typeof takeDueForMail>>[number];
