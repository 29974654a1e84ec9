import type { DbClient } from '../database/database';
import type { CertificationRow } from '../database/tables/certifications';
import type { RequestRow } from '../database/tables/requests';
import { publish } from '../events/events';
import { insertNotification } from './repository';
import { notificationOf } from './view';

type NotificationContent =
  | { kind: 'covered' | 'cancelled' | 'withdrawn' | 'still_open'; request: RequestRow; certification?: never }
  | {
      kind: 'certification_reviewed' | 'certification_expiring';
      certification: CertificationRow;
      request?: never;
    };

/** Tells one person about their own class or certification: in their list, on their sockets and by mail. */
export async function notify(tx: DbClient, profileId: string, content: NotificationContent, now: Date) {
  const { kind, request, certification } = content;
  const notification = await insertNotification(tx, {
    profileId,
    kind,
    requestId: request?.id ?? null,
    certificationId: certification?.id ?? null,
    createdAt: now,
  });
  if (!notification) return;
  await publish(tx, {
    type: 'notice.sent',
    notice: notificationOf({ notification, request, certification }),
  });
}
