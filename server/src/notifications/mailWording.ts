import type { Locale } from '@releve/core';

interface Wording {
  subject: string;
  lead: string;
}

const en = {
  requestKinds: {
    new_nearby: {
      subject: 'Class to cover',
      lead: 'A class near you needs cover. The first to take it is confirmed.',
    },
    covered: {
      subject: 'Your class is covered',
      lead: 'An instructor has taken your class. Their contact details are in the app.',
    },
    cancelled: {
      subject: 'Cover cancelled',
      lead: 'The class that you were to cover is cancelled. You are no longer expected.',
    },
    withdrawn: {
      subject: 'Your substitute has withdrawn',
      lead: 'Your substitute has withdrawn, so your class is open to other instructors again.',
    },
    still_open: {
      subject: 'Still not covered',
      lead: 'Your class starts soon, and nobody has taken it yet.',
    },
  },
  severalNearby: (count: number): Wording => ({
    subject: `${count} classes to cover near you`,
    lead: 'These classes near you need cover. The first to take one is confirmed.',
  }),
  stopAlerts: 'To stop e-mails about new classes, switch them off in Settings.',
  approved: (discipline: string): Wording => ({
    subject: `${discipline} certification approved`,
    lead: 'Your certification is approved. You can now cover classes in this discipline.',
  }),
  rejected: (discipline: string, reason: string): Wording => ({
    subject: `${discipline} certification rejected`,
    lead: `Your certification was rejected. You can send another document from Settings.\n\nReason: ${reason}`,
  }),
  expiring: (discipline: string, lastDay: string): Wording => ({
    subject: `${discipline} certification expires on ${lastDay}`,
    lead: `Your certification is valid until ${lastDay}. Send its renewal from Settings to cover classes after that day.`,
  }),
};

const fr: typeof en = {
  requestKinds: {
    new_nearby: {
      subject: 'Remplacement à pourvoir',
      lead: 'Un cours près de chez vous est à remplacer. La première personne à le prendre est confirmée.',
    },
    covered: {
      subject: 'Remplacement trouvé',
      lead: 'Quelqu’un assure votre cours. Ses coordonnées sont dans l’application.',
    },
    cancelled: {
      subject: 'Remplacement annulé',
      lead: 'Le remplacement que vous deviez assurer est annulé. Inutile de vous déplacer.',
    },
    withdrawn: {
      subject: 'Désistement',
      lead: 'La personne qui devait vous remplacer s’est désistée. Votre cours est de nouveau proposé.',
    },
    still_open: {
      subject: 'Toujours pas de remplaçant',
      lead: 'Votre cours commence bientôt et personne ne l’a encore pris.',
    },
  },
  severalNearby: (count) => ({
    subject: `${count} remplacements près de chez vous`,
    lead: 'Ces cours près de chez vous sont à remplacer. La première personne à en prendre un est confirmée.',
  }),
  stopAlerts: 'Pour ne plus recevoir les nouveaux cours par e-mail, désactivez l’option dans les réglages.',
  approved: (discipline) => ({
    subject: `Certification ${discipline} validée`,
    lead: 'Votre certification est validée. Vous pouvez assurer des remplacements dans cette discipline.',
  }),
  rejected: (discipline, reason) => ({
    subject: `Certification ${discipline} refusée`,
    lead: `Votre certification a été refusée. Vous pouvez envoyer un autre document depuis les réglages.\n\nMotif\u00a0: ${reason}`,
  }),
  expiring: (discipline, lastDay) => ({
    subject: `Votre certification ${discipline} expire le ${lastDay}`,
    lead: `Votre certification est valable jusqu’au ${lastDay}. Envoyez son renouvellement depuis les réglages pour assurer des remplacements après cette date.`,
  }),
};

export const MAIL_WORDING: Record<Locale, typeof en> = { en, fr };
