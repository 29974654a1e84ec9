import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import { Providers } from '@/components/Providers';
import { useSession } from '@/stores/session';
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
