import { createStackNavigator } from '@react-navigation/stack';
import { RequestScreen } from '../screens/Request/RequestScreen';
import { MainTabs } from './MainTabs';
import type { StackRoutes } from './routes';

const Stack = createStackNavigator<StackRoutes>();

// Screens draw their own header. Without `flex`, a card on the web grows with its content instead of scrolling.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export function AccountStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Request" component={RequestScreen} />
    </Stack.Navigator>
  );
}
