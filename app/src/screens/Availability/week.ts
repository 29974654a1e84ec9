import { MINUTES_PER_DAY, type Slot } from '@releve/core';
import { minuteText } from '@/utils/timeText';
import type { Weekday } from '@/utils/weekdays';

export type Hours = Omit<Slot, 'weekday'>;

export interface DayHours {
  weekdays: readonly number[];
  hours: readonly Hours[];
}

export const hoursOn = (weekday: Weekday, slots: readonly Slot[]): Hours[] =>
  slots
    .filter((slot) => slot.weekday === weekday)
    .map(({ startMin, endMin }) => ({ startMin, endMin }))
    .sort((a, b) => a.startMin - b.startMin);

/** The week, once these days have these hours and no others. */
export const withHoursOn = ({ weekdays, hours }: DayHours, slots: readonly Slot[]) => [
  ...slots.filter((slot) => !weekdays.includes(slot.weekday)),
  ...weekdays.flatMap((weekday) => hours.map((range) => ({ weekday, ...range }))),
];

export const EXTENTS = ['allDay', 'someHours', 'never'] as const;

export function extentOf([first, ...others]: readonly Record<keyof Hours, number | null>[]) {
  if (!first) return 'never';
  return others.length === 0 && first.startMin === 0 && first.endMin === MINUTES_PER_DAY
    ? 'allDay'
    : 'someHours';
}

export const rangeText = ({ startMin, endMin }: Hours) => `${minuteText(startMin)}–${minuteText(endMin)}`;
