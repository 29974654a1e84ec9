import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { deleteAccount } from '@/api/account';
import { Providers } from '@/components/Providers';
import { endSession, setTokens, useSession } from '@/stores/session';
import { refusal, server, timedOut } from '../../../test/fakeServer';
import { fill, press, sees } from '../../../test/gestures';
import { sampleTokens } from '../../../test/samples';
import { WelcomeScreen } from './WelcomeScreen';

const bodiesOf = (route) => server.calls(route).map(({ body }) => body);
const untilSignedIn = () => waitFor(() => expect(useSession.getState().tokens).toEqual(sampleTokens));

beforeEach(async () => {
  server.on('POST /auth/code/request', {});
  await renderAsync(<WelcomeScreen />, { wrapper: Providers });
  await fill('E-mail', ' Sample@Example.ORG ');
});

it('signs in with a code, however it and the address are spaced', async () => {
  server.on('POST /auth/code/verify', sampleTokens);
  await press('Send me a code');
  await fill('Six-digit code', '123 456');
  await press('Sign in');

  await untilSignedIn();
  expect(bodiesOf('POST /auth/code/request')).toEqual([{ email: 'sample@example.org', locale: 'en' }]);
  expect(bodiesOf('POST /auth/code/verify')).toEqual([{ email: 'sample@example.org', code: '123456' }]);
});

it('asks for one code when the form is sent twice at once', async () => {
  const { onSubmitEditing } = screen.getByLabelText('E-mail').props;
  await act(async () => [onSubmitEditing(), onSubmitEditing()]);
  await sees(/We sent a code/);
  expect(bodiesOf('POST /auth/code/request')).toHaveLength(1);
});

it.each([
  [9, /We sent a code to sample@example.org/],
  [11, 'Send me a code'],
])('reopened %i minutes after asking for a code, shows %s', async (minutes, text) => {
  await press('Send me a code');
  await sees(/We sent a code/);
  await screen.unmountAsync();
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await renderAsync(<WelcomeScreen />, { wrapper: Providers });
  await sees(text);
});

it.each([
  ['succeeds', undefined, 'Your account has been deleted.'],
  ['succeeds after the socket has ended the session', () => endSession(), 'Your account has been deleted.'],
  ['meets an ended session', refusal('unauthenticated'), /before the deletion could be confirmed/],
])('says so when a deletion %s', async (_, answer, text) => {
  server.on('DELETE /account', answer);
  server.on('POST /auth/refresh', refusal('invalid_credentials'));
  await act(async () => setTokens(sampleTokens));
  await act(deleteAccount);
  await sees(text);
  expect(useSession.getState().tokens).toBeNull();
});

it('offers a new code or another address after a wrong code', async () => {
  server.on('POST /auth/code/verify', refusal('invalid_credentials'));
  await press('Send me a code');
  await fill('Six-digit code', '000000');
  await press('Sign in');
  await sees('This code is wrong or has expired.');

  await press('Send a new code');
  await sees('We sent a new code to sample@example.org.');
  expect(screen.queryByText('This code is wrong or has expired.')).toBeNull();

  await press('Use another e-mail');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('sample@example.org');
});

it.each([
  [refusal('invalid_credentials'), 'Wrong e-mail or password.'],
  [timedOut(), 'The server is taking too long to answer. Try again.'],
])('keeps a password that failed, to be tried again (%#)', async (answer, message) => {
  server.on('POST /auth/signin', answer);
  await press('Password', 'radio');
  await fill('Password', 'a sample password');
  await press('Sign in');
  await sees(message);

  server.on('POST /auth/signin', sampleTokens);
  await press('Sign in');
  await untilSignedIn();
  expect(bodiesOf('POST /auth/signin').at(-1)).toEqual({
    email: 'sample@example.org',
    password: 'a sample password',
  });
});

it('switches language, errors included, and remembers the choice', async () => {
  await fill('E-mail', 'sample');
  await press('Send me a code');
  await sees(/Enter an e-mail address/);
  await press('Français', 'radio');

  await sees(/Saisissez une adresse e-mail/);
  expect(await AsyncStorage.getItem('language')).toBe('"fr"');
  expect(bodiesOf('POST /auth/code/request')).toEqual([]);
});
