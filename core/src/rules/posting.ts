import type { NewRequest } from '../api/requests';
import { LIMITS } from '../limits';
import { DAY_MS, epochMs, MINUTE_MS, spansOverlap, type Instant, type TimeSpan } from '../time';
import { venueKeyOf } from './timetable';

/** Why a class cannot be posted for this start, or null. */
export function startFault(startsAt: Instant, now: Date) {
  const leadMs = epochMs(startsAt) - now.getTime();
  if (leadMs < LIMITS.minLeadMinutes * MINUTE_MS) return 'starts_too_soon';
  return leadMs > LIMITS.maxLeadDays * DAY_MS ? 'starts_too_late' : null;
}

const EXACT_TERMS = ['durationMin', 'discipline', 'venueName', 'venueAddress', 'city', 'lat', 'lng'] as const;
type Terms = Pick<NewRequest, (typeof EXACT_TERMS)[number] | 'payCents'> & { startsAt: Instant };

/** Whether someone who agreed to `before` must be asked again. A higher pay needs no agreement. */
export const hasNewTerms = (before: Terms, after: Terms) =>
  epochMs(before.startsAt) !== epochMs(after.startsAt) ||
  after.payCents < before.payCents ||
  EXACT_TERMS.some((term) => before[term] !== after[term]);

type Placed = TimeSpan & Pick<NewRequest, 'discipline' | 'venueName'>;

/** One discipline, at one venue, at overlapping hours. */
export const isSameClass = (a: Placed, b: Placed) =>
  a.discipline === b.discipline && spansOverlap(a, b) && venueKeyOf(a) === venueKeyOf(b);
