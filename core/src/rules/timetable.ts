import { timetableEntrySchema, type TimetableEdit, type TimetableEntry } from '../api/timetable';
import {
  dayIn,
  instantOfWallTime,
  shiftDay,
  spansOverlap,
  weekPositionIn,
  type Day,
  type Instant,
  type TimeSpan,
} from '../time';

/** A weekly class on one day. */
export interface Occurrence {
  entry: TimetableEntry;
  day: Day;
  /** Null when a clock change skips the entry's time that day. */
  startsAt: Date | null;
}

const daysUntil = (weekday: number, day: Day) => (weekday - new Date(day).getUTCDay() + 7) % 7;

/** The classes from one day to another, both included, in order. Days and times are each venue's own. */
export function occurrencesBetween(entries: readonly TimetableEntry[], from: Day, to: Day): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (const entry of entries) {
    for (let day = shiftDay(from, daysUntil(entry.weekday, from)); day <= to; day = shiftDay(day, 7)) {
      occurrences.push({ entry, day, startsAt: instantOfWallTime(day, entry.startMin, entry.timeZone) });
    }
  }
  return occurrences.sort(
    (a, b) => Date.parse(a.day) - Date.parse(b.day) || a.entry.startMin - b.entry.startMin,
  );
}

/** The weekly class that one would be teaching during this span, if any. */
export const entryDuring = (span: TimeSpan, entries: readonly TimetableEntry[]) =>
  entries.find((entry) => {
    const day = dayIn(span.startsAt, entry.timeZone);
    // Either class may run past midnight.
    return occurrencesBetween([entry], shiftDay(day, -1), shiftDay(day, 1)).some(
      ({ startsAt }) => startsAt && spansOverlap({ startsAt, durationMin: entry.durationMin }, span),
    );
  });

/** A request as the weekly class that it would be, under the request's id. */
export function entryFrom(request: Omit<TimetableEntry, 'weekday' | 'startMin'> & { startsAt: Instant }) {
  const { weekday, minuteOfDay } = weekPositionIn(request.startsAt, request.timeZone);
  return timetableEntrySchema.parse({ ...request, weekday, startMin: minuteOfDay });
}

/** A venue's name without its case, accents, spaces and punctuation. */
export const venueKeyOf = ({ venueName }: { venueName: string }) =>
  venueName
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Equal for two entries that are the same class, whatever their pay and notes. */
export const entryKeyOf = (entry: TimetableEdit) =>
  [entry.weekday, entry.startMin, entry.discipline, venueKeyOf(entry)].join(' ');

/** The first entry for each key. */
export function distinctEntries(entries: readonly TimetableEntry[], keyOf = entryKeyOf) {
  const seen = new Set<string>();
  return entries.filter((entry) => !seen.has(keyOf(entry)) && seen.add(keyOf(entry)));
}
