import { clockText, dateText, type Instant, type Locale } from '@releve/core';
import { DateTime } from 'luxon';

/** When something reached the reader. Unlike a class, it is told by the phone's own clock. */
export function momentText(instant: Instant, locale: Locale) {
  const { zoneName } = DateTime.local();
  return `${dateText(instant, zoneName, locale, 'short')} · ${clockText(instant, zoneName, locale)}`;
}
