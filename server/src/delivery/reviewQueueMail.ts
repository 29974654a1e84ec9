import { REVIEW_PAGE_PATH } from '@releve/core';
import { findAccount } from '../accounts/accountRepository';
import { isReviewer } from '../accounts/authenticate';
import { queueLength } from '../certifications/queue';
import { layOut } from '../mail/letter';
import type { Services } from '../services';

const WORDING = {
  en: (count: number) => ({
    subject: count === 1 ? '1 document awaits review' : `${count} documents await review`,
    lead: 'Instructors cannot cover classes in a discipline until their document is approved.',
    label: 'Open the review queue',
  }),
  fr: (count: number) => ({
    subject: count === 1 ? '1 justificatif à vérifier' : `${count} justificatifs à vérifier`,
    lead: 'Un coach ne peut faire de remplacement dans une discipline qu’une fois son justificatif validé.',
    label: 'Voir les justificatifs',
  }),
};

/** Null once the queue is empty, or its addressee is no longer a reviewer. It names no applicant. */
export async function reviewQueueMail(services: Services, to: string) {
  const count = (await isReviewer(services, to)) ? await queueLength(services, to) : 0;
  if (count === 0) return null;
  // A language is part of a profile, which a reviewer may lack.
  const locale = (await findAccount(services.database.db, to))?.locale ?? 'fr';
  const { subject, lead, label } = WORDING[locale](count);
  const button = { label, url: services.publicUrl() + REVIEW_PAGE_PATH };
  return layOut({ locale, subject, heading: subject, lead, panels: [], button });
}
