import AsyncStorage from '@react-native-async-storage/async-storage';
import { HOUR_MS } from '@releve/core';
import { getItemAsync } from 'expo-secure-store';
import { useSession } from '@/stores/session';
import { heldAnswer, refusal, server, timedOut, unreachable } from '../../test/fakeServer';
import { pass } from '../../test/liveStage';
import { signInAs } from '../../test/render';
import { sampleMe, sampleProfile, sampleTokens } from '../../test/samples';
import { saveAvailability, savePreferences } from './profile';
import { refreshMe, signOut } from './session';

beforeEach(() => signInAs());

describe('answers about the account that cross', () => {
  const UNAVAILABLE = sampleMe({ profile: sampleProfile({ available: false }) });
  const me = () => useSession.getState().me;
  const goUnavailable = () => saveAvailability({ available: false, slots: [] });

  /** Sends a call whose answer is held, and returns the function that lets it arrive. */
  async function delayed(route, call) {
    const { answer, give } = heldAnswer();
    server.on(route, answer);
    void call();
    await pass();
    return (body) => {
      give(body);
      return pass();
    };
  }

  it('keep the newer of two readings', async () => {
    const answerFirst = await delayed('GET /me', refreshMe);
    server.on('GET /me', sampleMe({ unreadCount: 2 }));
    await refreshMe();
    await answerFirst(sampleMe({ unreadCount: 1 }));

    expect(me().unreadCount).toBe(2);
  });

  it('do not let a reading from before a save undo it', async () => {
    const answerReading = await delayed('GET /me', refreshMe);
    server.on('PUT /me/availability', UNAVAILABLE);
    await goUnavailable();
    await answerReading(sampleMe());

    expect(me()).toEqual(UNAVAILABLE);
    expect(server.calls('GET /me')).toHaveLength(1);
  });

  it('do not let a reading that overtook a save undo it', async () => {
    const answerSave = await delayed('PUT /me/availability', goUnavailable);
    const answerReading = await delayed('GET /me', refreshMe);
    server.on('GET /me', unreachable());
    await answerSave(UNAVAILABLE);
    await answerReading(sampleMe());

    expect(me()).toEqual(UNAVAILABLE);
  });

  it.each([
    ['GET /me', refreshMe],
    ['PUT /me/preferences', () => savePreferences({ alertEmails: false })],
  ])("do not let a save's late answer undo what %s said since", async (route, call) => {
    const latest = sampleMe({ profile: sampleProfile({ available: false, alertEmails: false }) });
    const answerSave = await delayed('PUT /me/availability', goUnavailable);
    server.on('GET /me', latest);
    server.on(route, latest);
    await call();
    await answerSave(UNAVAILABLE);

    expect(me()).toEqual(latest);
  });
});

describe('signing out', () => {
  const SIGN_OUT = 'POST /auth/signout';
  const tokensSent = () => server.calls(SIGN_OUT).map(({ token }) => token);

  it('revokes the session even with an expired access token', async () => {
    server.on(SIGN_OUT, ({ token }) => (token === 'access-2' ? '' : refusal('unauthenticated')));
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
    server.on(SIGN_OUT, '');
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
