import type { Card, RequestSummary, Notification, Point, RequestStatus } from '@releve/core';
import type { DbClient } from '../database/database';
import type { RequestRow } from '../database/tables/requests';
import { commonCardOf } from '../views/requestSummary';
import { sendOnCommit } from './repository';

export const LIVE_CHANNEL = 'releve_live';

export interface RequestChanged {
  type: 'request.changed';
  status: RequestStatus;
  /** The part of the card that is the same for every caller. */
  card: Omit<Card, 'distanceM' | 'mine'>;
  venue: Point;
  requesterId: string | null;
  substituteId: string | null;
}

/** A round of `new_nearby` alerts. Its recipients would not fit in a payload. */
export interface AlertsSent {
  type: 'alerts.sent';
  request: RequestSummary;
  requestVersion: number;
  createdAt: string;
}

/** What processes tell each other. As JSON, an event must stay under PostgreSQL's 8,000 bytes. */
export type LiveEvent =
  | RequestChanged
  | AlertsSent
  | { type: 'notice.sent'; notice: Notification }
  | { type: 'account.changed'; userId: string }
  | { type: 'sessions.ended'; userId: string }
  | { type: 'review.changed' };

/** Every process hears the event when `tx` commits, in the order of commits, and none does if it fails. */
export async function publish(tx: DbClient, event: LiveEvent) {
  await sendOnCommit(tx, { channel: LIVE_CHANNEL, payload: JSON.stringify(event) });
}

/** The event for a request as just written. After a withdrawal, `substituteId` is the one who withdrew. */
export const requestChanged = (request: RequestRow, substituteId = request.substituteId): RequestChanged => ({
  type: 'request.changed',
  status: request.status,
  card: commonCardOf(request),
  venue: { lat: request.lat, lng: request.lng },
  requesterId: request.requesterId,
  substituteId,
});
