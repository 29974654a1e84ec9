import { shiftDay, type Day } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/api/me';
import { useLocale } from '@/stores/language';
import { dateLabel } from '@/utils/timeText';
import { capitalised } from '@/utils/requestText';

/** Names a day as a list's heading does: Today, Tomorrow, or its date. */
export function useDayName(todayAtVenue?: Day) {
  const { t } = useTranslation();
  const locale = useLocale();
  const todayAtBase = useToday();
  const today = todayAtVenue ?? todayAtBase;
  const named = { [today]: t('common.today'), [shiftDay(today, 1)]: t('common.tomorrow') };
  return (day: Day) => named[day] ?? capitalised(dateLabel(`${day}T12:00:00Z`, 'UTC', locale, 'long'));
}
