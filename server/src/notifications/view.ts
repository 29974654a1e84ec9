import type { Notification } from '@releve/core';
import type { CertificationRow } from '../database/tables/certifications';
import type { NotificationRow } from '../database/tables/notifications';
import type { RequestRow } from '../database/tables/requests';
import { requestSummaryOf } from '../views/requestSummary';

/** A notification with the class or the certification that it is about. */
export interface NotificationRows {
  notification: NotificationRow;
  request?: RequestRow | null;
  certification?: CertificationRow | null;
}

const certificationSummaryOf = ({ id, discipline, status, expiresOn, rejectReason }: CertificationRow) => ({
  id,
  discipline,
  status,
  expiresOn,
  rejectReason,
});

export const notificationOf = ({ notification, request, certification }: NotificationRows): Notification => ({
  id: notification.id,
  profileId: notification.profileId,
  kind: notification.kind,
  requestId: notification.requestId,
  request: request ? requestSummaryOf(request) : null,
  certification: certification ? certificationSummaryOf(certification) : null,
  readAt: notification.readAt?.toISOString() ?? null,
  createdAt: notification.createdAt.toISOString(),
});
