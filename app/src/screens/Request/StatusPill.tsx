import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { useClock } from '../../stores/clock';
import type { Tone } from '../../theme';
import { standingOf, type KnownClass, type Standing } from './standing';

const TONES: Record<Standing, Tone> = {
  open: 'accent',
  covered: 'success',
  myCover: 'success',
  cancelled: 'danger',
  expired: 'warning',
};

export function StatusPill({ request }: { request: KnownClass }) {
  const { t } = useTranslation();
  const standing = useClock(({ now }) => standingOf(request, now));
  const tone = standing === 'covered' && !request.mine ? 'neutral' : TONES[standing];
  return <Pill tone={tone} label={t(`request.status.${standing}`)} />;
}
