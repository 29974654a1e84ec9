import {
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { QueryObserver } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { View } from 'react-native';
import { currentMe, meQuery, setMe } from '@/api/me';
import { queryClient } from '@/api/queryClient';
import { Providers } from '@/components/Providers';
import { linking } from '@/navigation/linking';
import { useLanguage } from '@/stores/language';
import { setTokens, useSession } from '@/stores/session';
import { navigationRef } from '@/utils/navigationRef';
import { server } from './fakeServer';
import { sampleMe, sampleTokens } from './samples';

const { screens } = linking.config;
const ROUTE_NAMES = ['Previous', ...Object.keys(screens), ...Object.keys(screens.Tabs.screens)];

/** A stack without transitions, whose timers would update the screen behind a test's back. */
function StillStack(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View key={key} aria-hidden={index !== state.index}>
          {descriptors[key].render()}
        </View>
      ))}
    </NavigationContent>
  );
}

const Stack = createNavigatorFactory(StillStack)();
const Elsewhere = () => null;

export function signInAs(me = sampleMe()) {
  setTokens(sampleTokens);
  setMe(me);
  // In the app, SessionGate keeps this query active.
  new QueryObserver(queryClient, { ...meQuery, staleTime: Infinity }).subscribe(() => {});
  server.on('GET /me', () => currentMe());
}

function Stage({ component, params }) {
  // As in the app, an account's screens go when it signs out.
  if (!useSession(({ tokens }) => tokens !== null)) return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={{ index: 1, routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
    >
      <Stack.Navigator>
        <Stack.Screen name="Subject" component={component} />
        {ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} component={Elsewhere} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Shows one screen to a signed-in account. Every other route is blank, and going back leads to `Previous`. */
export async function renderScreen(component, { me = sampleMe(), params = undefined, locale = 'en' } = {}) {
  useLanguage.setState({ locale, chosen: locale });
  signInAs(me);
  await renderAsync(<Stage component={component} params={params} />, { wrapper: Providers });
  return { currentRoute: () => navigationRef.getCurrentRoute() };
}
