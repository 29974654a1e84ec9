import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayName } from '@/requests/useDayName';
import { SectionTitle } from '@/components/SectionTitle';
import { countText, type DayRow } from './rows';

export const DayTitle = memo(function DayTitle({ day, count, isPartial }: Omit<DayRow, 'type' | 'key'>) {
  const { t } = useTranslation();
  const dayName = useDayName();
  return (
    <SectionTitle
      title={dayName(day)}
      aside={count > 0 ? t('browse.classes', { count, figure: countText(count, isPartial) }) : undefined}
    />
  );
});
