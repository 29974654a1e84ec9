import AsyncStorage from '@react-native-async-storage/async-storage';
import { HOUR_MS } from '@releve/core';
import { getItemAsync } from 'expo-secure-store';
import { useSession } from '@/stores/session';
import { refusal, server, timedOut, unreachable } from '../../test/fakeServer';
import { pass } from '../../test/liveStage';
import { signInAs } from '../../test/render';
import { sampleTokens } from '../../test/samples';
import { signOut } from './session';

beforeEach(() => signInAs());

describe('signing out', () => {
  const SIGN_OUT = 'POST /auth/signout';
  const tokensSent = () => server.calls(SIGN_OUT).map(({ token }) => token);

  it('revokes the session even with an expired access token', async () => {
    server.on(SIGN_OUT, ({ token }) => (token === 'access-2' ? undefined : refusal('unauthenticated')));
    server.on('POST /auth/refresh', { ...sampleTokens, accessToken: 'access-2' });
    signOut();
    await pass(HOUR_MS);

    expect(tokensSent()).toEqual(['access-1', 'access-2']);
    expect(useSession.getState().tokens).toBeNull();
  });

  it.each([
    ['is unreachable', unreachable()],
    ['is too slow', timedOut()],
    ['has lost its database', refusal('database_unavailable')],
  ])('stores nothing while the server %s, and revokes the session once it is back', async (_, answer) => {
    server.on(SIGN_OUT, answer);
    signOut();
    await pass(HOUR_MS);
    expect([await getItemAsync('tokens'), await AsyncStorage.getAllKeys()]).toEqual([null, []]);

    const failed = tokensSent().length;
    server.on(SIGN_OUT, undefined);
    await pass(HOUR_MS);
    expect(tokensSent().slice(failed)).toEqual(['access-1']);
  });

  it('does not insist when the session has ended already', async () => {
    server.on(SIGN_OUT, refusal('unauthenticated'));
    server.on('POST /auth/refresh', refusal('invalid_credentials'));
    signOut();
    await pass(HOUR_MS);

    expect(tokensSent()).toEqual(['access-1']);
  });
});
