import { clockText, dateText, type Instant, type Locale } from '@releve/core';
import { t } from 'i18next';
import { DateTime } from 'luxon';

/** When something reached the reader. Unlike a class, it is told by the phone's own clock. */
export function receivedText(instant: Instant, locale: Locale) {
  const { zoneName } = DateTime.local();
  return t('inbox.received', {
    day: dateText(instant, zoneName, locale, 'short'),
    time: clockText(instant, zoneName, locale),
  });
}
