import {
  dayIn,
  hoursText,
  isSameClass,
  occurrencesBetween,
  startFault,
  type Commitment,
  type Day,
  type Locale,
  type Occurrence,
  type TimetableEntry,
} from '@releve/core';
import { requestLine } from '@/utils/requestText';
import { minuteText } from '@/utils/timeText';
import { findDuplicate, type CheckedPost } from './postForm';

type Hindrance = 'posted' | 'time_does_not_exist' | 'starts_too_soon' | 'starts_too_late';

/** A weekly class on one day, with the post that it would make or the reason why it makes none. */
export type PlannedPost = Occurrence & { key: string } & (
    | { post: CheckedPost; hindrance?: never; movedTo?: Commitment }
    | { post?: never; hindrance: Hindrance; posted?: Commitment }
  );

export type ReadyPost = Extract<PlannedPost, { post: CheckedPost }>;
export const isReady = (planned: PlannedPost): planned is ReadyPost => planned.post !== undefined;

/** A request that matches no weekly class is probably one of that day's, moved to other hours. */
function markMoved(rows: PlannedPost[], commitments: readonly Commitment[]) {
  const matched = new Set(rows.map((row) => !row.post && row.posted));
  const strays = commitments
    .filter((held) => held.kind === 'request' && !matched.has(held))
    .map((request) => ({ request, day: dayIn(request.startsAt, request.timeZone) }));
  return rows.map((row): PlannedPost => {
    if (!row.post) return row;
    const { startsAt } = row.post;
    const stray = strays.find(
      ({ request, day }) => day === row.day && isSameClass({ ...request, startsAt }, row.post),
    );
    return { ...row, movedTo: stray?.request };
  });
}

export function planPosts(
  entries: readonly TimetableEntry[],
  { from, to }: { from: Day; to: Day },
  commitments: readonly Commitment[],
  now: Date,
) {
  const rows = occurrencesBetween(entries, from, to).map((occurrence): PlannedPost => {
    const { id, weekday, startMin, timeZone, ...fields } = occurrence.entry;
    const planned = { ...occurrence, key: `${id} ${occurrence.day}` };
    if (!occurrence.startsAt) return { ...planned, hindrance: 'time_does_not_exist' };
    const post = { ...fields, startsAt: occurrence.startsAt.toISOString() };
    const posted = findDuplicate(post, commitments);
    const hindrance = posted ? 'posted' : startFault(post.startsAt, now);
    return hindrance ? { ...planned, hindrance, posted } : { ...planned, post };
  });
  return markMoved(rows, commitments);
}

/** A posted class shows the hours of its request, which may have been edited. */
export function plannedHoursText({ entry, startsAt, ...planned }: PlannedPost, locale: Locale) {
  if (!planned.post && planned.posted) return hoursText(planned.posted, locale);
  return startsAt ? hoursText({ ...entry, startsAt }, locale) : minuteText(entry.startMin);
}

export const plannedLine = ({ entry, post }: ReadyPost, locale: Locale) =>
  requestLine({ ...entry, ...post }, locale);
