import {
  API,
  dayIn,
  type Availability,
  type Claimant,
  type Me,
  type Preferences,
  type ProfileEdit,
} from '@releve/core';
import { queryOptions, useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useNow } from '@/stores/clock';
import { setAccountLanguage } from '@/stores/language';
import { setAccountId } from '@/stores/session';
import { callApi } from './client';
import { queryClient } from './queryClient';
import { defineSubject } from './subject';
import { attach, type ProgressListener, type Upload } from './upload';

/** Counts readings and saves of the account, so that a save can tell if another call overlapped it. */
let callCount = 0;

export const meQuery = queryOptions({
  ...defineSubject('me').query(API.readMe, {}),
  async queryFn() {
    callCount += 1;
    const me = await callApi(API.readMe, {});
    setAccountId(me.userId);
    return me;
  },
});

/** Undefined while signed out, and until the server has first described the account. */
export const currentMe = () => queryClient.getQueryData(meQuery.queryKey);

export function setMe(me: Me) {
  setAccountId(me.userId);
  queryClient.setQueryData(meQuery.queryKey, me);
}

export function onMeChange(listener: (me: Me | undefined, before: Me | undefined) => void) {
  let me = currentMe();
  return queryClient.getQueryCache().subscribe(() => {
    const before = me;
    me = currentMe();
    if (me !== before) listener(me, before);
  });
}

onMeChange((me) => setAccountLanguage(me?.profile?.locale ?? null));

/** Reads a part of the account without fetching it, and redraws only when that part changes. */
export const useFromMe = <Part>(select: (me: Me | undefined) => Part) =>
  useSyncExternalStore(onMeChange, () => select(currentMe()));

export function useMe(): Me {
  const me = useSyncExternalStore(onMeChange, currentMe);
  if (!me) throw new Error('useMe is for screens that are shown once signed in.');
  return me;
}

/** The account as the cover rules see it. */
export const claimantOf = ({ profile, certifications, commitments, handedBackTwice }: Me): Claimant => ({
  verificationStatus: profile?.verificationStatus ?? 'none',
  available: profile?.available ?? false,
  certifications,
  commitments,
  handedBackTwice,
});

/** The day at the instructor's base, whatever zone the phone is in. */
export const useToday = () => dayIn(useNow(), useMe().profile?.timeZone ?? 'UTC');

/** Replaces any reading under way. If it fails, the account stays as last seen. */
export async function refreshMe() {
  void queryClient.cancelQueries(meQuery);
  await queryClient.query(meQuery).catch(() => undefined);
}

/**
 * Takes the account from a save's answer, and drops the readings still under way. A call made during
 * the save may have been served before or after it, so the account is then read again.
 */
async function adoptSavedMe(saving: Promise<Me>) {
  const call = ++callCount;
  const me = await saving;
  void queryClient.cancelQueries(meQuery);
  setMe(me);
  if (call !== callCount) void refreshMe();
}

/** The account as the server has it now, for a write that depends on it. */
export async function loadMe() {
  const reading = callApi(API.readMe, {});
  await adoptSavedMe(reading);
  return reading;
}

export const saveProfile = (body: ProfileEdit) => adoptSavedMe(callApi(API.saveProfile, { body }));
const saveAvailability = (body: Availability) => adoptSavedMe(callApi(API.saveAvailability, { body }));
export const savePreferences = (body: Preferences) => adoptSavedMe(callApi(API.savePreferences, { body }));

export const savePhoto = (photo: Upload, onProgress: ProgressListener) =>
  adoptSavedMe(callApi(API.savePhoto, { body: {}, ...attach(photo, onProgress) }));

export const deletePhoto = () => adoptSavedMe(callApi(API.deletePhoto, {}));

/** The API replaces availability whole, so changes take turns, each starting from what the server then holds. */
export const useAvailabilityChange = <Input>(
  change: (input: Input, saved: Availability) => Partial<Availability>,
) =>
  useMutation({
    scope: { id: 'availability' },
    async mutationFn(input: Input) {
      const { profile, slots } = await loadMe();
      const saved = { available: profile?.available === true, slots };
      await saveAvailability({ ...saved, ...change(input, saved) });
    },
  });
