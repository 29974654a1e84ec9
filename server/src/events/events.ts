import type { Notification, NotificationOf, Point, RequestStatus } from '@releve/core';
import type { DbClient } from '../database/database';
import type { CommonCard, RequestRow } from '../database/tables/requests';
import { commonCardOf } from '../views/requestSummary';
import { sendAllOnCommit, sendOnCommit } from './repository';

export const LIVE_CHANNEL = 'releve_live';

export interface RequestChanged {
  type: 'request.changed';
  status: RequestStatus;
  card: CommonCard;
  venue: Point;
  /** Set if the change moved the class. */
  formerVenue?: Point;
  requesterId: string | null;
  substituteId: string | null;
  /** Another event of the same batch follows, so its requester refetches their lists once, after the last. */
  moreFollow?: boolean;
}

/** A block, or its end, takes an open request out of one person's list or puts it back. */
export interface VisibilityChanged {
  type: 'request.hidden' | 'request.shown';
  profileId: string;
  request: RequestChanged;
}

/** Some alerts that name one request. */
export interface AlertsSent {
  type: 'alerts.sent';
  shared: Pick<NotificationOf<'new_nearby'>, 'request' | 'batchId' | 'createdAt'>;
  recipients: [profileId: string, notificationId: string, distanceM: number, classCount: number][];
}

/** At 92 bytes each, this leaves room for the longest request. */
export const RECIPIENTS_PER_EVENT = 60;

/** What processes tell each other. As JSON, an event must stay under PostgreSQL's 8,000 bytes. */
export type LiveEvent =
  | RequestChanged
  | VisibilityChanged
  | AlertsSent
  | { type: 'block.changed'; profileIds: [string, string]; blocked: boolean }
  | { type: 'notification.sent'; notification: Notification }
  | { type: 'account.changed'; accountId: string }
  | { type: 'sessions.ended'; accountId: string }
  | { type: 'review.changed' };

/** Every process hears the event when `tx` commits, in the order of commits, and none does if it fails. */
export async function publish(tx: DbClient, event: LiveEvent) {
  await sendOnCommit(tx, { channel: LIVE_CHANNEL, payload: JSON.stringify(event) });
}

export async function publishAll(tx: DbClient, events: LiveEvent[]) {
  const payloads = events.map((event) => JSON.stringify(event));
  if (payloads.length > 0) await sendAllOnCommit(tx, { channel: LIVE_CHANNEL, payloads });
}

/** The event for a request as just written. A substitute whom the move removed still hears of it. */
export const requestChanged = (request: RequestRow, before = request): RequestChanged => ({
  type: 'request.changed',
  status: request.status,
  card: commonCardOf(request),
  venue: { lat: request.lat, lng: request.lng },
  ...((before.lat !== request.lat || before.lng !== request.lng) && {
    formerVenue: { lat: before.lat, lng: before.lng },
  }),
  requesterId: request.requesterId,
  substituteId: request.substituteId ?? before.substituteId,
});
