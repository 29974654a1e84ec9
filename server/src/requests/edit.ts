import { hasNewTerms, startFault, type RequestEdit } from '@releve/core';
import type { CallerProfile } from '../caller';
import { timeZoneAt } from '../geo/timeZone';
import { invalidField, Refusal } from '../refusal';
import type { Services } from '../services';
import { actOnRequest, REOPENED } from './move';
import { isSamePost, storedFormOf } from './post';
import { requireRequester, requireStillToCome } from './release';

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
    if (isSamePost(request, post)) return null;
    requireStillToCome(request, now);
    if (seenVersion !== request.version)
      throw new Refusal('outdated', 'The class has changed since that version.');
    const isRescheduled = change.startsAt.getTime() !== request.startsAt.getTime();
    const fault = isRescheduled && startFault(change.startsAt, now);
    if (fault) throw invalidField('startsAt', fault);

    const reopened = hasNewTerms(request, change);
    const { startsAt, timeZone, payCents } = request;
    return {
      change: reopened ? { ...change, ...REOPENED } : change,
      toSubstitute: {
        kind: 'changed',
        reopened,
        former: { startsAt: startsAt.toISOString(), timeZone, payCents },
      },
    };
  });
}
