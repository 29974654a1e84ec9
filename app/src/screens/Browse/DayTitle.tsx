import { dayText, shiftDay } from '@releve/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/api/me';
import { SectionTitle } from '@/components/SectionTitle';
import { useLocale } from '@/stores/language';
import { capitalised } from '@/utils/requestText';
import { countText, type DayRow } from './rows';

export const DayTitle = memo(function DayTitle({ day, count, isPartial }: Omit<DayRow, 'type' | 'key'>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const named = { [today]: t('common.today'), [shiftDay(today, 1)]: t('common.tomorrow') };
  return (
    <SectionTitle
      title={named[day] ?? capitalised(dayText(day, locale, 'long'))}
      aside={t('browse.classes', { count, figure: countText(count, isPartial) })}
    />
  );
});
