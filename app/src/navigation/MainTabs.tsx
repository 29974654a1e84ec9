import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { keepRequestsForOffline } from '@/api/offlineRequests';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { Screen } from '@/components/Screen';
import { BrowseScreen } from '@/screens/Browse/BrowseScreen';
import { MyCoversScreen } from '@/screens/MyRequests/MyCoversScreen';
import { MyRequestsScreen } from '@/screens/MyRequests/MyRequestsScreen';
import { PostScreen } from '@/screens/Post/PostScreen';
import { SettingsTab } from '@/screens/Settings/SettingsTab';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabRoutes } from './routes';
import { Scene } from './Scene';

const Tab = createBottomTabNavigator<TabRoutes>();

/** What an instructor's tab shows to a reviewer who has no profile. */
function ProfileNeeded({ tab }: { tab: keyof TabRoutes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t(`tabs.${tab}`)}>
      <EmptyView icon="person" title={t('common.profileNeeded')} message={t('common.profileNeededHint')}>
        <Button label={t('common.createProfile')} onPress={() => navigation.navigate('ProfileEdit')} />
      </EmptyView>
    </Screen>
  );
}

export function MainTabs() {
  const hasProfile = useMe().profile !== null;
  useEffect(() => (hasProfile ? keepRequestsForOffline() : undefined), [hasProfile]);
  return (
    <Tab.Navigator
      initialRouteName={hasProfile ? undefined : 'Settings'}
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <Scene>
          {hasProfile || route.name === 'Settings' ? children : <ProfileNeeded tab={route.name} />}
        </Scene>
      )}
    >
      <Tab.Screen name="Browse" component={BrowseScreen} />
      <Tab.Screen name="Post" component={PostScreen} />
      <Tab.Screen name="MyRequests" component={MyRequestsScreen} />
      <Tab.Screen name="MyCovers" component={MyCoversScreen} />
      <Tab.Screen name="Settings" component={SettingsTab} />
    </Tab.Navigator>
  );
}
