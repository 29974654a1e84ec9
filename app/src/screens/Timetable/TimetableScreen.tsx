import { LIMITS, MINUTES_PER_DAY, type TimetableEntry } from '@releve/core';
import { useQuery } from '@tanstack/react-query';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { timetableQuery } from '@/api/timetable';
import { EmptyView } from '@/components/EmptyView';
import { LoadingOrFailure } from '@/components/Failure';
import { IconNote } from '@/components/IconNote';
import { MainButton } from '@/components/MainButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { RowGroup } from '@/components/Rows';
import { ScheduleRow } from '@/components/ScheduleRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionTitle } from '@/components/SectionTitle';
import type { StackProps } from '@/navigation/routes';
import { minuteText } from '@/utils/timeText';
import { nameKeyOf, WEEK } from '@/utils/weekdays';

const hoursOf = ({ startMin, durationMin }: TimetableEntry) =>
  `${minuteText(startMin)}–${minuteText((startMin + durationMin) % MINUTES_PER_DAY)}`;

function Week({ entries, onOpen }: { entries: TimetableEntry[]; onOpen: (id: string) => void }) {
  const { t } = useTranslation();
  return WEEK.map((weekday) => {
    const ofDay = entries
      .filter((entry) => entry.weekday === weekday)
      .sort((a, b) => a.startMin - b.startMin);
    if (ofDay.length === 0) return null;
    return (
      <Fragment key={weekday}>
        <SectionTitle title={t(nameKeyOf(weekday))} aside={t('timetable.classes', { count: ofDay.length })} />
        <RowGroup>
          {ofDay.map((entry) => (
            <ScheduleRow key={entry.id} item={entry} when={hoursOf(entry)} onPress={() => onOpen(entry.id)} />
          ))}
        </RowGroup>
      </Fragment>
    );
  });
}

export function TimetableScreen({ navigation }: StackProps<'Timetable'>) {
  const { t } = useTranslation();
  const query = useQuery({ ...timetableQuery, staleTime: 0 });
  const entries = query.data;
  const isFull = entries !== undefined && entries.length >= LIMITS.timetableEntries;

  function content() {
    if (!entries) return <LoadingOrFailure query={query} />;
    if (entries.length === 0)
      return <EmptyView icon="timetable" title={t('timetable.empty')} message={t('timetable.purpose')} />;
    return (
      <>
        <OfflineBanner />
        <IconNote icon="password" ink="muted" text={t('timetable.private')} />
        <Week entries={entries} onOpen={(id) => navigation.navigate('TimetableEntry', { id })} />
      </>
    );
  }

  return (
    <ScrollScreen
      title={t('timetable.title')}
      footer={
        entries && (
          <>
            {isFull && <IconNote icon="info" ink="muted" text={t('errors.timetable_full')} />}
            <MainButton
              label={t('timetable.add')}
              disabled={isFull}
              onPress={() => navigation.navigate('TimetableEntry')}
            />
          </>
        )
      }
    >
      {content()}
    </ScrollScreen>
  );
}
