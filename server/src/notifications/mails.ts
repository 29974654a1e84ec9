import {
  APP_PATH,
  applyByKind,
  clockText,
  dateText,
  dayText,
  DISCIPLINE_NAMES,
  hoursText,
  payText,
  requestPagePath,
  type ByKind,
  type Locale,
  type Notification,
  type RequestSummary,
} from '@releve/core';
import type { Mail } from '../mailers/mailer';

type Wording = Record<Locale, { subject: string; lead: string }>;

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

function subjectNaming(request: RequestSummary, opening: string, locale: Locale) {
  const { discipline, startsAt, timeZone } = request;
  const when = `${dateText(startsAt, timeZone, locale, 'short')}, ${clockText(startsAt, timeZone, locale)}`;
  return `${opening} – ${DISCIPLINE_NAMES[locale][discipline]}, ${when}`;
}

const describe = (request: RequestSummary, { locale, publicUrl }: Addressee) =>
  [
    `${DISCIPLINE_NAMES[locale][request.discipline]}, ${payText(request.payCents, locale)}`,
    `${dateText(request.startsAt, request.timeZone, locale, 'long')}, ${hoursText(request, locale)}`,
    `${request.venueName}, ${request.city}`,
    publicUrl + requestPagePath(request.id),
  ].join('\n');

const requestMail = (request: RequestSummary, to: Addressee, { [to.locale]: words }: Wording) =>
  mailTo(to, subjectNaming(request, words.subject, to.locale), [words.lead, describe(request, to)]);

const accountMail = (to: Addressee, { [to.locale]: words }: Wording) =>
  mailTo(to, words.subject, [words.lead, to.publicUrl + APP_PATH]);

const ONE_NEARBY: Wording = {
  en: {
    subject: 'Class to cover',
    lead: 'A class near you needs cover. The first to take it is confirmed.',
  },
  fr: {
    subject: 'Remplacement à pourvoir',
    lead: 'Un cours près de chez vous est à remplacer. La première personne à le prendre est confirmée.',
  },
};

const severalNearby = (count: number): Wording => ({
  en: {
    subject: `${count} classes to cover near you`,
    lead: 'These classes near you need cover. The first to take one is confirmed.',
  },
  fr: {
    subject: `${count} remplacements près de chez vous`,
    lead: 'Ces cours près de chez vous sont à remplacer. La première personne à en prendre un est confirmée.',
  },
});

const STOP_ALERTS: Record<Locale, string> = {
  en: 'To stop e-mails about new classes, switch them off in Settings.',
  fr: 'Pour ne plus recevoir les nouveaux cours par e-mail, désactivez l’option dans les réglages.',
};

export function alertsMail(requests: RequestSummary[], to: Addressee): Mail {
  const only = requests.length === 1 ? requests[0] : undefined;
  const { subject, lead } = (only ? ONE_NEARBY : severalNearby(requests.length))[to.locale];
  const soonestFirst = [...requests].sort((a, b) => a.startsAt.localeCompare(b.startsAt));
  return mailTo(to, only ? subjectNaming(only, subject, to.locale) : subject, [
    lead,
    ...soonestFirst.map((request) => describe(request, to)),
    STOP_ALERTS[to.locale],
  ]);
}

const MAILS: ByKind<Addressee, Mail> = {
  new_nearby: ({ request }, to) => alertsMail([request], to),
  covered: ({ request }, to) =>
    requestMail(request, to, {
      en: {
        subject: 'Your class is covered',
        lead: 'An instructor has taken your class. Their contact details are in the app.',
      },
      fr: {
        subject: 'Remplacement trouvé',
        lead: 'Quelqu’un assure votre cours. Ses coordonnées sont dans l’application.',
      },
    }),
  cancelled: ({ request }, to) =>
    requestMail(request, to, {
      en: {
        subject: 'Cover cancelled',
        lead: 'The class that you were to cover is cancelled. You are no longer expected.',
      },
      fr: {
        subject: 'Remplacement annulé',
        lead: 'Le remplacement que vous deviez assurer est annulé. Inutile de vous déplacer.',
      },
    }),
  withdrawn: ({ request }, to) =>
    requestMail(request, to, {
      en: {
        subject: 'Your substitute has withdrawn',
        lead: 'Your substitute has withdrawn, so your class is open to other instructors again.',
      },
      fr: {
        subject: 'Désistement',
        lead: 'La personne qui devait vous remplacer s’est désistée. Votre cours est de nouveau proposé.',
      },
    }),
  still_open: ({ request }, to) =>
    requestMail(request, to, {
      en: {
        subject: 'Still not covered',
        lead: 'Your class starts soon, and nobody has taken it yet.',
      },
      fr: {
        subject: 'Toujours pas de remplaçant',
        lead: 'Votre cours commence bientôt et personne ne l’a encore pris.',
      },
    }),
  certification_reviewed({ certification }, to) {
    const discipline = DISCIPLINE_NAMES[to.locale][certification.discipline];
    if (certification.status === 'approved') {
      return accountMail(to, {
        en: {
          subject: `${discipline} certification approved`,
          lead: 'Your certification is approved. You can now cover classes in this discipline.',
        },
        fr: {
          subject: `Certification ${discipline} validée`,
          lead: 'Votre certification est validée. Vous pouvez assurer des remplacements dans cette discipline.',
        },
      });
    }
    const reason = certification.rejectReason ?? '';
    return accountMail(to, {
      en: {
        subject: `${discipline} certification rejected`,
        lead: `Your certification was rejected. You can send another document from Settings.\n\nReason: ${reason}`,
      },
      fr: {
        subject: `Certification ${discipline} refusée`,
        lead: `Votre certification a été refusée. Vous pouvez envoyer un autre document depuis les réglages.\n\nMotif\u00a0: ${reason}`,
      },
    });
  },
  certification_expiring({ certification }, to) {
    const discipline = DISCIPLINE_NAMES[to.locale][certification.discipline];
    const lastDay = dayText(certification.expiresOn, to.locale, 'withYear');
    return accountMail(to, {
      en: {
        subject: `${discipline} certification expires on ${lastDay}`,
        lead: `Your certification is valid until ${lastDay}. Send its renewal from Settings to cover classes after that day.`,
      },
      fr: {
        subject: `Votre certification ${discipline} expire le ${lastDay}`,
        lead: `Votre certification est valable jusqu’au ${lastDay}. Envoyez son renouvellement depuis les réglages pour assurer des remplacements après cette date.`,
      },
    });
  },
};

export const notificationMail = (notification: Notification, to: Addressee) =>
  applyByKind(MAILS, notification, to);
