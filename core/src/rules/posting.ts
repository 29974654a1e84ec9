import { LIMITS } from '../limits';
import { DAY_MS, epochMs, MINUTE_MS, type Instant } from '../time';

/** Why a class cannot be posted for this start, or null. */
export function startFault(startsAt: Instant, now: Date) {
  const leadMs = epochMs(startsAt) - now.getTime();
  if (leadMs < LIMITS.minLeadMinutes * MINUTE_MS) return 'starts_too_soon';
  return leadMs > LIMITS.maxLeadDays * DAY_MS ? 'starts_too_late' : null;
}
