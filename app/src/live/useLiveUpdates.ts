import { useEffect } from 'react';
import { serverUrl } from '@/api/serverUrl';
import { startLiveUpdates } from './liveUpdates';
import { openServerSocket } from './socket';

export function useLiveUpdates() {
  useEffect(() => startLiveUpdates((listener) => openServerSocket(serverUrl, listener)), []);
}
