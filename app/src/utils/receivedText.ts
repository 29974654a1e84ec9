import { clockText, type Instant, type Locale } from '@releve/core';
import { t } from 'i18next';
import { DateTime } from 'luxon';
import { dateLabel } from './dateLabel';

/** When something reached the reader. Unlike a class, it is told by the phone's own clock. */
export function receivedText(instant: Instant, locale: Locale) {
  const { zoneName } = DateTime.local();
  return t('notifications.received', {
    day: dateLabel(instant, zoneName, locale, 'short'),
    time: clockText(instant, zoneName, locale),
  });
}
