import type { Discipline } from './disciplines';

export const LOCALES = ['fr', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

/** British English, because the venues keep a 24-hour clock and put the day first. */
export const INTL_TAGS: Record<Locale, string> = { fr: 'fr-FR', en: 'en-GB' };

export const DISCIPLINE_NAMES: Record<Locale, Record<Discipline, string>> = {
  fr: {
    spinning: 'Spinning',
    yoga: 'Yoga',
    pilates: 'Pilates',
    hiit: 'HIIT',
    zumba: 'Zumba',
    body_pump: 'Body Pump',
    aqua: 'Aquagym',
    other: 'Autre',
  },
  en: {
    spinning: 'Spinning',
    yoga: 'Yoga',
    pilates: 'Pilates',
    hiit: 'HIIT',
    zumba: 'Zumba',
    body_pump: 'Body Pump',
    aqua: 'Aqua',
    other: 'Other',
  },
};
