import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, newPasswordSchema, phoneText, profileEditSchema, type Profile } from '@releve/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { changePassword } from '@/api/account';
import { ApiError } from '@/api/failure';
import { savePhoto, saveProfile, useMe } from '@/api/me';
import type { Upload } from '@/api/upload';
import {
  addressFaultOf,
  placeOf,
  typedAddressSchema,
  type TypedAddress,
} from '@/components/form/typedAddress';
import { useSubmission } from '@/components/form/useSubmission';
import { currentLocale } from '@/stores/language';
import { unlessBlank } from '@/utils/unlessBlank';

// The fields go by the API's names, so that its refusals find their place.
const profileFormSchema = profileEditSchema.omit({ baseLat: true, baseLng: true, locale: true }).extend({
  baseLabel: typedAddressSchema,
  radiusKm: profileEditSchema.shape.radiusKm.unwrap(),
  file: z.custom<Upload | null>(),
  password: unlessBlank(newPasswordSchema),
});

const valuesOf = (profile: Profile | null): z.input<typeof profileFormSchema> => ({
  firstName: profile?.firstName ?? '',
  lastName: profile?.lastName ?? '',
  phone: profile?.phone ? phoneText(profile.phone) : '',
  disciplines: profile?.disciplines ?? [],
  baseLabel: { text: profile?.baseLabel ?? '', place: null },
  radiusKm: profile?.radiusKm ?? LIMITS.radiusKm.initial,
  file: null,
  password: '',
});

function blameAddress(error: unknown): never {
  const fault = addressFaultOf(error);
  if (!fault) throw error;
  throw new ApiError({ kind: 'refused', code: 'invalid', fields: { baseLabel: fault } });
}

/** An address left untouched keeps its point: looking it up again could move it. */
async function baseAt(address: TypedAddress, saved: Profile | null) {
  if (!address.place && address.text === saved?.baseLabel) {
    return { baseLabel: saved.baseLabel, baseLat: saved.baseLat, baseLng: saved.baseLng };
  }
  const { label, lat, lng } = await placeOf(address).catch(blameAddress);
  return { baseLabel: label, baseLat: lat, baseLng: lng };
}

/** Saves the profile, its photo and a password in turn. When one fails, submitting again does what is left. */
export function useProfileForm() {
  const { profile } = useMe();
  const [isPartlySaved, setIsPartlySaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    mode: 'onTouched',
    defaultValues: valuesOf(profile),
  });

  const submission = useSubmission(form, async ({ baseLabel, file, password, ...details }, onProgress) => {
    setIsPartlySaved(false);
    const locale = profile?.locale ?? currentLocale();
    await saveProfile({ ...details, ...(await baseAt(baseLabel, profile)), locale });
    try {
      if (file) {
        await savePhoto(file, onProgress);
        form.resetField('file');
      }
      if (password !== undefined) await changePassword({ password });
    } catch (error) {
      setIsPartlySaved(true);
      throw error;
    }
  });

  return { control: form.control, submission, isPartlySaved };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
