import type { Slot } from '../api/profiles';
import { MINUTES_PER_DAY, weekPositionIn, type Instant } from '../time';

export const WHOLE_WEEK: readonly Slot[] = Array.from({ length: 7 }, (_, weekday) => ({
  weekday,
  startMin: 0,
  endMin: MINUTES_PER_DAY,
}));

export function startsWithinSlots(request: { startsAt: Instant; timeZone: string }, slots: readonly Slot[]) {
  const { weekday, minuteOfDay } = weekPositionIn(request.startsAt, request.timeZone);
  return slots.some(
    (slot) => slot.weekday === weekday && slot.startMin <= minuteOfDay && minuteOfDay < slot.endMin,
  );
}
