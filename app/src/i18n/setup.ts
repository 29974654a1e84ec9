import './pluralRules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { currentLocale, useLanguage } from '@/stores/language';
import { declarePageLanguage } from './pageLanguage';
import { stringsIn, type Strings } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

i18next.on('languageChanged', () => declarePageLanguage(currentLocale()));

void i18next.use(initReactI18next).init({
  lng: currentLocale(),
  resources: { en: { translation: stringsIn('en') }, fr: { translation: stringsIn('fr') } },
  initAsync: false,
  // React already shows text as text.
  interpolation: { escapeValue: false },
});

useLanguage.subscribe(({ locale }) => void i18next.changeLanguage(locale));
