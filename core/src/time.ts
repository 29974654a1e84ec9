import { DateTime } from 'luxon';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 1440;

/** A moment: an ISO 8601 text with an offset, as the API sends it, or a `Date`. */
export type Instant = string | Date;

/** A calendar day, `YYYY-MM-DD`. Days compare as text. */
export type Day = string;

/** A calendar month, `YYYY-MM`. Months compare as text. */
export type Month = string;

export interface TimeSpan {
  startsAt: Instant;
  durationMin: number;
}

export const epochMs = (instant: Instant) => new Date(instant).getTime();

export const endOf = (span: TimeSpan) => new Date(epochMs(span.startsAt) + span.durationMin * MINUTE_MS);

export const hasStarted = (span: Pick<TimeSpan, 'startsAt'>, now: Date) =>
  epochMs(span.startsAt) <= now.getTime();

/** Spans are half-open: a class may start at the minute another ends. */
export const spansOverlap = (a: TimeSpan, b: TimeSpan) =>
  epochMs(a.startsAt) < endOf(b).getTime() && epochMs(b.startsAt) < endOf(a).getTime();

export const inZone = (instant: Instant, timeZone: string) =>
  DateTime.fromMillis(epochMs(instant), { zone: timeZone });

const dayOf = (moment: DateTime): Day => moment.toFormat('yyyy-MM-dd', { numberingSystem: 'latn' });

export const dayIn = (instant: Instant, timeZone: string): Day => dayOf(inZone(instant, timeZone));

export const shiftDay = (day: Day, days: number): Day =>
  dayOf(DateTime.fromISO(day, { zone: 'utc' }).plus({ days }));

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const shiftMonth = (month: Month, months: number): Month =>
  monthOf(dayOf(DateTime.fromISO(month, { zone: 'utc' }).plus({ months })));

/** Where an instant falls in the venue's week. Weekday 0 is Sunday. */
export function weekPositionIn(instant: Instant, timeZone: string) {
  const { weekday, hour, minute } = inZone(instant, timeZone);
  return { weekday: weekday % 7, minuteOfDay: hour * 60 + minute };
}

/**
 * The instant at which the venue's clock shows this day and minute: null when a clock change skips it,
 * and the first of the two when a clock change repeats it.
 */
export function instantOfWallTime(day: Day, minuteOfDay: number, timeZone: string): Date | null {
  const moment = DateTime.fromISO(day, { zone: timeZone }).set({
    hour: Math.floor(minuteOfDay / 60),
    minute: minuteOfDay % 60,
  });
  if (!moment.isValid || moment.hour * 60 + moment.minute !== minuteOfDay) return null;
  return new Date(Math.min(...moment.getPossibleOffsets().map((reading) => reading.toMillis())));
}
