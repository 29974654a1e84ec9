import AsyncStorage from '@react-native-async-storage/async-storage';
import { localeSchema, type Locale } from '@releve/core';
import { getLocales } from 'expo-localization';
import * as z from 'zod';
import { create } from 'zustand';
import { onSignOut } from './session';
import { bestEffort, parseStored } from './stored';

const LANGUAGE_KEY = 'language';
const UNSENT_KEY = 'languageUnsent';

/** The first of the device's languages that the app speaks. */
const deviceLocale = (): Locale =>
  getLocales()
    .map(({ languageCode }) => localeSchema.safeParse(languageCode).data)
    .find(Boolean) ?? 'en';

interface Sources {
  /** Picked by the user on this device. */
  chosen: Locale | null;
  ofAccount: Locale | null;
}

export const useLanguage = create<Sources & { locale: Locale; isChoiceUnsent: boolean }>(() => ({
  locale: deviceLocale(),
  chosen: null,
  ofAccount: null,
  isChoiceUnsent: false,
}));

const updateSources = (change: Partial<Sources>) =>
  useLanguage.setState((state) => {
    const { chosen, ofAccount } = { ...state, ...change };
    return { chosen, ofAccount, locale: chosen ?? ofAccount ?? deviceLocale() };
  });

export function setAccountLanguage(ofAccount: Locale | null) {
  if (ofAccount !== useLanguage.getState().ofAccount) updateSources({ ofAccount });
}

export const useLocale = () => useLanguage((language) => language.locale);
export const currentLocale = () => useLanguage.getState().locale;

function setChoiceUnsent(isChoiceUnsent: boolean) {
  useLanguage.setState({ isChoiceUnsent });
  void bestEffort(
    isChoiceUnsent ? AsyncStorage.setItem(UNSENT_KEY, 'true') : AsyncStorage.removeItem(UNSENT_KEY),
  );
}

export function chooseLanguage(locale: Locale) {
  updateSources({ chosen: locale });
  void bestEffort(AsyncStorage.setItem(LANGUAGE_KEY, JSON.stringify(locale)));
  setChoiceUnsent(true);
}

export function markLanguageSent(locale: Locale) {
  if (locale === currentLocale()) setChoiceUnsent(false);
}

// One person's choice must not reach the next one's account.
onSignOut(() => setChoiceUnsent(false));

export async function restoreLanguage() {
  const [chosen, isUnsent] = await Promise.all([
    parseStored(AsyncStorage.getItem(LANGUAGE_KEY), localeSchema),
    parseStored(AsyncStorage.getItem(UNSENT_KEY), z.boolean()),
  ]);
  updateSources({ chosen });
  useLanguage.setState({ isChoiceUnsent: Boolean(chosen && isUnsent) });
}
