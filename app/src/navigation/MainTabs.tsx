import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useMe } from '@/api/me';
import { keepRequestsForOffline } from '@/api/offlineRequests';
import { BrowseScreen } from '@/screens/Browse/BrowseScreen';
import { MyCoversScreen } from '@/screens/MyRequests/MyCoversScreen';
import { MyRequestsScreen } from '@/screens/MyRequests/MyRequestsScreen';
import { PostScreen } from '@/screens/Post/PostScreen';
import { SettingsTab } from '@/screens/Settings/SettingsTab';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabRoutes } from './routes';
import { TabScene } from './TabScene';

const Tab = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
  const hasProfile = useMe().profile !== null;
  useEffect(() => (hasProfile ? keepRequestsForOffline() : undefined), [hasProfile]);
  return (
    <Tab.Navigator
      initialRouteName={hasProfile ? undefined : 'Settings'}
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabScene tab={route.name}>{children}</TabScene>}
    >
      <Tab.Screen name="Browse" component={BrowseScreen} />
      <Tab.Screen name="Post" component={PostScreen} />
      <Tab.Screen name="MyRequests" component={MyRequestsScreen} />
      <Tab.Screen name="MyCovers" component={MyCoversScreen} />
      <Tab.Screen name="Settings" component={SettingsTab} />
    </Tab.Navigator>
  );
}
