import { canWithdraw, hasStarted, LIMITS, phoneText } from '@releve/core';
import type { MailContent } from '../database/tables/mail';
import { layOut } from '../mail/letter';
import { requestLetter, requestPanel, type Wording } from '../mail/requestLetter';
import { partiesById } from '../requests/partiesRepository';
import type { Services } from '../services';
import { requestSummaryOf } from '../views/requestSummary';
import { coverToConfirm } from './repository';

const wordingFor = (mayWithdraw: boolean): Wording => ({
  en: {
    subject: 'Cover confirmed',
    lead: mayWithdraw
      ? `You are covering this class. If your plans change, you can withdraw in the app until ${LIMITS.withdrawalHours} hours before it starts.`
      : 'You are covering this class, which starts soon. If you cannot make it, ask in the app to be released.',
  },
  fr: {
    subject: 'Remplacement confirmé',
    lead: mayWithdraw
      ? `Vous assurez ce cours. En cas d’empêchement, vous pouvez vous désister dans l’application jusqu’à ${LIMITS.withdrawalHours}\u00a0heures avant le début.`
      : 'Vous assurez ce cours, qui commence bientôt. En cas d’empêchement, demandez à vous désister dans l’application.',
  },
});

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
    ...requestLetter(summary, { locale, publicUrl: publicUrl() }, wordingFor(canWithdraw(request, now()))),
    panels: [
      requestPanel(summary, locale, [request.venueName, request.venueAddress]),
      {
        title: `${STANDING_IN_FOR[locale]} ${requester.firstName}`,
        lines: [requester.phone && phoneText(requester.phone), requester.email],
      },
    ],
  });
}
