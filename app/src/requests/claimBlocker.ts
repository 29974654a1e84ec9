import {
  cardBlockFor,
  dayText,
  DISCIPLINE_NAMES,
  findOverlap,
  type Card,
  type Commitment,
  type Day,
  type Discipline,
  type Locale,
  type Me,
  type RequestDetail,
  type VerificationStatus,
} from '@releve/core';
import { t } from 'i18next';
import { claimantOf } from '@/api/me';
import { requestLine } from '@/utils/requestText';

/** What keeps this instructor from someone else's open class, precisely enough to say how to lift it. */
export type ClaimBlocker =
  | {
      kind:
        | 'pending'
        | 'unverified'
        | 'rejected'
        | 'uncertified'
        | 'disciplinePending'
        | 'unavailable'
        | 'withdrewTwice';
    }
  | { kind: 'lapsed'; lastDay: Day }
  | { kind: 'overlap'; other: Commitment };

const unverifiedBlocker = (status: VerificationStatus): ClaimBlocker => ({
  kind: status === 'pending' || status === 'rejected' ? status : 'unverified',
});

function uncertifiedBlocker(card: Card, { certifications }: Me): ClaimBlocker {
  const held = certifications.filter(({ discipline }) => discipline === card.discipline);
  if (held.some(({ status }) => status === 'pending')) return { kind: 'disciplinePending' };
  const lastDay = held
    .filter(({ status }) => status === 'approved')
    .map(({ expiresOn }) => expiresOn)
    .sort()
    .at(-1);
  return lastDay ? { kind: 'lapsed', lastDay } : { kind: 'uncertified' };
}

export function claimBlockerFor(card: Card | RequestDetail, me: Me, now: Date): ClaimBlocker | null {
  // A detail can be a moment ahead of the account.
  if ('coverBlock' in card && card.coverBlock === 'withdrew_twice') return { kind: 'withdrewTwice' };
  // The account can be a moment ahead of the card, and a class just won does not overlap itself.
  const commitments = me.commitments.filter(({ id }) => id !== card.id);
  const claimant = { ...claimantOf(me), commitments };

  switch (cardBlockFor(card, claimant, now)) {
    case 'not_verified':
      return unverifiedBlocker(claimant.verificationStatus);
    case 'not_certified':
      return uncertifiedBlocker(card, me);
    case 'unavailable':
      return { kind: 'unavailable' };
    case 'overlap': {
      const other = findOverlap(card, commitments);
      return other ? { kind: 'overlap', other } : null;
    }
    default:
      return null;
  }
}

export const blockerText = (blocker: ClaimBlocker, discipline: Discipline, locale: Locale) =>
  t(`request.why.${blocker.kind}`, {
    discipline: DISCIPLINE_NAMES[locale][discipline],
    day: 'lastDay' in blocker && dayText(blocker.lastDay, locale, 'withYear'),
    line: 'other' in blocker && requestLine(blocker.other, locale),
  });
