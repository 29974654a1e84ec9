import { hasStarted, isStillToCome, type Card, type RequestDetail } from '@releve/core';

/** A class as far as it is known: offline, or before its detail arrives, only its card is. */
export type KnownRequest = Card | RequestDetail;

export const isDetailed = (request: KnownRequest): request is RequestDetail => 'status' in request;

export type ShownStatus = 'open' | 'covered' | 'myCover' | 'cancelled' | 'expired';

/** Where a class stands for the reader now. An open class expires on the clock, with no word from the server. */
export function shownStatusOf(request: KnownRequest, now: Date): ShownStatus {
  if (!isDetailed(request) || request.status === 'open') return hasStarted(request, now) ? 'expired' : 'open';
  return request.status === 'covered' && request.myCover ? 'myCover' : request.status;
}

/** The substitute has asked to be released, and the requester can still agree. */
export const isReleaseAsked = (request: KnownRequest, now: Date) =>
  isDetailed(request) && request.releaseAskedAt !== null && !hasStarted(request, now);

/** The substitute of one's own class, or else who posted it. */
export const otherPartyName = ({ mine, substitute, requester }: RequestDetail) =>
  (mine ? substitute : requester)?.firstName;

/** The reader can edit or cancel it. */
export const canChange = (request: RequestDetail, now: Date) => request.mine && isStillToCome(request, now);
