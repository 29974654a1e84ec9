import type { Discipline, Slot } from '@releve/core';
import { and, eq, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { preparedQuery } from '../database/prepared';
import { accounts } from '../database/tables/accounts';
import { availabilitySlots, profiles, type ProfileRow } from '../database/tables/profiles';
import { Refusal } from '../refusal';

type NewProfile = typeof profiles.$inferInsert;

export const accountGone = () => new Refusal('unauthenticated', 'This account has been deleted.');

const hasId = eq(profiles.id, sql.placeholder('id'));

const selectLocked = preparedQuery('lock_profile', (tx) =>
  tx.select().from(profiles).where(hasId).for('no key update'),
);

/**
 * Whatever uses or changes someone's right to claim takes this lock first, before any request's.
 * It is weak enough to let alerts, which only refer to the profile, go ahead.
 */
export async function lockProfile(tx: DbClient, id: string): Promise<ProfileRow> {
  const [profile] = await selectLocked(tx).execute({ id });
  if (!profile) throw accountGone();
  return profile;
}

export async function localeOf(db: DbClient, id: string) {
  const [profile] = await db.select({ locale: profiles.locale }).from(profiles).where(eq(profiles.id, id));
  if (!profile) throw accountGone();
  return profile.locale;
}

export async function accountWithProfile(db: DbClient, accountId: string) {
  const [account] = await db
    .select({ hasPassword: sql<boolean>`${accounts.passwordHash} is not null`, profile: profiles })
    .from(accounts)
    .leftJoin(profiles, eq(profiles.accountId, accounts.id))
    .where(eq(accounts.id, accountId));
  if (!account) throw accountGone();
  return account;
}

/** The new profile's id, or undefined when the account already has one. */
export async function insertProfile(tx: DbClient, profile: NewProfile): Promise<string | undefined> {
  const [inserted] = await tx
    .insert(profiles)
    .values(profile)
    .onConflictDoNothing({ target: profiles.accountId })
    .returning({ id: profiles.id });
  return inserted?.id;
}

/** The update takes the same lock as `lockProfile`. */
export async function updateProfile(
  tx: DbClient,
  accountId: string,
  changes: Partial<NewProfile>,
): Promise<void> {
  await tx.update(profiles).set(changes).where(eq(profiles.accountId, accountId));
}

/** Alerts follow the disciplines ticked in the profile. */
export async function tickDiscipline(tx: DbClient, id: string, discipline: Discipline): Promise<void> {
  await tx
    .update(profiles)
    .set({ disciplines: sql`array_append(${profiles.disciplines}, ${discipline})` })
    .where(and(eq(profiles.id, id), sql`${discipline} <> all(${profiles.disciplines})`));
}

export function slotsOf(db: DbClient, profileId: string): Promise<Slot[]> {
  const { weekday, startMin, endMin } = availabilitySlots;
  return db
    .select({ weekday, startMin, endMin })
    .from(availabilitySlots)
    .where(eq(availabilitySlots.profileId, profileId))
    .orderBy(weekday, startMin);
}

export async function replaceSlots(tx: DbClient, profileId: string, slots: readonly Slot[]): Promise<void> {
  await tx.delete(availabilitySlots).where(eq(availabilitySlots.profileId, profileId));
  if (slots.length > 0)
    await tx.insert(availabilitySlots).values(slots.map((slot) => ({ ...slot, profileId })));
}
