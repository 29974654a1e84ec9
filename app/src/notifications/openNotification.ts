import type { Notification } from '@releve/core';
import { markNotificationsRead } from '@/api/notifications';
import { navigationRef } from '@/utils/navigationRef';

export function openNotification({ id, requestId }: Pick<Notification, 'id' | 'requestId'>) {
  function go() {
    navigationRef.removeListener('ready', go);
    if (requestId) navigationRef.navigate('Request', { id: requestId });
    else navigationRef.navigate('Certifications');
  }
  // The tap that starts the app comes before its screens.
  if (navigationRef.isReady()) go();
  else navigationRef.addListener('ready', go);

  // Left unread when offline, it only stays counted on the bell.
  markNotificationsRead([id]).catch(() => undefined);
}
