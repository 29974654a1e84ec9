import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useLiveUpdates } from '@/live/useLiveUpdates';
import { NotificationBanner } from '@/notifications/NotificationBanner';
import { usePalette } from '@/theme';
import { navigationThemeOf } from '@/theme/libraryThemes';
import { navigationRef } from '@/utils/navigationRef';
import { AccountStack } from './AccountStack';
import { linking } from './linking';

const PAGE_TITLE = { formatter: () => 'Relève' };

/** Mounted once for each account that signs in. */
export function SignedIn() {
  useLiveUpdates();
  const palette = usePalette();
  const theme = useMemo(() => navigationThemeOf(palette), [palette]);
  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={linking} documentTitle={PAGE_TITLE}>
      <AccountStack />
      <NotificationBanner />
    </NavigationContainer>
  );
}
