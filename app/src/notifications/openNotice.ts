import type { Notice } from '@releve/core';
import { markNoticesRead } from '../api/notices';
import { navigationRef } from '../navigation/navigationRef';

export function openNotice({ id, requestId }: Pick<Notice, 'id' | 'requestId'>) {
  if (requestId) navigationRef.navigate('Request', { id: requestId });
  else navigationRef.navigate('Certifications');
  // Left unread when offline, it only stays counted on the bell.
  markNoticesRead([id]).catch(() => undefined);
}
