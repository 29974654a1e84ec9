import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { requestPagePath } from '@releve/core';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { serverUrl } from '@/api/serverUrl';
import { navigationRef } from '@/utils/navigationRef';

const listeners = new Set();
Linking.addEventListener.mockImplementation((_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});
const { linking } = jest.requireActual('./linking');

const Stack = createStackNavigator();
const Page = () => null;
const showNavigator = () =>
  renderAsync(
    <NavigationContainer ref={navigationRef} linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Tabs" component={Page} />
        <Stack.Screen name="Request" component={Page} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
const follow = (url) => act(async () => listeners.forEach((listener) => listener({ url })));
const openId = () => navigationRef.getCurrentRoute().params.id;

it('follows the server’s links at the start, while open and across a sign-in, and no other site’s', async () => {
  getLinkingURL.mockReturnValue(serverUrl + requestPagePath('first'));
  await showNavigator();
  expect(openId()).toBe('first');

  await follow(serverUrl + requestPagePath('second'));
  await follow(`https://elsewhere.example.org${requestPagePath('foreign')}`);
  expect(openId()).toBe('second');

  await screen.unmountAsync();
  await follow(serverUrl + requestPagePath('third'));
  await showNavigator();
  expect(openId()).toBe('third');
});
