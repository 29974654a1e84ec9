import type { Notice } from '@releve/core';
import type { NotificationRow } from '../database/tables/alerts';
import type { CertificationRow } from '../database/tables/certifications';
import type { RequestRow } from '../database/tables/requests';
import { classSummaryOf } from '../requests/classSummary';

/** A notification with the class or the certification that it is about. */
export interface NoticeRows {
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

export const noticeOf = ({ notification, request, certification }: NoticeRows): Notice => ({
  id: notification.id,
  profileId: notification.profileId,
  kind: notification.kind,
  requestId: notification.requestId,
  request: request ? classSummaryOf(request) : null,
  certification: certification ? certificationSummaryOf(certification) : null,
  readAt: notification.readAt?.toISOString() ?? null,
  createdAt: notification.createdAt.toISOString(),
});
