import { APP_PATH, batchPagePath, distanceText, requestPagePath, type Locale } from '@releve/core';
import { matchesAmong } from '../alerts/audienceRepository';
import type { MailContent } from '../database/tables/mail';
import { townNameOf } from '../geo/townName';
import { layOut, type Panel } from '../mail/letter';
import { requestLetter, requestPanel, type Wording } from '../mail/requestLetter';
import type { Services } from '../services';
import { requestSummaryOf } from '../views/requestSummary';
import { offersToMail, type OfferToMail } from './repository';
import { unsubscribePath } from './unsubscribe';

const MOST_LISTED = 10;

type Offer = OfferToMail & { distanceM: number };

const ONE: Wording = {
  en: {
    subject: 'Class to cover',
    lead: 'A class near you needs cover. The first to take it is confirmed.',
  },
  fr: {
    subject: 'Remplacement à pourvoir',
    lead: 'Un cours près de chez vous est à remplacer. La première personne à le prendre est confirmée.',
  },
};

const several = (count: number) => ({
  en: {
    subject: `${count} classes to cover near you`,
    lead: 'These classes near you need cover. The first to take one is confirmed.',
    label: `See the ${count} classes`,
  },
  fr: {
    subject: `${count} remplacements près de chez vous`,
    lead: 'Ces cours près de chez vous sont à remplacer. La première personne à en prendre un est confirmée.',
    label: `Voir les ${count} cours`,
  },
});

/** Anyone can sign up and post, so what an unverified requester typed is never mailed to strangers. */
function panelOf({ request, requesterStatus, distanceM }: Offer, locale: Locale): Panel {
  const away = (request.precision === 'town' ? '≈\u00a0' : '') + distanceText(distanceM, locale);
  const isTrusted = requesterStatus === 'verified';
  const place = isTrusted ? `${request.venueName}, ${request.city}` : townNameOf(request);
  const lines = [place ? `${place} · ${away}` : away, isTrusted ? request.title : null];
  return requestPanel(requestSummaryOf(request), locale, lines);
}

function letterOf(offers: [Offer, ...Offer[]], publicUrl: string) {
  const [first] = offers;
  const { locale } = first.reader;
  if (offers.length === 1) {
    const letter = requestLetter(requestSummaryOf(first.request), { locale, publicUrl }, ONE);
    return { ...letter, panels: [panelOf(first, locale)] };
  }
  const { subject, lead, label } = several(offers.length)[locale];
  const { batchId } = first.request;
  const isBatch = batchId !== null && offers.every(({ request }) => request.batchId === batchId);
  return {
    locale,
    subject,
    heading: subject,
    lead,
    panels: offers
      .slice(0, MOST_LISTED)
      .map((offer) => ({ ...panelOf(offer, locale), url: publicUrl + requestPagePath(offer.request.id) })),
    button: { label, url: publicUrl + (isBatch ? batchPagePath(batchId) : APP_PATH) },
  };
}

/**
 * Checks several people's alerts in two queries. Returns what writes one person's mail: it leaves out the classes
 * that would no longer alert them, and is null if none is left.
 */
export async function alertsWriter({ database, now, publicUrl }: Services, ids: string[]) {
  const open = await offersToMail(database.db, ids, now());
  const requests = [...new Map(open.map(({ request }) => [request.id, request])).values()];
  const readerIds = open.map(({ reader }) => reader.id);
  const matches = open.length > 0 ? await matchesAmong(database.db, readerIds, requests, now()) : [];

  return (content: MailContent & { type: 'alerts' }) => {
    const own = open.filter(
      ({ alert }) => content.ids.includes(alert.id) && alert.position <= content.lastPosition,
    );
    const [first, ...others] = matches.flatMap(({ profileId, requestId, distanceM }) => {
      const offer = own.find(({ reader, request }) => reader.id === profileId && request.id === requestId);
      return offer ? { ...offer, distanceM } : [];
    });
    if (!first) return null;
    const unsubscribeUrl = publicUrl() + unsubscribePath(first.reader.unsubscribeToken);
    return layOut({ ...letterOf([first, ...others], publicUrl()), unsubscribeUrl });
  };
}
