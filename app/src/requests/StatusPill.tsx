import { endOf } from '@releve/core';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/icons';
import { Pill } from '@/components/Pill';
import { useClock } from '@/stores/clock';
import type { Tone } from '@/theme';
import { isReleaseAsked, shownStatusOf, type KnownRequest } from './shownStatus';

function pillOf(request: KnownRequest, now: Date) {
  if (isReleaseAsked(request, now)) return 'releaseAsked';
  const shownStatus = shownStatusOf(request, now);
  return shownStatus === 'myCover' && endOf(request) <= now ? 'taught' : shownStatus;
}

const LOOKS: Record<ReturnType<typeof pillOf>, { tone: Tone; icon?: IconName }> = {
  open: { tone: 'accent', icon: 'clock' },
  covered: { tone: 'success' },
  myCover: { tone: 'success' },
  taught: { tone: 'neutral', icon: 'check' },
  releaseAsked: { tone: 'warning', icon: 'warning' },
  cancelled: { tone: 'danger' },
  expired: { tone: 'warning', icon: 'blocked' },
};
const TAKEN = { tone: 'neutral', icon: 'person' } as const;

export function StatusPill({ request }: { request: KnownRequest }) {
  const { t } = useTranslation();
  const pill = useClock(({ now }) => pillOf(request, now));
  return (
    <Pill
      {...(pill === 'covered' && !request.mine ? TAKEN : LOOKS[pill])}
      label={t(`request.status.${pill}`)}
    />
  );
}
