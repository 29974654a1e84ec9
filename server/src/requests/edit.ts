import { DAY_MS, hasNewTerms, LIMITS, startFault, type RequestEdit } from '@releve/core';
import type { CallerProfile } from '../caller';
import type { RequestRow } from '../database/tables/requests';
import { timeZoneAt } from '../geo/timeZone';
import { invalidField, rateLimited, Refusal } from '../refusal';
import type { Services } from '../services';
import { actOnRequest, REOPENED, requireRequester, requireStillToCome } from './move';
import { storedFormOf } from './post';
import { digestOfPost } from './postDigest';

/** The request's count with one more edit, or a refusal. Each edit reaches the substitute or every list nearby. */
function countEdit({ editCount, editsSince }: RequestRow, now: Date) {
  const waitMs = editsSince ? editsSince.getTime() + DAY_MS - now.getTime() : 0;
  if (waitMs <= 0) return { editCount: 1, editsSince: now };
  if (editCount < LIMITS.editsPerDay) return { editCount: editCount + 1 };
  throw rateLimited(
    `A class may be edited ${LIMITS.editsPerDay} times in 24 hours.`,
    waitMs,
    'too_many_edits',
  );
}

/** New terms reopen a covered class. An edit that the class already reflects changes nothing, however late. */
export function editRequest(
  services: Services,
  requester: CallerProfile,
  id: string,
  edit: RequestEdit,
  seenVersion: number,
) {
  const post = { ...edit, id };
  const change = storedFormOf(post, timeZoneAt(post));
  return actOnRequest(services, requester, id, (request, now) => {
    requireRequester(request, requester);
    if (digestOfPost(request) === digestOfPost(post)) return null;
    requireStillToCome(request, now);
    if (seenVersion !== request.version)
      throw new Refusal('outdated', 'The class has changed since that version.');
    const isRescheduled = change.startsAt.getTime() !== request.startsAt.getTime();
    const fault = isRescheduled && startFault(change.startsAt, now);
    if (fault) throw invalidField('startsAt', fault);

    const reopened = hasNewTerms(request, change);
    const { startsAt, timeZone, payCents } = request;
    return {
      change: { ...change, ...countEdit(request, now), ...(reopened && REOPENED) },
      toSubstitute: {
        kind: 'changed',
        reopened,
        former: { startsAt: startsAt.toISOString(), timeZone, payCents },
      },
    };
  });
}
