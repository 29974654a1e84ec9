import type { NewRequest } from '../api/requests';
import { LIMITS } from '../limits';
import { DAY_MS, epochMs, MINUTE_MS, type Instant } from '../time';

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
