import {
  DISCIPLINE_NAMES,
  distanceText,
  hoursText,
  type Card,
  type Locale,
  type RequestSummary,
} from '@releve/core';
import { dateLabel } from './timeText';

export const whenText = (request: RequestSummary, locale: Locale) =>
  `${dateLabel(request.startsAt, request.timeZone, locale, 'short')} · ${hoursText(request, locale)}`;

/** Names a class in one line: "Yoga · Studio Nord · Tue 15 Jun · 18:00–19:00". */
export const requestLine = (request: RequestSummary, locale: Locale) =>
  `${DISCIPLINE_NAMES[locale][request.discipline]} · ${request.venueName} · ${whenText(request, locale)}`;

/** A venue placed only at its town's centre has an approximate distance. */
export const awayText = ({ distanceM, precision }: Pick<Card, 'distanceM' | 'precision'>, locale: Locale) =>
  (precision === 'town' ? '≈\u00a0' : '') + distanceText(distanceM, locale);

/** French writes its weekdays in lower case, except at the start of a line. */
export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
