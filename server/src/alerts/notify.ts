import type { Queries } from '../database/database';
import type { CertificationRow } from '../database/tables/certifications';
import type { RequestRow } from '../database/tables/requests';
import { publish } from '../realtime/events';
import { noticeOf } from './notice';
import { insertNotification } from './repository';

type News =
  | { kind: 'covered' | 'cancelled' | 'withdrawn' | 'still_open'; request: RequestRow; certification?: never }
  | {
      kind: 'certification_reviewed' | 'certification_expiring';
      certification: CertificationRow;
      request?: never;
    };

/** Tells one person about their own class or certification: in their list, on their sockets and by mail. */
export async function notify(tx: Queries, profileId: string, news: News, now: Date) {
  const { kind, request, certification } = news;
  const notification = await insertNotification(tx, {
    profileId,
    kind,
    requestId: request?.id ?? null,
    certificationId: certification?.id ?? null,
    createdAt: now,
  });
  if (!notification) return;
  await publish(tx, { type: 'notice.sent', notice: noticeOf({ notification, request, certification }) });
}
