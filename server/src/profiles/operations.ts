import { WHOLE_WEEK, type Availability, type Me, type Preferences, type ProfileEdit } from '@releve/core';
import { instructorOf, type Viewer } from '../accounts/viewer';
import type { Queries } from '../database/database';
import { preparePhoto } from '../files/content';
import { deleteFile, insertFile } from '../files/repository';
import { publish } from '../realtime/events';
import type { Services } from '../services';
import { readMe } from './me';
import { insertProfile, lockProfile, replaceSlots, updateProfile } from './repository';
import { mergeSlots } from './slots';

/** Makes a change, tells the account's other devices, and answers with the account as it now is. */
async function changeMe(
  services: Services,
  viewer: Viewer,
  change: (tx: Queries) => Promise<void>,
): Promise<Me> {
  await services.database.transaction(async (tx) => {
    await change(tx);
    await publish(tx, { type: 'account.changed', userId: viewer.userId });
  });
  return readMe(services, viewer);
}

export const saveProfile = (services: Services, viewer: Viewer, edit: ProfileEdit) =>
  changeMe(services, viewer, async (tx) => {
    const newId = await insertProfile(tx, { ...edit, userId: viewer.userId, createdAt: services.now() });
    await (newId ? replaceSlots(tx, newId, WHOLE_WEEK) : updateProfile(tx, viewer.userId, edit));
  });

export const saveAvailability = (services: Services, viewer: Viewer, { available, slots }: Availability) =>
  changeMe(services, viewer, async (tx) => {
    const { id } = await lockProfile(tx, instructorOf(viewer).id);
    await updateProfile(tx, viewer.userId, { available });
    await replaceSlots(tx, id, mergeSlots(slots));
  });

export const savePreferences = (services: Services, viewer: Viewer, preferences: Preferences) =>
  changeMe(services, viewer, async (tx) => {
    if (Object.keys(preferences).length > 0) await updateProfile(tx, viewer.userId, preferences);
  });

export async function savePhoto(services: Services, viewer: Viewer, upload: Buffer): Promise<Me> {
  const photo = await preparePhoto(upload);
  return changeMe(services, viewer, async (tx) => {
    const { photoId: replacedId } = await lockProfile(tx, instructorOf(viewer).id);
    const photoId = await insertFile(tx, {
      ...photo,
      purpose: 'photo',
      ownerId: viewer.userId,
      createdAt: services.now(),
    });
    await updateProfile(tx, viewer.userId, { photoId });
    if (replacedId) await deleteFile(tx, replacedId);
  });
}
