import { WHOLE_WEEK, type Availability, type Me, type Preferences, type ProfileEdit } from '@releve/core';
import { requireProfile, type Caller } from '../caller';
import type { DbClient } from '../database/database';
import { publish } from '../events/events';
import { preparePhoto } from '../files/content';
import { deleteFile, insertFile } from '../files/repository';
import {
  accountWithProfile,
  insertProfile,
  lockProfile,
  replaceSlots,
  updateProfile,
} from '../profiles/repository';
import { searchTextOf } from '../profiles/searchText';
import { mergeSlots } from '../profiles/slots';
import type { Services } from '../services';
import { reportNameChange } from '../staff/reports';
import { inheritsSuspension } from '../staff/suspension';
import { readMe } from './me';

/** Makes a change, tells the account's other devices, and answers with the account as it now is. */
async function changeMe(
  services: Services,
  caller: Caller,
  change: (tx: DbClient) => Promise<void>,
): Promise<Me> {
  await services.database.transaction(async (tx) => {
    await change(tx);
    await publish(tx, { type: 'account.changed', accountId: caller.accountId });
  });
  return readMe(services, caller);
}

/** False if a copy of the same call created it first. */
async function createProfile(tx: DbClient, { accountId, email }: Caller, edit: ProfileEdit, now: Date) {
  const suspendedAt = (await inheritsSuspension(tx, email)) ? now : null;
  const searchText = searchTextOf(edit, email);
  const id = await insertProfile(tx, { ...edit, searchText, accountId, suspendedAt, createdAt: now });
  if (id) await replaceSlots(tx, id, WHOLE_WEEK);
  return id !== undefined;
}

export const saveProfile = (services: Services, caller: Caller, edit: ProfileEdit) =>
  changeMe(services, caller, async (tx) => {
    const now = services.now();
    if (!caller.profile && (await createProfile(tx, caller, edit, now))) return;
    const { profile } = await accountWithProfile(tx, caller.accountId);
    if (profile) await reportNameChange(tx, await lockProfile(tx, profile.id), edit, now);
    await updateProfile(tx, caller.accountId, { ...edit, searchText: searchTextOf(edit, caller.email) });
  });

export const saveAvailability = (services: Services, caller: Caller, { available, slots }: Availability) =>
  changeMe(services, caller, async (tx) => {
    const { id } = await lockProfile(tx, requireProfile(caller).id);
    await updateProfile(tx, caller.accountId, { available });
    await replaceSlots(tx, id, mergeSlots(slots));
  });

export const savePreferences = (services: Services, caller: Caller, preferences: Preferences) =>
  changeMe(services, caller, async (tx) => {
    if (Object.keys(preferences).length > 0) await updateProfile(tx, caller.accountId, preferences);
  });

export async function savePhoto(services: Services, caller: Caller, upload: Buffer): Promise<Me> {
  const photo = await preparePhoto(upload);
  return changeMe(services, caller, async (tx) => {
    const { photoId: replacedId } = await lockProfile(tx, requireProfile(caller).id);
    const photoId = await insertFile(tx, {
      ...photo,
      purpose: 'photo',
      ownerId: caller.accountId,
      createdAt: services.now(),
    });
    await updateProfile(tx, caller.accountId, { photoId });
    if (replacedId) await deleteFile(tx, replacedId);
  });
}

export const deletePhoto = (services: Services, caller: Caller) =>
  changeMe(services, caller, async (tx) => {
    const { photoId } = await lockProfile(tx, requireProfile(caller).id);
    if (photoId) await deleteFile(tx, photoId);
  });
