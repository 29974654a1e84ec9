import type { ServerMessage } from '@releve/core';
import { refreshBatchOf } from '@/api/batches';
import { refreshReviewQueue } from '@/api/certifications';
import { refreshNotifications, refreshNotificationsAbout } from '@/api/notifications';
import { refreshDetail, refreshMeAndRequests } from '@/api/requests';
import { refreshReportsAndMembers } from '@/api/staff';
import { listSync } from '@/browse/listStore';
import { deliverLocally } from '@/notifications/localChannel';

/**
 * A request event costs a call only when an open screen shows that class. One's own classes are refetched on
 * `me.changed`, which the server sends to both parties.
 */
export function routeMessage(message: ServerMessage) {
  switch (message.type) {
    case 'ready':
      listSync.socketReady(message.radiusKm);
      break;
    case 'request.new':
      listSync.apply({ type: 'opened', card: message.request });
      refreshDetail(message.request.id);
      refreshBatchOf(message.request);
      refreshNotificationsAbout(message.request.id);
      break;
    case 'request.covered':
    case 'request.cancelled':
      listSync.apply({ type: 'closed', id: message.id, version: message.version });
      refreshDetail(message.id);
      refreshBatchOf(message);
      refreshNotificationsAbout(message.id);
      break;
    case 'request.removed':
      listSync.apply({ type: 'removed', id: message.id, version: message.version });
      refreshDetail(message.id);
      refreshBatchOf(message);
      break;
    case 'notification.new':
      deliverLocally(message.notification);
      void refreshNotifications();
      break;
    case 'me.changed':
      refreshMeAndRequests();
      listSync.accountChanged();
      break;
    case 'review.changed':
      refreshReportsAndMembers();
      refreshReviewQueue();
      break;
    case 'heartbeat':
      break;
  }
}
