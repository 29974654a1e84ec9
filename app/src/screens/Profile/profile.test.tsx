import { act, screen, waitFor } from '@testing-library/react-native';
import { useSession } from '@/stores/session';
import { heldAnswer, refusal, server, timedOut, unreachable } from '../../../test/fakeServer';
import { offerDocument, offerPhoto } from '../../../test/files';
import { AWKWARD_TEXT, fill, press, sees } from '../../../test/gestures';
import { pickDay } from '../../../test/pickers';
import { renderScreen } from '../../../test/render';
import { partsOf } from '../../../test/routeCheck';
import { sampleMe, samplePlace, sampleProfile } from '../../../test/samples';
import { ProfileEditScreen } from './ProfileEditScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';

const newcomer = sampleMe({ profile: null, certifications: [] });
const saved = sampleMe({ profile: sampleProfile({ verificationStatus: 'none' }), certifications: [] });

beforeEach(() => {
  server.on('GET /geo/suggest', { items: [] });
  server.on('GET /geo/resolve', samplePlace());
  server.on('PUT /me/profile', saved);
});

async function fillProfile() {
  await fill('First name', ' Sample ');
  await fill('Last name', AWKWARD_TEXT);
  await press('Yoga', 'checkbox');
  await fill('Home base address', '10 rue oberkampf paris');
}

describe('profile setup', () => {
  async function startSetup() {
    const onDone = jest.fn();
    await renderScreen(() => <ProfileSetupScreen onDone={onDone} />, { me: newcomer });
    return onDone;
  }

  it('names what is missing and sends nothing', async () => {
    await startSetup();
    await press('Continue');
    expect(await screen.findAllByText('This is required')).toHaveLength(4);
    expect(server.calls('PUT /me/profile')).toEqual([]);
  });

  it('saves the profile at its geocoded base, then takes a certification, showing progress', async () => {
    const onDone = await startSetup();
    await fillProfile();
    await fill('Phone (optional)', '06.12.34.56.78');
    await press('Continue');

    await fill('Certification number', '42');
    expect(server.calls('PUT /me/profile')[0].body).toEqual({
      firstName: 'Sample',
      lastName: AWKWARD_TEXT,
      phone: '+33612345678',
      disciplines: ['yoga'],
      baseLabel: '10 Rue Oberkampf 75011 Paris',
      baseLat: 48.863,
      baseLng: 2.368,
      radiusKm: 15,
      locale: 'en',
    });

    const upload = heldAnswer();
    server.on('POST /me/certifications', upload.answer);
    await fill('Issuer', 'Sample federation');
    await pickDay('Expiry date', '2099-06-30');
    offerDocument();
    await press('Choose a file');
    await sees('diploma.pdf');
    await press('Submit for review');
    await waitFor(() => expect(server.calls('POST /me/certifications')).toHaveLength(1));

    const [call] = server.calls('POST /me/certifications');
    expect(partsOf(call)).toMatchObject({ disciplines: 'yoga', number: '42', file: { name: 'diploma.pdf' } });
    await act(async () => call.config.onUploadProgress({ progress: 0.4 }));
    await sees('Sending: 40%');
    expect(onDone).not.toHaveBeenCalled();

    upload.give({ items: [] });
    await waitFor(() => expect(onDone).toHaveBeenCalled());
  });

  it('lets the certification wait', async () => {
    const onDone = await startSetup();
    await fillProfile();
    await press('Continue');
    await press('Add it later');
    expect(onDone).toHaveBeenCalled();
  });

  it('lets an account that has no profile yet delete itself', async () => {
    server.on('DELETE /account', undefined);
    await startSetup();
    await press('Delete account');
    await sees(/^Your e-mail address and sign-in details will be erased/);
    await press('Delete for good');
    await waitFor(() => expect(useSession.getState().tokens).toBeNull());
    expect(server.calls('DELETE /account')).toHaveLength(1);
  });

  it.each([
    [refusal('address_not_found'), 'Address not found, check it'],
    [refusal('address_ambiguous'), /Several towns match/],
  ])('says beside its field why an address cannot be placed (%#)', async (answer, message) => {
    server.on('GET /geo/resolve', answer);
    await startSetup();
    await fillProfile();
    await press('Continue');
    await sees(message);
    expect(server.calls('PUT /me/profile')).toEqual([]);
  });

  it('retries only what failed once the profile is saved', async () => {
    server.on('PUT /me/photo', timedOut());
    server.on('PUT /account/password', refusal('invalid', { password: 'password_too_common' }));
    await startSetup();
    await fillProfile();
    await fill('Password (optional)', 'password1234');
    offerPhoto();
    await press('Choose a photo');
    await sees('Remove this photo');

    await press('Continue');
    await sees(/Your profile is saved, except/);
    await sees(/taking too long/);

    server.on('PUT /me/photo', saved);
    await press('Continue');
    await sees(/too common/);

    server.on('PUT /account/password', undefined);
    await fill('Password (optional)', 'a rarer sample password');
    await press('Continue');
    await sees('Your certification');
    expect(server.calls('PUT /me/photo')).toHaveLength(2);
    expect(server.calls('PUT /account/password').at(-1).body).toEqual({
      password: 'a rarer sample password',
    });
  });
});

describe('editing a profile', () => {
  it('keeps the point of an address that was not touched, and goes back', async () => {
    const { currentRoute } = await renderScreen(ProfileEditScreen);
    await fill('Last name', 'B');
    await press('Save');
    await waitFor(() => expect(currentRoute().name).toBe('Previous'));
    expect(server.calls('GET /geo/resolve')).toEqual([]);
    expect(server.calls('PUT /me/profile')[0].body).toMatchObject({
      lastName: 'B',
      baseLat: 48.859,
      phone: null,
    });
  });

  it('keeps what was typed when the save fails, and asks before dropping it', async () => {
    server.on('PUT /me/profile', unreachable());
    const { currentRoute } = await renderScreen(ProfileEditScreen);
    await fill('Last name', 'B');
    await press('Save');
    await sees(/cannot be reached/);

    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('B');

    await press('Back');
    await press('Discard changes');
    expect(currentRoute().name).toBe('Previous');
  });

  it('shows the phone number in groups, and saves it unchanged', async () => {
    await renderScreen(ProfileEditScreen, {
      me: sampleMe({ profile: sampleProfile({ phone: '+33612345678' }) }),
    });
    expect(screen.getByLabelText('Phone (optional)')).toHaveDisplayValue('+33 6 12 34 56 78');
    await press('Save');
    await waitFor(() => expect(server.calls('PUT /me/profile')[0]?.body.phone).toBe('+33612345678'));
  });

  it('leaves an untouched form without a question', async () => {
    const { currentRoute } = await renderScreen(ProfileEditScreen);
    await press('Back');
    expect(currentRoute().name).toBe('Previous');
  });

  it('creates the profile of a reviewer who had none', async () => {
    await renderScreen(ProfileEditScreen, { me: { ...newcomer, role: 'reviewer' } });
    await fillProfile();
    await press('Save');
    await waitFor(() => expect(server.calls('PUT /me/profile')).toHaveLength(1));
  });
});
