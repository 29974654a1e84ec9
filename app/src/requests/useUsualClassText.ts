import { DISCIPLINE_NAMES, entryDuring, type TimeSpan } from '@releve/core';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { timetableQuery } from '@/api/timetable';
import { useLocale } from '@/stores/language';
import { minuteText } from '@/utils/timeText';

/** Gives the warning for a class that falls during one of the timetable's. It never stops a claim. */
export function useUsualClassText() {
  const { t } = useTranslation();
  const locale = useLocale();
  const { data: timetable } = useQuery(timetableQuery);
  return useCallback(
    (request: TimeSpan) => {
      const entry = entryDuring(request, timetable ?? []);
      if (!entry) return undefined;
      const line = [DISCIPLINE_NAMES[locale][entry.discipline], entry.venueName, minuteText(entry.startMin)];
      return t('timetable.usuallyTeaching', { line: line.join(' · ') });
    },
    [timetable, locale, t],
  );
}
