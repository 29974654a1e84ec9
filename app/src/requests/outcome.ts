import { endOf } from '@releve/core';
import { t } from 'i18next';
import type { IconName } from '@/components/icons';
import type { Tone } from '@/theme';
import { isDetailed, isReleaseAsked, otherPartyName, shownStatusOf, type KnownRequest } from './shownStatus';

export interface Outcome {
  tone: Tone;
  icon: IconName;
  title: string;
  hint?: string;
}

/** What has become of a request, in words for the signed-in instructor. */
export function outcomeOf(
  request: KnownRequest,
  now: Date,
  shownStatus = shownStatusOf(request, now),
): Outcome {
  const detail = isDetailed(request) ? request : null;
  if (detail?.handedBack && shownStatus !== 'cancelled') {
    return {
      tone: 'neutral',
      icon: 'person',
      title: t('request.outcome.handedBack'),
      hint: shownStatus === 'covered' ? t('request.outcome.handedBackHint') : undefined,
    };
  }
  if (detail && isReleaseAsked(detail, now)) {
    const side = request.mine ? 'requester' : 'substitute';
    const name = otherPartyName(detail);
    return {
      tone: 'warning',
      icon: 'warning',
      title: t(`request.outcome.releaseAsked.${side}`, { name }),
      hint: t(`request.outcome.releaseAsked.${side}Hint`, { name }),
    };
  }
  switch (shownStatus) {
    case 'open':
      return {
        tone: 'accent',
        icon: 'clock',
        title: t('request.outcome.waiting'),
        hint: request.mine ? t('request.outcome.waitingHint') : undefined,
      };
    case 'myCover':
      return endOf(request) <= now
        ? { tone: 'success', icon: 'confirmed', title: t('request.outcome.taught') }
        : {
            tone: 'success',
            icon: 'confirmed',
            title: t('request.outcome.confirmed'),
            hint: t('request.outcome.confirmedHint', { name: detail?.requester?.firstName }),
          };
    case 'covered':
      return request.mine
        ? { tone: 'success', icon: 'confirmed', title: t('request.outcome.found') }
        : {
            tone: 'neutral',
            icon: 'person',
            title: t('request.outcome.taken'),
            hint: t('request.outcome.takenHint'),
          };
    case 'cancelled':
      return {
        tone: 'danger',
        icon: 'cancelled',
        title: t('request.outcome.cancelled'),
        hint: detail?.myCover ? t('request.outcome.cancelledCoverHint') : undefined,
      };
    case 'expired':
      return {
        tone: 'warning',
        icon: 'clock',
        title: t(request.mine ? 'request.outcome.notCovered' : 'request.outcome.started'),
      };
  }
}
