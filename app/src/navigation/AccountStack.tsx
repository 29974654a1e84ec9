import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { BatchScreen } from '@/screens/Batch/BatchScreen';
import { RequestScreen } from '@/screens/Request/RequestScreen';
import { deferred } from './deferred';
import type { StackRoutes } from './routes';
import { Scene } from './Scene';

const Stack = createStackNavigator<StackRoutes>();

// Screens draw their own header. Without `flex`, a card on the web grows with its content instead of scrolling.
const SCREEN_OPTIONS = {
  headerShown: false,
  cardStyle: { flex: 1 },
  // On the web a detached screen has no size, so Browse would seem scrolled to its end and load every page.
  detachPreviousScreen: Platform.OS === 'web' ? false : undefined,
};

export function AccountStack() {
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
    >
      <Stack.Screen name="Tabs" component={deferred('MainTabs')} />
      <Stack.Screen name="Request" component={RequestScreen} />
      <Stack.Screen name="RequestEdit" component={deferred('RequestEditScreen')} />
      <Stack.Screen name="Notifications" component={deferred('NotificationsScreen')} />
      <Stack.Screen name="Earnings" component={deferred('EarningsScreen')} />
      <Stack.Screen name="ProfileEdit" component={deferred('ProfileEditScreen')} />
      <Stack.Screen name="Certifications" component={deferred('CertificationsScreen')} />
      <Stack.Screen name="CertificationNew" component={deferred('CertificationNewScreen')} />
      <Stack.Screen name="Document" component={deferred('DocumentScreen')} />
      <Stack.Screen name="Blocks" component={deferred('BlocksScreen')} />
      <Stack.Screen name="Availability" component={deferred('AvailabilityScreen')} />
      <Stack.Screen name="Timetable" component={deferred('TimetableScreen')} />
      <Stack.Screen name="TimetableEntry" component={deferred('TimetableEntryScreen')} />
      <Stack.Screen name="Away" component={deferred('AwayScreen')} />
      <Stack.Screen name="Batch" component={BatchScreen} />
      <Stack.Screen name="Password" component={deferred('PasswordScreen')} />
      <Stack.Screen name="Credits" component={deferred('CreditsScreen')} />
      <Stack.Screen name="Reports" component={deferred('ReportsScreen')} />
      <Stack.Screen name="Members" component={deferred('MembersScreen')} />
      <Stack.Screen name="Member" component={deferred('MemberScreen')} />
      <Stack.Screen name="Figures" component={deferred('FiguresScreen')} />
      <Stack.Screen name="ReviewQueue" component={deferred('ReviewQueueScreen')} />
      <Stack.Screen name="ReviewDocument" component={deferred('ReviewDocumentScreen')} />
    </Stack.Navigator>
  );
}
