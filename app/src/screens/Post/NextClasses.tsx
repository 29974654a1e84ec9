import { dayText, distinctEntries, shiftDay, type TimetableEntry } from '@releve/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useToday } from '@/api/me';
import { suggestedEntriesQuery, timetableQuery } from '@/api/timetable';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Rows';
import { ScheduleRow } from '@/components/ScheduleRow';
import { SectionTitle } from '@/components/SectionTitle';
import { isReady, planPosts, type ReadyPost } from '@/posting/plannedPosts';
import { useNow } from '@/stores/clock';
import { useLocale } from '@/stores/language';
import { capitalised } from '@/utils/requestText';
import { minuteText } from '@/utils/timeText';

const ENOUGH_ENTRIES = 3;
const DAYS_AHEAD = 14;
const FIRST_ROWS = 3;
const MORE_ROWS = 7;

/** The timetable, filled out with past posts while it holds only a few classes. A newcomer has none. */
export function useUsualClasses() {
  const { data: timetable } = useQuery(timetableQuery);
  const isSparse = timetable !== undefined && timetable.length < ENOUGH_ENTRIES;
  const { data: suggested } = useQuery({ ...suggestedEntriesQuery, enabled: isSparse });
  return useMemo(
    () => distinctEntries([...(timetable ?? []), ...(isSparse && suggested ? suggested : [])]),
    [timetable, isSparse, suggested],
  );
}

function useNextPosts(entries: TimetableEntry[]) {
  const { commitments } = useMe();
  const now = useNow();
  const today = useToday();
  return useMemo(() => {
    const days = { from: today, to: shiftDay(today, DAYS_AHEAD) };
    return planPosts(entries, days, commitments, now).filter(isReady);
  }, [entries, today, commitments, now]);
}

interface Props {
  entries: TimetableEntry[];
  onPick: (planned: ReadyPost) => void;
}

export function NextClasses({ entries, onPick }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const next = useNextPosts(entries);
  const [rowCount, setRowCount] = useState(FIRST_ROWS);
  if (next.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('post.next')} />
      <RowGroup>
        {next.slice(0, rowCount).map((planned) => (
          <ScheduleRow
            key={planned.key}
            item={planned.entry}
            when={`${capitalised(dayText(planned.day, locale, 'short'))} · ${minuteText(planned.entry.startMin)}`}
            onPress={() => onPick(planned)}
          />
        ))}
        {next.length > rowCount && (
          <Button kind="text" label={t('post.later')} onPress={() => setRowCount(rowCount + MORE_ROWS)} />
        )}
      </RowGroup>
    </>
  );
}
