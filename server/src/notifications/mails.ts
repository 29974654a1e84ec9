import {
  APP_PATH,
  clockText,
  dateText,
  dayText,
  DISCIPLINE_NAMES,
  hoursText,
  payText,
  requestPagePath,
  type Locale,
} from '@releve/core';
import type { CertificationRow } from '../database/tables/certifications';
import type { RequestRow } from '../database/tables/requests';
import type { Mail } from '../mailers/mailer';
import { MAIL_WORDING } from './mailWording';
import type { NotificationRows } from './view';

export interface Addressee {
  email: string;
  locale: Locale;
  publicUrl: string;
}

/** Mails are plain text, and what users typed goes in the body alone. */
const mailTo = ({ email }: Addressee, subject: string, paragraphs: string[]): Mail => ({
  to: email,
  subject,
  text: `${paragraphs.join('\n\n')}\n`,
});

function subjectNaming(request: RequestRow, opening: string, locale: Locale) {
  const { discipline, startsAt, timeZone } = request;
  const when = `${dateText(startsAt, timeZone, locale, 'short')}, ${clockText(startsAt, timeZone, locale)}`;
  return `${opening} – ${DISCIPLINE_NAMES[locale][discipline]}, ${when}`;
}

const describe = (request: RequestRow, { locale, publicUrl }: Addressee) =>
  [
    `${DISCIPLINE_NAMES[locale][request.discipline]}, ${payText(request.payCents, locale)}`,
    `${dateText(request.startsAt, request.timeZone, locale, 'long')}, ${hoursText(request, locale)}`,
    `${request.venueName}, ${request.city}`,
    publicUrl + requestPagePath(request.id),
  ].join('\n');

export function alertsMail(requests: RequestRow[], to: Addressee): Mail {
  const { requestKinds, severalNearby, stopAlerts } = MAIL_WORDING[to.locale];
  const only = requests.length === 1 ? requests[0] : undefined;
  const { subject, lead } = only ? requestKinds.new_nearby : severalNearby(requests.length);
  const soonestFirst = [...requests].sort((a, b) => a.startsAt.getTime() - b.startsAt.getTime());
  return mailTo(to, only ? subjectNaming(only, subject, to.locale) : subject, [
    lead,
    ...soonestFirst.map((request) => describe(request, to)),
    stopAlerts,
  ]);
}

function certificationWording(certification: CertificationRow, expiring: boolean, locale: Locale) {
  const words = MAIL_WORDING[locale];
  const discipline = DISCIPLINE_NAMES[locale][certification.discipline];
  if (expiring) return words.expiring(discipline, dayText(certification.expiresOn, locale, 'withYear'));
  return certification.status === 'approved'
    ? words.approved(discipline)
    : words.rejected(discipline, certification.rejectReason ?? '');
}

/** The mail for news of the reader's own class or certification. */
export function notificationMail(
  { notification: { id, kind }, request, certification }: NotificationRows,
  to: Addressee,
): Mail {
  if (kind === 'certification_reviewed' || kind === 'certification_expiring') {
    if (!certification) throw new Error(`Notification ${id} has no certification.`);
    const { subject, lead } = certificationWording(
      certification,
      kind === 'certification_expiring',
      to.locale,
    );
    return mailTo(to, subject, [lead, to.publicUrl + APP_PATH]);
  }
  if (!request) throw new Error(`Notification ${id} has no request.`);
  const { subject, lead } = MAIL_WORDING[to.locale].requestKinds[kind];
  return mailTo(to, subjectNaming(request, subject, to.locale), [lead, describe(request, to)]);
}
