import {
  hoursText,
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
    { post: CheckedPost; hindrance?: never } | { post?: never; hindrance: Hindrance; posted?: Commitment }
  );

export type ReadyPost = Extract<PlannedPost, { post: CheckedPost }>;
export const isReady = (planned: PlannedPost): planned is ReadyPost => planned.post !== undefined;

export function planPosts(
  entries: readonly TimetableEntry[],
  { from, to }: { from: Day; to: Day },
  commitments: readonly Commitment[],
  now: Date,
) {
  return occurrencesBetween(entries, from, to).map((occurrence): PlannedPost => {
    const { id, weekday, startMin, timeZone, ...fields } = occurrence.entry;
    const planned = { ...occurrence, key: `${id} ${occurrence.day}` };
    if (!occurrence.startsAt) return { ...planned, hindrance: 'time_does_not_exist' };
    const post = { ...fields, startsAt: occurrence.startsAt.toISOString() };
    const posted = findDuplicate(post, commitments);
    const hindrance = posted ? 'posted' : startFault(post.startsAt, now);
    return hindrance ? { ...planned, hindrance, posted } : { ...planned, post };
  });
}

/** A posted class shows the hours of its request, which may have been edited. */
export function plannedHoursText({ entry, startsAt, ...planned }: PlannedPost, locale: Locale) {
  if (!planned.post && planned.posted) return hoursText(planned.posted, locale);
  return startsAt ? hoursText({ ...entry, startsAt }, locale) : minuteText(entry.startMin);
}

export const plannedLine = ({ entry, post }: ReadyPost, locale: Locale) =>
  requestLine({ ...entry, ...post }, locale);
