import AsyncStorage from '@react-native-async-storage/async-storage';
import { requestPagePath } from '@releve/core';
import { act, fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { setItemAsync } from 'expo-secure-store';
import { signOut } from '@/api/session';
import { en as profile } from '@/i18n/strings/profile';
import { en as settings } from '@/i18n/strings/settings';
import * as welcome from '@/screens/Welcome/WelcomeScreen';
import { useLanguage } from '@/stores/language';
import { setTokens } from '@/stores/session';
import { navigationRef } from '@/utils/navigationRef';
import { App } from '../../App';
import { refusal, server, unreachable } from '../../test/fakeServer';
import { press } from '../../test/gestures';
import { sampleDetail, sampleMe, sampleProfile, sampleTokens } from '../../test/samples';

// The socket has its own tests, and would try to reach a real server.
jest.mock('@/live/liveUpdates', () => ({ startLiveUpdates: () => undefined }));
jest.mock('@/live/watchSuspension', () => ({ watchSuspension: () => undefined }));

const launch = () => renderAsync(<App />);
const untilWelcome = () => screen.findByRole('button', { name: 'Send me a code' });
const untilOn = (route) =>
  waitFor(() => expect(navigationRef.isReady() && navigationRef.getCurrentRoute()).toMatchObject(route));

async function storeSession(me) {
  await setItemAsync('tokens', JSON.stringify(sampleTokens));
  await AsyncStorage.setItem('account:me', JSON.stringify(me));
  server.on('GET /me', me);
}

beforeEach(() => {
  getLinkingURL.mockReturnValue(null);
  getLocales.mockReturnValue([{ languageCode: 'en' }]);
  clearInitialURL.mockClear();
});

it('welcomes a fresh install in the first of the device’s languages that it speaks', async () => {
  getLocales.mockReturnValue([{ languageCode: 'br' }, { languageCode: 'fr' }, { languageCode: 'en' }]);
  await launch();

  expect(await screen.findByRole('button', { name: 'Recevoir un code' })).toBeOnTheScreen();
});

it('offers to try again when a screen crashes', async () => {
  const report = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { WelcomeScreen } = welcome;
  const crashing = jest.spyOn(welcome, 'WelcomeScreen').mockImplementation(() => {
    throw new Error('A sample crash');
  });
  await launch();
  await screen.findByText('Something went wrong');
  report.mockRestore();

  crashing.mockImplementation(WelcomeScreen);
  await press('Try again');
  expect(await untilWelcome()).toBeOnTheScreen();
});

it('starts offline on Browse, from the stored account', async () => {
  await storeSession(sampleMe({ unreadCount: 2 }));
  server.on('GET /me', unreachable());
  await launch();

  await untilOn({ name: 'Browse' });
  expect(screen.getByRole('button', { name: 'Notifications, 2 unread' })).toBeOnTheScreen();
});

it('drops corrupt tokens and language, and what was stored for their account', async () => {
  await storeSession(sampleMe());
  await setItemAsync('tokens', '{"accessToken":');
  await AsyncStorage.setItem('language', '"klingon"');
  await launch();

  await untilWelcome();
  expect(await AsyncStorage.getItem('account:me')).toBeNull();
});

it('stays signed in when the stored account is from another version', async () => {
  await storeSession({ name: 'an older shape' });
  server.on('GET /me', refusal('database_unavailable'));
  await launch();
  const retry = await screen.findByRole('button', { name: 'Try again' });

  server.on('GET /me', sampleMe());
  await fireEventAsync.press(retry);
  await untilOn({ name: 'Browse' });
});

it('takes a new instructor to profile setup', async () => {
  await storeSession(sampleMe({ profile: null }));
  await launch();

  expect(await screen.findByLabelText(profile.firstName)).toBeOnTheScreen();
});

it('takes a reviewer without a profile to Settings, and offers one on the other tabs', async () => {
  await storeSession(sampleMe({ role: 'reviewer', profile: null }));
  await launch();
  await untilOn({ name: 'Settings' });

  await fireEventAsync.press(screen.getByText('Browse'));
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Create my profile' }));
  await untilOn({ name: 'ProfileEdit' });
});

it('opens a linked class after the sign-in that an ended session calls for', async () => {
  getLinkingURL.mockReturnValue(`releve:/${requestPagePath('request-1')}`);
  await storeSession(sampleMe());
  server.on('GET /me', refusal('unauthenticated'));
  server.on('POST /auth/refresh', refusal('invalid_credentials'));
  await launch();
  await untilWelcome();
  expect(clearInitialURL).not.toHaveBeenCalled();

  server.on('GET /me', sampleMe());
  server.on('GET /requests/request-1', sampleDetail());
  await act(async () => setTokens(sampleTokens));
  await untilOn({ name: 'Request', params: { id: 'request-1' } });
  await fireEventAsync.press(screen.getByRole('button', { name: 'Back' }));
  await untilOn({ name: 'Browse' });
});

it('forgets the open page at sign-out', async () => {
  getLinkingURL.mockReturnValue('releve://app/settings');
  await storeSession(sampleMe());
  await launch();
  await untilOn({ name: 'Settings' });
  await act(async () => signOut());

  await untilWelcome();
  expect(clearInitialURL).toHaveBeenCalled();
});

it('leaves no dialog over another screen', async () => {
  getLinkingURL.mockReturnValue('releve://app/settings');
  await storeSession(sampleMe());
  await launch();
  await press(settings.deletion.action);
  const question = () => screen.queryByText(settings.deletion.title, { includeHiddenElements: true });
  expect(question()).not.toBeNull();

  await act(async () => navigationRef.navigate('Credits'));
  expect(question()).toBeNull();
});

describe('a French account on an English device', () => {
  beforeEach(async () => {
    getLinkingURL.mockReturnValue('releve://app/settings');
    await storeSession(sampleMe({ profile: sampleProfile({ locale: 'fr' }) }));
    await launch();
    await untilOn({ name: 'Settings' });
  });

  it('sees French screens and stays French, even through an edit of the profile', async () => {
    server.on('PUT /me/profile', unreachable());
    await press('Modifier le profil');
    await press('Enregistrer');

    await waitFor(() => expect(server.calls('PUT /me/profile')).toMatchObject([{ body: { locale: 'fr' } }]));
    expect(server.calls('PUT /me/preferences')).toEqual([]);
  });

  it('leaves the device’s language to whoever comes next', async () => {
    await act(async () => signOut());
    await untilWelcome();
    expect(useLanguage.getState().locale).toBe('en');
  });

  it('sees the language that was picked there with 0.1', async () => {
    await screen.unmountAsync();
    await AsyncStorage.setItem('language', '"en"');
    await launch();
    await screen.findByText('Edit profile');
    expect(server.calls('PUT /me/preferences')).toEqual([]);
  });

  it('takes the language that its user picks, even if that must wait for the next start', async () => {
    server.on('PUT /me/preferences', refusal('database_unavailable'));
    await press('English', 'radio');
    await waitFor(() => expect(server.calls('PUT /me/preferences')).toHaveLength(1));
    await screen.unmountAsync();
    useLanguage.setState(useLanguage.getInitialState());

    server.on('PUT /me/preferences', sampleMe());
    await launch();
    await waitFor(() => expect(server.calls('PUT /me/preferences')[1]?.body).toEqual({ locale: 'en' }));
    await waitFor(() => expect(useLanguage.getState().isChoiceUnsent).toBe(false));
  });
});

it('tells a suspended account why, in place of the app, and lets it leave', async () => {
  await storeSession(sampleMe({ suspension: { since: '2027-03-01T09:00:00Z', reason: 'Three no-shows' } }));
  server.on('GET /operator', { name: 'Sample', email: 'operator@example.org' });
  server.on('DELETE /account', undefined);
  await launch();

  expect(await screen.findByText('Three no-shows')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
  await press(settings.deletion.action);
  await press(settings.deletion.confirm);
  await untilWelcome();
});
