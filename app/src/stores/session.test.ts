import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { sampleMe, sampleTokens } from '../../test/samples';
import { restoreSession, setTokens, useSession } from './session';

async function tokensAfterLaunch() {
  useSession.setState(useSession.getInitialState());
  await restoreSession();
  return useSession.getState().tokens;
}

describe('with tokens in the Keychain', () => {
  beforeEach(() => setItemAsync('tokens', JSON.stringify(sampleTokens)));

  it('a reinstalled app starts signed out, and erases them', async () => {
    expect(await tokensAfterLaunch()).toBeNull();
    expect(await getItemAsync('tokens')).toBeNull();
  });

  it('an app upgraded from 0.1.0 stays signed in', async () => {
    await AsyncStorage.setItem('account:me', JSON.stringify(sampleMe()));
    expect(await tokensAfterLaunch()).toEqual(sampleTokens);
  });

  it('an app that cannot read its storage stays signed in', async () => {
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('The storage is busy.'));
    expect(await tokensAfterLaunch()).toEqual(sampleTokens);
  });
});

it('stays signed in when closed between a sign-in and the first description of the account', async () => {
  await tokensAfterLaunch();
  setTokens(sampleTokens);
  expect(await tokensAfterLaunch()).toEqual(sampleTokens);
});
