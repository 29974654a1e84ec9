import { distinctEntries, entryFrom, LIMITS, type TimetableEdit } from '@releve/core';
import type { CallerProfile } from '../caller';
import { timeZoneAt } from '../geo/timeZone';
import { lockProfile } from '../profiles/repository';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { deleteEntry, latestPostsOf, timetableOf, upsertEntry } from './repository';

export const readTimetable = ({ database }: Services, owner: CallerProfile) =>
  timetableOf(database.db, owner.id);

export async function saveEntry(
  { database }: Services,
  owner: CallerProfile,
  id: string,
  edit: TimetableEdit,
) {
  const entry = { ...edit, id, timeZone: timeZoneAt(edit) };
  await database.transaction(async (tx) => {
    await lockProfile(tx, owner.id);
    const others = (await timetableOf(tx, owner.id)).filter((other) => other.id !== id);
    if (others.length >= LIMITS.timetableEntries)
      throw new Refusal('timetable_full', `A timetable holds ${LIMITS.timetableEntries} classes at most.`);
    await upsertEntry(tx, owner.id, entry);
  });
  return entry;
}

export const removeEntry = ({ database }: Services, owner: CallerProfile, id: string) =>
  database.transaction((tx) => deleteEntry(tx, owner.id, id));

/** Latest first, and each class once. */
export async function suggestEntries({ database }: Services, owner: CallerProfile) {
  const posts = await latestPostsOf(database.db, owner.id, LIMITS.timetableEntries);
  return distinctEntries(posts.map(entryFrom));
}
