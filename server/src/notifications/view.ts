import { notificationSchema, type Notification } from '@releve/core';
import type { NotificationRow } from '../database/tables/notifications';
import type { CommonCard, RequestRow } from '../database/tables/requests';
import { commonCardOf, statusAt } from '../views/requestSummary';

interface NotificationRows {
  notification: NotificationRow;
  request: RequestRow | null;
  /** Set if the class has been edited since. */
  formerCard: CommonCard | null;
  openCount?: number;
}

/** The schema keeps the fields that belong to the row's kind. */
export const notificationOf = (
  { notification, request, formerCard, openCount }: NotificationRows,
  now: Date,
): Notification =>
  notificationSchema.parse({
    ...notification,
    request: request && { ...commonCardOf(request), ...formerCard, status: statusAt(request, now) },
    batchId: request?.batchId,
    openCount,
    certification: null,
    ...notification.facts,
    readAt: notification.readAt?.toISOString() ?? null,
    createdAt: notification.createdAt.toISOString(),
  });
