import { hasStarted, LIMITS, phoneText } from '@releve/core';
import type { MailContent } from '../database/tables/mail';
import { layOut } from '../mail/letter';
import { requestLetter, requestPanel, type Wording } from '../notifications/mails';
import { partiesById } from '../requests/partiesRepository';
import type { Services } from '../services';
import { requestSummaryOf } from '../views/requestSummary';
import { coverToConfirm } from './repository';

const CONFIRMED: Wording = {
  en: {
    subject: 'Cover confirmed',
    lead: `You are covering this class. If your plans change, you can withdraw in the app until ${LIMITS.withdrawalHours} hours before it starts.`,
  },
  fr: {
    subject: 'Remplacement confirmé',
    lead: `Vous assurez ce cours. En cas d’empêchement, vous pouvez vous désister dans l’application jusqu’à ${LIMITS.withdrawalHours}\u00a0heures avant le début.`,
  },
};

const STANDING_IN_FOR = { en: 'You stand in for', fr: 'Vous remplacez' };

/** Tells a substitute where to go and whom to call. Null if the cover has gone since the claim. */
export async function confirmationMail(
  { database, now, publicUrl }: Services,
  claim: MailContent & { type: 'confirmation' },
) {
  const cover = await coverToConfirm(database.db, claim);
  if (!cover?.request.requesterId || hasStarted(cover.request, now())) return null;
  const [requester] = (await partiesById(database.db, [cover.request.requesterId])).values();
  if (!requester) return null;

  const { request, locale } = cover;
  const summary = requestSummaryOf(request);
  return layOut({
    ...requestLetter(summary, { locale, publicUrl: publicUrl() }, CONFIRMED),
    panels: [
      requestPanel(summary, locale, [request.venueName, request.venueAddress]),
      {
        title: `${STANDING_IN_FOR[locale]} ${requester.firstName}`,
        lines: [requester.phone && phoneText(requester.phone), requester.email],
      },
    ],
  });
}
