import {
  clockText,
  dateText,
  DAY_MS,
  epochMs,
  HOUR_MS,
  MINUTE_MS,
  type Instant,
  type Locale,
} from '@releve/core';
import { t } from 'i18next';
import { DateTime, Duration } from 'luxon';

const YEAR_NEEDED_AFTER_MS = 180 * DAY_MS;

/** An old date shows its year, so that it is not mistaken for a coming one. */
export function dateLabel(instant: Instant, timeZone: string, locale: Locale, length: 'short' | 'long') {
  const isOld = Date.now() - epochMs(instant) > YEAR_NEEDED_AFTER_MS;
  return dateText(instant, timeZone, locale, isOld ? 'withYear' : length);
}

/** In the phone's time zone rather than a venue's. */
function localMoment(instant: Instant, locale: Locale) {
  const { zoneName } = DateTime.local();
  return { day: dateLabel(instant, zoneName, locale, 'short'), time: clockText(instant, zoneName, locale) };
}

const receivedText = (instant: Instant, locale: Locale) =>
  t('notifications.received', localMoment(instant, locale));

export function momentText(instant: Instant, locale: Locale) {
  const { day, time } = localMoment(instant, locale);
  return `${day}, ${time}`;
}

/** "5 min ago", or the date after a day. Hermes has no `Intl.RelativeTimeFormat`. */
export function agoText(instant: Instant, now: Date, locale: Locale) {
  const ms = now.getTime() - epochMs(instant);
  if (ms < MINUTE_MS) return t('notifications.ago.now');
  if (ms < HOUR_MS) return t('notifications.ago.minutes', { minutes: Math.floor(ms / MINUTE_MS) });
  if (ms < DAY_MS) return t('notifications.ago.hours', { hours: Math.floor(ms / HOUR_MS) });
  return receivedText(instant, locale);
}

/** A minute of the day as a clock shows it: 1110 is "18:30". */
export const minuteText = (minutes: number) =>
  Duration.fromObject({ minutes }, { numberingSystem: 'latn' }).toFormat('hh:mm');
