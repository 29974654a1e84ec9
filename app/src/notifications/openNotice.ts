import type { Notice } from '@releve/core';
import { markNoticesRead } from '../api/notices';
import { navigationRef } from '../navigation/navigationRef';

export function openNotice({ id, requestId }: Pick<Notice, 'id' | 'requestId'>) {
  function go() {
    navigationRef.removeListener('ready', go);
    if (requestId) navigationRef.navigate('Request', { id: requestId });
    else navigationRef.navigate('Certifications');
  }
  // The tap that starts the app comes before its screens.
  if (navigationRef.isReady()) go();
  else navigationRef.addListener('ready', go);

  // Left unread when offline, it only stays counted on the bell.
  markNoticesRead([id]).catch(() => undefined);
}
