import { canWithdraw, dayIn, hasStarted, startsWithinSlots, type Card } from '@releve/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { blockerText, claimBlockerFor } from '@/requests/claimBlocker';
import { useUsualClassText } from '@/requests/useUsualClassText';
import { useNow } from '@/stores/clock';
import { useLocale } from '@/stores/language';

/** Each class to come, with what its own screen would say above the cover button. */
export function useOffers(cards: Card[] | undefined) {
  const { t } = useTranslation();
  const me = useMe();
  const now = useNow();
  const locale = useLocale();
  const usualClassText = useUsualClassText();

  return useMemo(() => {
    function refusalOf(card: Card) {
      if (card.mine) return t('errors.own_request');
      const blocker = claimBlockerFor(card, me, now);
      return blocker && blockerText(blocker, card.discipline, locale);
    }
    const warningsOf = (card: Card) =>
      [
        usualClassText(card),
        !canWithdraw(card, now) && t('request.claim.noWithdrawal'),
        !startsWithinSlots(card, me.slots) && t('request.claim.outsideSlots'),
      ].filter(Boolean);

    return (cards ?? [])
      .filter((card) => !hasStarted(card, now))
      .map((card) => {
        const refusal = refusalOf(card);
        const text = refusal ?? warningsOf(card).join('\n');
        const note = text ? ({ text, ink: refusal ? 'muted' : 'warning' } as const) : undefined;
        return { card, day: dayIn(card.startsAt, card.timeZone), canCover: !refusal, note };
      });
  }, [cards, me, now, locale, usualClassText, t]);
}
