import type { Locale } from '@releve/core';

export function declarePageLanguage(locale: Locale) {
  document.documentElement.lang = locale;
}
