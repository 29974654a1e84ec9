import {
  APP_PATH,
  applyByKind,
  clockText,
  dateText,
  dayText,
  DISCIPLINE_NAMES,
  disciplinesText,
  LIMITS,
  reviewedDisciplines,
  type ByKind,
  type Notification,
  type RequestSummary,
} from '@releve/core';
import { layOut } from '../mail/letter';
import { requestLetter, type Addressee, type Wording } from '../mail/requestLetter';
import type { Message } from '../mailers/mailer';

const OPEN_APP = { en: 'Open Relève', fr: 'Ouvrir Relève' };

const requestMail = (request: RequestSummary, to: Addressee, wording: Wording) =>
  layOut(requestLetter(request, to, wording));

const accountMail = ({ locale, publicUrl }: Addressee, { [locale]: words }: Wording) =>
  layOut({
    ...words,
    locale,
    heading: words.subject,
    panels: [],
    button: { label: OPEN_APP[locale], url: publicUrl + APP_PATH },
  });

const giving = (reason: string, { en, fr }: Wording): Wording => ({
  en: { ...en, lead: `${en.lead}\n\nReason: ${reason}` },
  fr: { ...fr, lead: `${fr.lead}\n\nMotif\u00a0: ${reason}` },
});

const MAILS: ByKind<Addressee, Message | null> = {
  // A person's alerts share one mail: see `alertsWriter`.
  new_nearby: () => null,
  cover_reminder: ({ request }, to) =>
    requestMail(request, to, {
      en: {
        subject: 'Reminder of your cover',
        lead: `You are covering this class soon. If you cannot make it, withdraw in the app at least ${LIMITS.withdrawalHours} hours before it starts.`,
      },
      fr: {
        subject: 'Rappel de votre remplacement',
        lead: `Vous assurez bientôt ce cours. En cas d’empêchement, désistez-vous dans l’application au moins ${LIMITS.withdrawalHours}\u00a0heures avant le début.`,
      },
    }),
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
  changed({ request, reopened, former }, to) {
    if (reopened) {
      const day = dateText(former.startsAt, former.timeZone, to.locale, 'long');
      const time = clockText(former.startsAt, former.timeZone, to.locale);
      return requestMail(request, to, {
        en: {
          subject: 'Class changed: you no longer cover it',
          lead: `The class that you were to cover on ${day} at ${time} has changed, so you are no longer expected. If these new terms suit you, take it again.`,
        },
        fr: {
          subject: 'Cours modifié\u00a0: vous ne l’assurez plus',
          lead: `Le cours que vous deviez assurer le ${day} à ${time} a changé\u00a0: vous n’avez plus à l’assurer. Si ces nouvelles conditions vous conviennent, reprenez-le.`,
        },
      });
    }
    const isRaised = request.payCents > former.payCents;
    return requestMail(request, to, {
      en: {
        subject: isRaised ? 'Your cover pays more' : 'Your cover has new details',
        lead: 'You still cover this class, at the same time and place. Its latest details are in the app.',
      },
      fr: {
        subject: isRaised ? 'Tarif augmenté' : 'Consignes mises à jour',
        lead: 'Vous assurez toujours ce cours, au même endroit et à la même heure. Les détails à jour sont dans l’application.',
      },
    });
  },
  release_asked: ({ request }, to) =>
    requestMail(request, to, {
      en: {
        subject: 'Your substitute asks to be released',
        lead: 'Your substitute can no longer teach this class. If you agree, reopen it in the app to offer it to other instructors.',
      },
      fr: {
        subject: 'Demande de désistement',
        lead: 'La personne qui vous remplace a un empêchement. Si vous acceptez son désistement, rouvrez le cours dans l’application pour le proposer aux autres coachs.',
      },
    }),
  released: ({ request }, to) =>
    requestMail(request, to, {
      en: {
        subject: 'You are released',
        lead: 'The instructor has agreed to release you from this class. You are no longer expected.',
      },
      fr: {
        subject: 'Désistement accepté',
        lead: 'Votre désistement est accepté. Vous n’avez plus à assurer ce cours.',
      },
    }),
  unassigned: ({ request }, to) =>
    requestMail(request, to, {
      en: {
        subject: 'Cover taken back',
        lead: 'After a decision by our staff, you no longer cover this class. You are no longer expected.',
      },
      fr: {
        subject: 'Remplacement retiré',
        lead: 'À la suite d’une décision de notre équipe, vous n’assurez plus ce cours. Inutile de vous déplacer.',
      },
    }),
  removed: ({ request, reason }, to) =>
    requestMail(
      request,
      to,
      giving(reason, {
        en: { subject: 'Your class was removed', lead: 'Our staff have removed this class.' },
        fr: { subject: 'Votre cours a été retiré', lead: 'Notre équipe a retiré ce cours.' },
      }),
    ),
  suspended: ({ reason }, to) =>
    accountMail(
      to,
      giving(reason, {
        en: {
          subject: 'Your account is suspended',
          lead: 'Our staff have suspended your account. Your classes to come are cancelled and your covers handed back. You can still sign in to download your data or delete your account.',
        },
        fr: {
          subject: 'Votre compte est suspendu',
          lead: 'Notre équipe a suspendu votre compte. Vos demandes à venir sont annulées et vos remplacements retirés. Vous pouvez encore vous connecter pour télécharger vos données ou supprimer votre compte.',
        },
      }),
    ),
  restored: ({ reason }, to) =>
    accountMail(
      to,
      giving(reason, {
        en: { subject: 'Your account is restored', lead: 'You can post and cover classes again.' },
        fr: {
          subject: 'Votre compte est rétabli',
          lead: 'Vous pouvez de nouveau publier des cours et faire des remplacements.',
        },
      }),
    ),
  certification_revoked({ certification }, to) {
    const discipline = DISCIPLINE_NAMES[to.locale][certification.discipline];
    return accountMail(
      to,
      giving(certification.rejectReason ?? '', {
        en: {
          subject: `${discipline} certification revoked`,
          lead: 'Our staff have revoked your certification. You can send another document from Settings.',
        },
        fr: {
          subject: `Certification ${discipline} révoquée`,
          lead: 'Notre équipe a révoqué votre certification. Vous pouvez envoyer un autre document depuis les réglages.',
        },
      }),
    );
  },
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
  certification_reviewed(notification, to) {
    const disciplines = reviewedDisciplines(notification);
    const approved = disciplinesText(disciplines.approved, to.locale);
    const rejected = disciplinesText(disciplines.rejected, to.locale);
    const reason = notification.certification.rejectReason ?? '';
    if (!rejected) {
      return accountMail(to, {
        en: {
          subject: `${approved} certification approved`,
          lead: `Your certification is approved. You can now cover classes in: ${approved}.`,
        },
        fr: {
          subject: `Certification ${approved} validée`,
          lead: `Votre certification est validée. Vous pouvez assurer des remplacements en\u00a0: ${approved}.`,
        },
      });
    }
    if (approved) {
      return accountMail(
        to,
        giving(reason, {
          en: {
            subject: 'Certification partly approved',
            lead: `You can now cover classes in: ${approved}.\n\nRejected: ${rejected}. You can send another document from Settings.`,
          },
          fr: {
            subject: 'Certification validée en partie',
            lead: `Vous pouvez assurer des remplacements en\u00a0: ${approved}.\n\nRefusée pour\u00a0: ${rejected}. Vous pouvez envoyer un autre document depuis les réglages.`,
          },
        }),
      );
    }
    return accountMail(
      to,
      giving(reason, {
        en: {
          subject: `${rejected} certification rejected`,
          lead: 'Your certification was rejected. You can send another document from Settings.',
        },
        fr: {
          subject: `Certification ${rejected} refusée`,
          lead: 'Votre certification a été refusée. Vous pouvez envoyer un autre document depuis les réglages.',
        },
      }),
    );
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
