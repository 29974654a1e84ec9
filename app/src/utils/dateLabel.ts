import { dateText, DAY_MS, epochMs, type Instant, type Locale } from '@releve/core';

const YEAR_NEEDED_AFTER_MS = 180 * DAY_MS;

/** A date far enough back to be taken for a coming one gives its year. */
export function dateLabel(instant: Instant, timeZone: string, locale: Locale, length: 'short' | 'long') {
  const isOld = Date.now() - epochMs(instant) > YEAR_NEEDED_AFTER_MS;
  return dateText(instant, timeZone, locale, isOld ? 'withYear' : length);
}
