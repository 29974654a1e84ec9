import type { ServerMessage } from '@releve/core';
import { refreshNotifications } from '@/api/notifications';
import { fetchAnew } from '@/api/queryClient';
import { listSync } from '@/browse/listStore';
import { deliverLocally } from '@/notifications/localChannel';
import { detailKey, refetchMeAndRequests } from '@/requests/queries';

/**
 * A request event costs a call only when that class's detail is open. One's own classes are refetched on
 * `me.changed`, which the server sends to both parties.
 */
export function routeMessage(message: ServerMessage) {
  switch (message.type) {
    case 'ready':
      listSync.socketReady(message.radiusKm);
      break;
    case 'request.new':
      listSync.apply({ type: 'opened', card: message.request });
      void fetchAnew(detailKey(message.request.id));
      break;
    case 'request.covered':
    case 'request.cancelled':
      listSync.apply({ type: 'closed', id: message.id, version: message.version });
      void fetchAnew(detailKey(message.id));
      break;
    case 'notification.new':
      deliverLocally(message.notification);
      void refreshNotifications();
      break;
    case 'me.changed':
      refetchMeAndRequests();
      break;
    case 'review.changed':
      void fetchAnew(['review']);
      break;
    case 'heartbeat':
      break;
  }
}
