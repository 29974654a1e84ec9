import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { serverUrl } from '@/api/serverUrl';
import { startLiveUpdates } from '@/live/liveUpdates';
import { openServerSocket } from '@/live/socket';
import { NotificationBanner } from '@/notifications/NotificationBanner';
import { usePalette } from '@/theme';
import { navigationThemeOf } from '@/theme/libraryThemes';
import { navigationRef } from '@/utils/navigationRef';
import { AccountStack } from './AccountStack';
import { linking } from './linking';

const PAGE_TITLE = { formatter: () => 'Relève' };

/** Mounted once for each account that signs in. */
export function SignedIn() {
  useEffect(() => startLiveUpdates((listener) => openServerSocket(serverUrl, listener)), []);
  const palette = usePalette();
  const theme = useMemo(() => navigationThemeOf(palette), [palette]);
  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={linking} documentTitle={PAGE_TITLE}>
      <AccountStack />
      <NotificationBanner />
    </NavigationContainer>
  );
}
