import type { Locale } from '@releve/core';

/** Only a web page has a language to declare. */
export const declarePageLanguage: (locale: Locale) => void = () => undefined;
