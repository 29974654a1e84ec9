import AsyncStorage from '@react-native-async-storage/async-storage';
import { localeSchema, type Locale } from '@releve/core';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { bestEffort, parseStored } from './stored';

const LANGUAGE_KEY = 'language';

/** The first of the device's languages that the app speaks. */
const deviceLocale = (): Locale =>
  getLocales()
    .map(({ languageCode }) => localeSchema.safeParse(languageCode).data)
    .find(Boolean) ?? 'en';

export const useLanguage = create(() => ({ locale: deviceLocale() }));

export const useLocale = () => useLanguage((language) => language.locale);
export const currentLocale = () => useLanguage.getState().locale;

export function chooseLanguage(locale: Locale) {
  useLanguage.setState({ locale });
  void bestEffort(AsyncStorage.setItem(LANGUAGE_KEY, JSON.stringify(locale)));
}

export async function restoreLanguage() {
  const chosen = await parseStored(AsyncStorage.getItem(LANGUAGE_KEY), localeSchema);
  useLanguage.setState({ locale: chosen ?? deviceLocale() });
}
