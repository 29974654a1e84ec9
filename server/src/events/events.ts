import type { Notification, NotificationOf, Point, RequestStatus } from '@releve/core';
import type { DbClient } from '../database/database';
import type { CommonCard, RequestRow } from '../database/tables/requests';
import { commonCardOf } from '../views/requestSummary';
import { sendOnCommit } from './repository';

export const LIVE_CHANNEL = 'releve_live';

export interface RequestChanged {
  type: 'request.changed';
  status: RequestStatus;
  card: CommonCard;
  venue: Point;
  requesterId: string | null;
  substituteId: string | null;
}

/** A round of `new_nearby` alerts. Its recipients would not fit in a payload. */
export interface AlertsSent {
  type: 'alerts.sent';
  request: NotificationOf<'new_nearby'>['request'];
  requestVersion: number;
  createdAt: string;
}

/** What processes tell each other. As JSON, an event must stay under PostgreSQL's 8,000 bytes. */
export type LiveEvent =
  | RequestChanged
  | AlertsSent
  | { type: 'notification.sent'; notification: Notification }
  | { type: 'account.changed'; userId: string }
  | { type: 'sessions.ended'; userId: string }
  | { type: 'review.changed' };

/** Every process hears the event when `tx` commits, in the order of commits, and none does if it fails. */
export async function publish(tx: DbClient, event: LiveEvent) {
  await sendOnCommit(tx, { channel: LIVE_CHANNEL, payload: JSON.stringify(event) });
}

/** The event for a request as just written. A substitute whom the move removed still hears of it. */
export const requestChanged = (request: RequestRow, before = request): RequestChanged => ({
  type: 'request.changed',
  status: request.status,
  card: commonCardOf(request),
  venue: { lat: request.lat, lng: request.lng },
  requesterId: request.requesterId,
  substituteId: request.substituteId ?? before.substituteId,
});
