import { dayIn, hoursText, LIMITS, payText, type TimetableEntry } from '@releve/core';
import { SystemZone } from 'luxon';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failureOf, refusalCodeOf } from '@/api/failure';
import { Banner } from '@/components/Banner';
import { EmptyView } from '@/components/EmptyView';
import { FailureBanner } from '@/components/FailureBanner';
import { FormExit } from '@/components/form/FormExit';
import { IconNote } from '@/components/IconNote';
import { MainButton } from '@/components/MainButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScheduleRow } from '@/components/ScheduleRow';
import { Screen, type ScreenProps } from '@/components/Screen';
import { plannedHoursText, plannedLine, type PlannedPost, type ReadyPost } from '@/posting/plannedPosts';
import { DayList } from '@/requests/DayList';
import { useNow } from '@/stores/clock';
import { useOnline } from '@/stores/connection';
import { useLocale } from '@/stores/language';
import { PayDialog } from './PayDialog';
import { PeriodPicker, type Period } from './PeriodPicker';
import { useBatchPosting } from './useBatchPosting';
import { useChecklist } from './useChecklist';

function PostingFailure({ error, sent }: { error: unknown; sent: ReadyPost[] }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const failure = failureOf(error);
  if (failure.kind !== 'refused') return <Banner tone="warning" message={t('away.unconfirmed')} />;
  if (failure.code === 'id_in_use') return <Banner tone="warning" message={t('away.postedEarlier')} />;
  if (failure.code === 'rate_limited')
    return <Banner tone="danger" title={t('away.nothingPosted')} message={t('away.dailyLimit')} />;

  // A field is named by its class's place in the batch: `requests.3.startsAt`.
  const [field, code] = Object.entries(failure.fields ?? {})[0] ?? [];
  const row = sent[Number(field?.split('.')[1])];
  if (!row || !code) return <FailureBanner error={error} />;
  const message = `${plannedLine(row, locale)}\n${t(`fields.${code}`)}`;
  return <Banner tone="danger" title={t('away.nothingPosted')} message={message} />;
}

interface Props extends Pick<ScreenProps, 'title' | 'actions'> {
  timetable: TimetableEntry[];
  /** Gets the requests just posted: none if there was nothing left to post. */
  onDone: (requestIds: string[]) => void;
}

export function Checklist({ timetable, onDone, ...frame }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const isOnline = useOnline();
  const today = dayIn(useNow(), timetable[0]?.timeZone ?? 'system');
  const [period, setPeriod] = useState<Period>({ kind: 'today', from: '', to: '' });
  const checklist = useChecklist(timetable, period, today);
  const { rows, ready, ticked, limit } = checklist;
  const [repriced, setRepriced] = useState<ReadyPost>();
  const posting = useBatchPosting();

  // Leaving any sooner would make `FormExit` ask about discarding the changed pays.
  const leave = useEffectEvent(onDone);
  useEffect(() => {
    if (posting.data) leave(posting.data);
  }, [posting.data]);

  const isAllPosted =
    ticked.length === 0 && rows.some(({ hindrance }) => hindrance === 'posted') && !posting.isPending;
  const phoneZone = SystemZone.instance.name;
  const elsewhere = rows.find(({ entry }) => entry.timeZone !== phoneZone)?.entry;

  const failure = posting.error && <PostingFailure error={posting.error} sent={posting.sent} />;

  function renderRow(row: PlannedPost) {
    const when = plannedHoursText(row, locale);
    if (!row.post) {
      const ink = row.hindrance === 'posted' ? 'success' : 'warning';
      const text = t(`away.hindrances.${row.hindrance}`);
      return (
        <ScheduleRow
          key={row.key}
          item={{ ...row.entry, ...row.posted }}
          when={when}
          ticked={false}
          note={{ text, ink }}
        />
      );
    }
    const isTicked = ticked.includes(row);
    return (
      <ScheduleRow
        key={row.key}
        item={row.post}
        when={when}
        ticked={isTicked}
        note={
          row.movedTo && { text: t('away.moved', { hours: hoursText(row.movedTo, locale) }), ink: 'warning' }
        }
        onPress={() => checklist.setTicked(row.key, !isTicked)}
        action={{
          icon: 'edit',
          label: t('away.changePay', {
            pay: payText(row.post.payCents, locale),
            line: plannedLine(row, locale),
          }),
          onPress: () => setRepriced(row),
        }}
      />
    );
  }

  return (
    <Screen
      {...frame}
      footer={
        isAllPosted ? (
          <>
            {refusalCodeOf(posting.error) === 'id_in_use' && failure}
            <MainButton label={t('away.seeRequests')} onPress={() => onDone([])} />
          </>
        ) : (
          <>
            {isOnline && failure}
            <OfflineBanner message={t(failure ? 'post.unconfirmedOffline' : 'away.offline')} />
            {ticked.length > limit && (
              <IconNote
                icon="warning"
                ink="danger"
                text={t('away.tooMany', { excess: ticked.length - limit })}
              />
            )}
            <MainButton
              label={ticked.length > 0 ? t('away.submit', { count: ticked.length }) : t('away.nothingTicked')}
              busy={posting.isPending}
              disabled={!isOnline || ticked.length === 0 || ticked.length > limit}
              onPress={() => posting.mutate(ticked)}
            />
          </>
        )
      }
    >
      <DayList
        items={rows}
        today={today}
        renderRow={renderRow}
        header={
          <>
            <PeriodPicker value={period} onChange={setPeriod} today={today} />
            {ready.length > limit && (
              <Banner
                tone="warning"
                message={t(checklist.isVerified ? 'away.limit' : 'away.unverifiedLimit', { limit })}
              />
            )}
            {rows.some(({ hindrance }) => hindrance === 'starts_too_late') && (
              <Banner tone="warning" message={t('away.tooFar', { days: LIMITS.maxLeadDays })} />
            )}
            {elsewhere && (
              <IconNote icon="clock" ink="muted" text={t('post.venueTime', { city: elsewhere.city })} />
            )}
          </>
        }
        empty={
          checklist.hasDays ? (
            <EmptyView icon="timetable" title={t('away.noClasses')} message={t('away.noClassesHint')} />
          ) : (
            <EmptyView icon="away" title={t('away.chooseDays')} message={t('away.chooseDaysHint')} />
          )
        }
      />
      {repriced && (
        <PayDialog
          line={plannedLine(repriced, locale)}
          payCents={repriced.post.payCents}
          onChange={(payCents) => checklist.setPay(repriced.key, payCents)}
          onClose={() => setRepriced(undefined)}
        />
      )}
      <FormExit
        submission={{ isDirty: checklist.hasChangedPay && !posting.data && !isAllPosted, isSaved: false }}
      />
    </Screen>
  );
}
