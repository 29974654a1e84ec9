import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/Pill';
import { useClock } from '@/stores/clock';
import type { Tone } from '@/theme';
import { shownStatusOf, type KnownRequest, type ShownStatus } from './shownStatus';

const TONES: Record<ShownStatus, Tone> = {
  open: 'accent',
  covered: 'success',
  myCover: 'success',
  cancelled: 'danger',
  expired: 'warning',
};

export function StatusPill({ request }: { request: KnownRequest }) {
  const { t } = useTranslation();
  const shownStatus = useClock(({ now }) => shownStatusOf(request, now));
  const tone = shownStatus === 'covered' && !request.mine ? 'neutral' : TONES[shownStatus];
  return <Pill tone={tone} label={t(`request.status.${shownStatus}`)} />;
}
