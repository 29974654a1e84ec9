import { renewTokens } from '@/api/client';
import { refreshMe } from '@/api/me';
import { serverUrl } from '@/api/serverUrl';
import { useSession } from '@/stores/session';
import { openServerLink } from './serverLink';
import { openServerSocket } from './socket';

/** The live updates of a suspended account, which may read nothing but itself. Returns what stops them. */
export const watchSuspension = () =>
  openServerLink({
    openSocket: (listener) => openServerSocket(serverUrl, listener),
    accessToken: () => useSession.getState().tokens?.accessToken,
    renewToken: renewTokens,
    onMessage: ({ type }) => type === 'me.changed' && void refreshMe(),
    onConnected: () => void refreshMe(),
    onLost: () => undefined,
    onHeard: () => undefined,
  }).close;
