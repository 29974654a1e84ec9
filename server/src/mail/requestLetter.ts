import {
  clockText,
  dateText,
  DISCIPLINE_NAMES,
  hoursText,
  payText,
  requestPagePath,
  type Locale,
  type RequestSummary,
} from '@releve/core';
import type { Panel } from './letter';

export type Wording = Record<Locale, { subject: string; lead: string }>;

export interface Addressee {
  locale: Locale;
  publicUrl: string;
}

const SEE_CLASS = { en: 'See the class', fr: 'Voir le cours' };

/** A subject holds nothing that a user typed. */
function subjectNaming(request: RequestSummary, opening: string, locale: Locale) {
  const { discipline, startsAt, timeZone } = request;
  const when = `${dateText(startsAt, timeZone, locale, 'short')}, ${clockText(startsAt, timeZone, locale)}`;
  return `${opening} – ${DISCIPLINE_NAMES[locale][discipline]}, ${when}`;
}

export const requestPanel = (request: RequestSummary, locale: Locale, place: Panel['lines']): Panel => ({
  title: `${DISCIPLINE_NAMES[locale][request.discipline]}, ${payText(request.payCents, locale)}`,
  lines: [
    `${dateText(request.startsAt, request.timeZone, locale, 'long')}, ${hoursText(request, locale)}`,
    ...place,
  ],
});

export const requestLetter = (
  request: RequestSummary,
  { locale, publicUrl }: Addressee,
  { [locale]: words }: Wording,
) => ({
  locale,
  subject: subjectNaming(request, words.subject, locale),
  heading: words.subject,
  lead: words.lead,
  panels: [requestPanel(request, locale, [`${request.venueName}, ${request.city}`])],
  button: { label: SEE_CLASS[locale], url: publicUrl + requestPagePath(request.id) },
});
