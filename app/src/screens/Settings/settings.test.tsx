import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { useSession } from '@/stores/session';
import { refusal, server, unreachable } from '../../../test/fakeServer';
import { AWKWARD_TEXT, fill, press, sees } from '../../../test/gestures';
import { renderScreen } from '../../../test/render';
import { sampleMe, sampleProfile, sampleTokens } from '../../../test/samples';
import { CreditsScreen } from './CreditsScreen';
import { PasswordScreen } from './PasswordScreen';
import { SettingsTab } from './SettingsTab';

const isSignedIn = () => useSession.getState().tokens !== null;

describe('Settings', () => {
  it.each([
    ['Edit profile', 'ProfileEdit'],
    ['Availability', 'Availability'],
    ['Certifications', 'Certifications'],
    ['Password', 'Password'],
    ['Data credits', 'Credits'],
  ])('leads from "%s" to %s', async (row, route) => {
    const { currentRoute } = await renderScreen(SettingsTab);
    await press(row);
    expect(currentRoute().name).toBe(route);
  });

  it("names the operator, and opens the privacy page in the app's language", async () => {
    server.on('GET /operator', { name: AWKWARD_TEXT, email: 'data@example.org' });
    await renderScreen(SettingsTab, { locale: 'fr' });
    await sees(`Service exploité par ${AWKWARD_TEXT}`);
    await press('Confidentialité');
    await waitFor(() =>
      expect(openURL).toHaveBeenLastCalledWith(expect.stringMatching(/^http.*\/privacy\?lang=fr$/)),
    );
    await press('data@example.org');
    await waitFor(() => expect(openURL).toHaveBeenLastCalledWith('mailto:data@example.org'));
  });

  it('downloads my data to a file and shares it, or says why not', async () => {
    const download = jest
      .spyOn(File, 'downloadFileAsync')
      .mockRejectedValueOnce(new Error('UnableToDownload'));
    server.on('POST /auth/refresh', { ...sampleTokens, accessToken: 'fresh' });
    await renderScreen(SettingsTab);
    await press('Download my data');
    await sees(/went wrong/);
    await press('Download my data');
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
    expect(shareAsync.mock.calls[0][0]).toMatch(/Shared\/releve\.json$/);
    expect(download).toHaveBeenLastCalledWith(
      expect.stringMatching(/^http.*\/account\/export$/),
      expect.anything(),
      {
        headers: { Authorization: 'Bearer fresh' },
        idempotent: true,
      },
    );
  });

  it('shows an instructor their name and status, and no review queue', async () => {
    await renderScreen(SettingsTab, { me: sampleMe({ profile: sampleProfile({ lastName: AWKWARD_TEXT }) }) });
    await sees(`Sample ${AWKWARD_TEXT}`);
    await sees('Verified');
    expect(screen.queryByText('Review queue')).toBeNull();
  });

  it('leads a reviewer who has no profile to the queue', async () => {
    const { currentRoute } = await renderScreen(SettingsTab, {
      me: sampleMe({ role: 'reviewer', profile: null }),
    });
    expect(screen.queryByRole('switch')).toBeNull();
    await press('Review queue');
    expect(currentRoute().name).toBe('ReviewQueue');
  });

  it('changes language at once', async () => {
    await renderScreen(SettingsTab);
    await press('Français', 'radio');
    await sees('Supprimer le compte');
  });

  it('saves one switch, and puts back another that did not get through', async () => {
    server.on('PUT /me/preferences', ({ body }) => sampleMe({ profile: sampleProfile(body) }));
    await renderScreen(SettingsTab);
    await press('E-mails', 'switch');
    await screen.findByRole('switch', { name: 'E-mails', checked: false, disabled: false });
    expect(server.calls('PUT /me/preferences')[0].body).toEqual({ alertEmails: false });

    server.on('PUT /me/preferences', unreachable());
    await press('Banners', 'switch');
    await sees(/cannot be reached/);
    expect(screen.getByRole('switch', { name: 'Banners' })).toBeChecked();
  });

  it('signs out', async () => {
    await renderScreen(SettingsTab);
    await press('Sign out');
    expect(isSignedIn()).toBe(false);
  });

  it('deletes the account only once confirmed, and signs out only once it is deleted', async () => {
    server.on('DELETE /account', unreachable());
    await renderScreen(SettingsTab);
    await press('Delete account');
    expect(server.calls('DELETE /account')).toEqual([]);

    await press('Delete for good');
    await sees(/cannot be reached/);
    expect(isSignedIn()).toBe(true);

    server.on('DELETE /account', undefined);
    await press('Delete for good');
    await waitFor(() => expect(isSignedIn()).toBe(false));
  });
});

describe('the password', () => {
  const password = 'a long sample password';

  it('is refused beside a wrong current one', async () => {
    server.on('PUT /account/password', refusal('invalid', { currentPassword: 'wrong_password' }));
    await renderScreen(PasswordScreen, { me: sampleMe({ hasPassword: true }) });
    await fill('Current password', 'not this one');
    await fill('New password', password);
    await press('Save');
    await sees('This is not your current password');
    expect(server.calls('PUT /account/password')[0].body).toEqual({
      currentPassword: 'not this one',
      password,
    });
  });

  it.each([
    ['a first password', false, refusal('fresh_code_required')],
    ['a forgotten password', true, refusal('invalid', { currentPassword: 'required' })],
  ])('takes a mailed code for %s, without being typed again', async (_, hasPassword, staleAnswer) => {
    server.on('PUT /account/password', ({ token }) => (token === 'fresh' ? undefined : staleAnswer));
    server.on('POST /auth/code/request', {});
    server.on('POST /auth/code/verify', ({ body }) =>
      body.code === '123456'
        ? { accessToken: 'fresh', refreshToken: 'refresh-2' }
        : refusal('invalid_credentials'),
    );
    await renderScreen(PasswordScreen, { me: sampleMe({ hasPassword }) });
    await fill('New password', password);
    await press('Save');

    await fill('Six-digit code', '000000');
    await press('Confirm');
    await sees('This code is wrong or has expired.');
    await press('Send a new code');
    await waitFor(() => expect(screen.queryByText('This code is wrong or has expired.')).toBeNull());
    await fill('Six-digit code', '123 456');
    await press('Confirm');

    await sees('Password saved');
    expect(server.calls('POST /auth/code/request')).toHaveLength(2);
    expect(server.calls('PUT /account/password').at(-1).body).toEqual({ password });
  });
});

it('credits the address data', async () => {
  await renderScreen(CreditsScreen);
  for (const source of [/Etalab/, 'GeoNames', 'Base Adresse Nationale', /OpenStreetMap/]) await sees(source);
});
