import { distinctEntries, LIMITS, type Day, type TimetableEntry } from '@releve/core';
import { useMemo, useState } from 'react';
import { useMe } from '@/api/me';
import { isReady, planPosts, type PlannedPost } from '@/posting/plannedPosts';
import { useNow } from '@/stores/clock';
import { daysOf, type Period } from './PeriodPicker';

/** The period's classes. Those that can be posted start ticked, as far as one batch may go. */
export function useChecklist(timetable: TimetableEntry[], period: Period, today: Day) {
  const { commitments, profile } = useMe();
  const now = useNow();
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [pays, setPays] = useState<Record<string, number>>({});

  const planned = useMemo(() => {
    const days = daysOf(period, today);
    return days && planPosts(distinctEntries(timetable), days, commitments, now);
  }, [timetable, period, today, commitments, now]);
  const rows = (planned ?? []).map((row): PlannedPost =>
    row.post ? { ...row, post: { ...row.post, payCents: pays[row.key] ?? row.post.payCents } } : row,
  );

  const isVerified = profile?.verificationStatus === 'verified';
  const limit = isVerified ? LIMITS.batchSize : LIMITS.postsPerDay.unverified;
  const ready = rows.filter(isReady);
  return {
    hasDays: planned !== null,
    rows,
    ready,
    ticked: ready.filter(({ key, movedTo }, index) => ticks[key] ?? (index < limit && !movedTo)),
    limit,
    isVerified,
    hasChangedPay: Object.keys(pays).length > 0,
    setTicked: (key: string, isTicked: boolean) => setTicks((held) => ({ ...held, [key]: isTicked })),
    setPay: (key: string, payCents: number) => setPays((held) => ({ ...held, [key]: payCents })),
  };
}
