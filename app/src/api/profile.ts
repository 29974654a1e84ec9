import type { Availability, Me, Preferences, ProfileEdit } from '@releve/core';
import { callApi } from './client';
import { sendUpload, type ProgressListener } from './sendUpload';
import { adoptSavedMe } from './session';
import type { Upload } from './upload';

const putMine = (url: string, data: object) => adoptSavedMe(callApi<Me>({ method: 'PUT', url, data }));

export const saveProfile = (profile: ProfileEdit) => putMine('/me/profile', profile);
export const saveAvailability = (availability: Availability) => putMine('/me/availability', availability);
export const savePreferences = (preferences: Preferences) => putMine('/me/preferences', preferences);

export const savePhoto = (photo: Upload, onProgress: ProgressListener) =>
  adoptSavedMe(sendUpload<Me>({ method: 'PUT', url: '/me/photo' }, photo, onProgress));
