import { clockText, dayIn, DISCIPLINE_NAMES, type Locale } from '@releve/core';
import { stringify } from 'csv-stringify/sync';
import type { RequestRow } from '../database/tables/requests';

/** What a spreadsheet set to each language expects. */
const FORMATS = {
  en: {
    delimiter: ',',
    decimalMark: '.',
    header: [
      'Date',
      'Start',
      'End',
      'Discipline',
      'Title',
      'Venue',
      'City',
      'Requester',
      'Pay (EUR)',
      'Paid on',
    ],
  },
  fr: {
    delimiter: ';',
    decimalMark: ',',
    header: [
      'Date',
      'Début',
      'Fin',
      'Discipline',
      'Titre',
      'Salle',
      'Ville',
      'Demandeur',
      'Tarif (EUR)',
      'Payé le',
    ],
  },
};

/** A class's day and times are its venue's. The day it was paid is read in `homeZone`. */
export function spreadsheetOf(
  covers: { request: RequestRow; requesterName: string | null }[],
  locale: Locale,
  homeZone: string,
) {
  const { delimiter, decimalMark, header } = FORMATS[locale];
  const rows = covers.map(({ request, requesterName }) => [
    request.startsOn,
    clockText(request.startsAt, request.timeZone, locale),
    clockText(request.endsAt, request.timeZone, locale),
    DISCIPLINE_NAMES[locale][request.discipline],
    request.title,
    request.venueName,
    request.city,
    requesterName,
    (request.payCents / 100).toFixed(2).replace('.', decimalMark),
    request.paidAt && dayIn(request.paidAt, homeZone),
  ]);
  return stringify([header, ...rows], {
    delimiter,
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Some spreadsheets split at both marks, which would let a formula start in the middle of a name.
    quoted_match: /;|,\D/,
  });
}
