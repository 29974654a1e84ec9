import { useIsFocused } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { AvailabilityScreen } from '@/screens/Availability/AvailabilityScreen';
import { AwayScreen } from '@/screens/Away/AwayScreen';
import { BatchScreen } from '@/screens/Batch/BatchScreen';
import { CertificationNewScreen } from '@/screens/Certifications/CertificationNewScreen';
import { CertificationsScreen } from '@/screens/Certifications/CertificationsScreen';
import { DocumentScreen } from '@/screens/Certifications/DocumentScreen';
import { EarningsScreen } from '@/screens/Earnings/EarningsScreen';
import { NotificationsScreen } from '@/screens/Notifications/NotificationsScreen';
import { ProfileEditScreen } from '@/screens/Profile/ProfileEditScreen';
import { RequestScreen } from '@/screens/Request/RequestScreen';
import { RequestEditScreen } from '@/screens/RequestEdit/RequestEditScreen';
import { ReviewDocumentScreen } from '@/screens/Review/ReviewDocumentScreen';
import { ReviewQueueScreen } from '@/screens/Review/ReviewQueueScreen';
import { BlocksScreen } from '@/screens/Settings/BlocksScreen';
import { CreditsScreen } from '@/screens/Settings/CreditsScreen';
import { PasswordScreen } from '@/screens/Settings/PasswordScreen';
import { FiguresScreen } from '@/screens/Staff/FiguresScreen';
import { MemberScreen } from '@/screens/Staff/MemberScreen';
import { MembersScreen } from '@/screens/Staff/MembersScreen';
import { ReportsScreen } from '@/screens/Staff/ReportsScreen';
import { TimetableEntryScreen } from '@/screens/Timetable/TimetableEntryScreen';
import { TimetableScreen } from '@/screens/Timetable/TimetableScreen';
import { HIDDEN_SCREEN_STYLE } from './hiddenScreenStyle';
import { MainTabs } from './MainTabs';
import type { StackRoutes } from './routes';

const Stack = createStackNavigator<StackRoutes>();

// Screens draw their own header. Without `flex`, a card on the web grows with its content instead of scrolling.
const SCREEN_OPTIONS = {
  headerShown: false,
  cardStyle: { flex: 1 },
  // On the web a detached screen has no size, so Browse would seem scrolled to its end and load every page.
  detachPreviousScreen: Platform.OS === 'web' ? false : undefined,
};

function Scene({ children }: { children: ReactNode }) {
  return <View style={[{ flex: 1 }, !useIsFocused() && HIDDEN_SCREEN_STYLE]}>{children}</View>;
}

export function AccountStack() {
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Request" component={RequestScreen} />
      <Stack.Screen name="RequestEdit" component={RequestEditScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Earnings" component={EarningsScreen} />
      <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
      <Stack.Screen name="Certifications" component={CertificationsScreen} />
      <Stack.Screen name="CertificationNew" component={CertificationNewScreen} />
      <Stack.Screen name="Document" component={DocumentScreen} />
      <Stack.Screen name="Blocks" component={BlocksScreen} />
      <Stack.Screen name="Availability" component={AvailabilityScreen} />
      <Stack.Screen name="Timetable" component={TimetableScreen} />
      <Stack.Screen name="TimetableEntry" component={TimetableEntryScreen} />
      <Stack.Screen name="Away" component={AwayScreen} />
      <Stack.Screen name="Batch" component={BatchScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="Member" component={MemberScreen} />
      <Stack.Screen name="Figures" component={FiguresScreen} />
      <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
      <Stack.Screen name="ReviewDocument" component={ReviewDocumentScreen} />
    </Stack.Navigator>
  );
}
