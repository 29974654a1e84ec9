import { endOf } from '@releve/core';
import { t } from 'i18next';
import type { IconName } from '../../components/icons';
import type { Tone } from '../../theme';
import { isDetailed, type KnownClass, type Standing } from './standing';

export interface Outcome {
  tone: Tone;
  icon: IconName;
  title: string;
  hint?: string;
}

/** How things stand, in words, for a class that the viewer cannot claim. */
export function outcomeOf(lesson: KnownClass, standing: Standing, now: Date): Outcome {
  const detail = isDetailed(lesson) ? lesson : null;
  switch (standing) {
    case 'open':
      return {
        tone: 'accent',
        icon: 'clock',
        title: t('request.outcome.waiting'),
        hint: t('request.outcome.waitingHint'),
      };
    case 'myCover':
      return endOf(lesson) <= now
        ? { tone: 'success', icon: 'confirmed', title: t('request.outcome.taught') }
        : {
            tone: 'success',
            icon: 'confirmed',
            title: t('request.outcome.confirmed'),
            hint: t('request.outcome.confirmedHint', { name: detail?.requester?.firstName }),
          };
    case 'covered':
      return lesson.mine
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
        title: t(lesson.mine ? 'request.outcome.notCovered' : 'request.outcome.started'),
      };
  }
}
