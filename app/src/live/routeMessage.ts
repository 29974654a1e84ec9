import type { ServerMessage } from '@releve/core';
import { deliverLocally } from '../notifications/localChannel';
import { listSync } from '../stores/classList';
import { detailKey, refetch, refetchNotices, refetchOwnAffairs } from './staleData';

/**
 * A request event costs a call only when that class's detail is open. One's own classes are refetched on
 * `me.changed`, which the server sends to both parties.
 */
export function routeMessage(message: ServerMessage) {
  switch (message.type) {
    case 'ready':
      return listSync.socketReady(message.radiusKm);
    case 'request.new':
      listSync.apply({ type: 'opened', card: message.request });
      return refetch(detailKey(message.request.id));
    case 'request.covered':
    case 'request.cancelled':
      listSync.apply({ type: 'closed', id: message.id, version: message.version });
      return refetch(detailKey(message.id));
    case 'notification.new':
      deliverLocally(message.notification);
      return refetchNotices();
    case 'me.changed':
      return refetchOwnAffairs();
    case 'review.changed':
      return refetch(['review']);
    case 'heartbeat':
      return;
  }
}
