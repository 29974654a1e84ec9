import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { Settings } from 'luxon';
import { VerificationBanner } from '@/certifications/VerificationBanner';
import { useClock } from '@/stores/clock';
import { heldAnswer, refusal, server, unreachable } from '../../../test/fakeServer';
import { offerDocument } from '../../../test/files';
import { AWKWARD_TEXT, press, sees } from '../../../test/gestures';
import { pickDay } from '../../../test/pickers';
import { renderScreen } from '../../../test/render';
import { partsOf } from '../../../test/routeCheck';
import { sampleCertification, sampleMe, sampleProfile } from '../../../test/samples';
import { CertificationNewScreen } from './CertificationNewScreen';
import { CertificationsScreen } from './CertificationsScreen';

const JUNE_30_AT_0030_IN_PARIS = new Date('2027-06-29T22:30:00Z');
const rejected = sampleCertification({ id: 'rejected', status: 'rejected', rejectReason: AWKWARD_TEXT });
const holding = (certifications, verificationStatus = 'verified') =>
  sampleMe({ certifications, profile: sampleProfile({ verificationStatus }) });

beforeEach(() => {
  useClock.setState({ now: JUNE_30_AT_0030_IN_PARIS });
  server.on('GET /me/documents/wait', { usualMinutes: 300 });
});
afterEach(() => Object.assign(Settings, { now: Date.now, defaultZone: 'system' }));

describe('the list', () => {
  it('invites a first certification', async () => {
    const { currentRoute } = await renderScreen(CertificationsScreen, { me: holding([], 'none') });
    await sees('No certification yet');
    await press('Add a certification');
    expect(currentRoute().name).toBe('CertificationNew');
  });

  it('holds a certification valid through its last day at the base', async () => {
    const lastDay = sampleCertification({ expiresOn: '2027-06-30' });
    const dayAfter = sampleCertification({
      id: 'old',
      fileUrl: '/files/old',
      discipline: 'hiit',
      expiresOn: '2027-06-29',
    });
    await renderScreen(CertificationsScreen, { me: holding([lastDay, dayAfter]) });
    const [first, second] = screen.getAllByTestId('certification');
    expect(first).toHaveTextContent(/Approved.*Valid until 30 June 2027/);
    expect(second).toHaveTextContent(/Expired on 29 June 2027.*Renew/);
  });

  it('shows a rejection’s reason as text, and offers to send another document', async () => {
    const { currentRoute } = await renderScreen(CertificationsScreen, { me: holding([rejected]) });
    await sees(`Reason: ${AWKWARD_TEXT}`);
    await press('Replace');
    await press('Change the details too');
    expect(currentRoute()).toMatchObject({ name: 'CertificationNew', params: { replacedId: 'rejected' } });
  });

  it('offers nothing on one that has been sent again', async () => {
    const again = sampleCertification({
      status: 'pending',
      fileUrl: '/files/again',
      createdAt: '2027-02-01T09:00:00.000Z',
    });
    await renderScreen(CertificationsScreen, { me: holding([rejected, again]) });
    const [newest, older] = screen.getAllByTestId('certification');
    expect(newest).toHaveTextContent(/Pending review/);
    expect(within(older).queryByText('Replace')).toBeNull();
  });

  it('replaces what is not approved of a document, through a refused file and a lost connection', async () => {
    const route = 'POST /me/certifications';
    await renderScreen(CertificationsScreen, {
      me: holding([rejected, sampleCertification({ discipline: 'hiit' })]),
    });
    expect(screen.getByTestId('certification')).toHaveTextContent(/HIITApproved.*YogaRejected/);
    await press('Replace');
    for (const [answer, text] of [
      [refusal('unsupported_file', { file: 'file_locked' }), /needs a password/],
      [unreachable(), /^Try again$/],
    ] as const) {
      server.on(route, answer);
      offerDocument();
      await press('Choose a file');
      await sees(text);
    }
    server.on(route, { items: [] });
    await press('Try again');
    await waitFor(() => expect(screen.queryByText('Replace the document')).toBeNull());
    expect(partsOf(server.calls(route)[2])).toMatchObject({ disciplines: 'yoga', replaces: 'document-1' });
  });

  it('replaces an approved document in two taps', async () => {
    server.on('POST /me/certifications', { items: [] });
    await renderScreen(CertificationsScreen);
    offerDocument();
    await press('Replace');
    await sees(/stays valid until the new one is approved/);
    await press('Choose a file');
    await waitFor(() => expect(screen.queryByText('Replace the document')).toBeNull());
    expect(partsOf(server.calls('POST /me/certifications')[0])).toMatchObject({
      disciplines: 'yoga',
      replaces: 'document-1',
    });
  });

  it('stops sending a replacement when it is cancelled', async () => {
    const route = 'POST /me/certifications';
    server.on(route, heldAnswer().answer);
    await renderScreen(CertificationsScreen);
    offerDocument();
    await press('Replace');
    await press('Choose a file');
    await waitFor(() =>
      expect(server.calls(route)).toMatchObject([{ config: { signal: { aborted: false } } }]),
    );
    await sees(/^Sending/);
    await press('Cancel');
    expect(screen.queryByText('Replace the document')).toBeNull();
    expect(server.calls(route)[0].config.signal.aborted).toBe(true);
  });

  it('offers no Cancel once a deletion has been sent', async () => {
    const deletion = heldAnswer();
    server.on('DELETE /me/documents/document-1', deletion.answer);
    await renderScreen(CertificationsScreen);
    await press('Delete the document');
    await press('Yes, delete');
    await screen.findByRole('button', { name: 'Cancel', disabled: true });
    await fireEventAsync(screen.getByText('Delete this document?'), 'requestClose');
    await sees('Delete this document?');
    deletion.give(undefined);
    await waitFor(() => expect(screen.queryByText('Delete this document?')).toBeNull());
  });

  it('says why a document that a cover rests on cannot be deleted', async () => {
    server.on('DELETE /me/documents/document-1', refusal('in_use'));
    await renderScreen(CertificationsScreen);
    await press('Delete the document');
    await press('Yes, delete');
    await sees(/One of your covers rests on this document/);
  });
});

describe('the form', () => {
  async function renew() {
    const shown = await renderScreen(CertificationNewScreen, { params: { replacedId: 'certification-1' } });
    offerDocument();
    await press('Choose a file');
    await sees('diploma.pdf');
    return shown;
  }

  it('stores 30 June as 30 June when it is picked at 00:30', async () => {
    Object.assign(Settings, { now: () => JUNE_30_AT_0030_IN_PARIS.getTime(), defaultZone: 'Europe/Paris' });
    server.on('POST /me/certifications', { items: [] });
    const { currentRoute } = await renew();
    await pickDay('Expiry date', '2027-06-30');
    await press('Submit for review');
    await waitFor(() => expect(currentRoute().name).toBe('Previous'));
    expect(partsOf(server.calls('POST /me/certifications')[0])).toMatchObject({
      disciplines: 'yoga',
      number: 'SAMPLE-1',
      issuer: 'Sample federation',
      expiresOn: '2027-06-30',
    });
  });

  it('ticks every discipline of a rejected document, except one that was approved', async () => {
    const me = holding([
      rejected,
      { ...rejected, id: 'b', discipline: 'pilates' },
      { ...rejected, id: 'c', discipline: 'hiit', status: 'pending' },
      { ...rejected, id: 'd', discipline: 'aqua', status: 'approved' },
      { ...rejected, id: 'e', discipline: 'aqua', fileUrl: '/files/another' },
    ]);
    await renderScreen(CertificationNewScreen, { me, params: { replacedId: 'rejected' } });
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
    for (const name of ['Yoga', 'Pilates', 'HIIT'])
      expect(screen.getByRole('checkbox', { name })).toBeChecked();
  });

  it('refuses a past day and a missing document before any upload', async () => {
    const me = holding([{ ...rejected, expiresOn: '2027-06-29' }]);
    await renderScreen(CertificationNewScreen, { me, params: { replacedId: 'rejected' } });
    await press('Submit for review');
    await sees('This date has already passed');
    await sees('This is required');
    expect(server.calls('POST /me/certifications')).toEqual([]);
  });

  it.each([
    ['file_unreadable', 'This file is damaged and cannot be read'],
    ['file_locked', 'This PDF needs a password: send a copy without one, or a photo of the document'],
  ] as const)('shows why the server refused a file (%s), and keeps the rest', async (file, reason) => {
    server.on('POST /me/certifications', refusal('unsupported_file', { file }));
    await renew();
    await pickDay('Expiry date', '2029-06-30');
    await press('Submit for review');
    await sees(reason);
    await sees('30 June 2029');
  });

  it('tells a full account how to make room', async () => {
    server.on('POST /me/certifications', refusal('too_many_documents'));
    await renew();
    await pickDay('Expiry date', '2029-06-30');
    await press('Submit for review');
    await sees(/limit of 30 documents.*Delete one/);
  });
});

describe('the banner', () => {
  it.each([
    ['none', [], 'Add a certification'],
    [
      'pending',
      [sampleCertification({ status: 'pending', createdAt: '2027-06-29T22:10:00.000Z' })],
      /Sent 20 min ago. Lately, reviews have taken about 5 h./,
    ],
    ['rejected', [rejected], `Reason: ${AWKWARD_TEXT}`],
  ])('explains the status %s', async (status, certifications, text) => {
    await renderScreen(VerificationBanner, { me: holding(certifications, status) });
    await sees(text);
  });

  const expired = sampleCertification({ id: 'expired', expiresOn: '2027-06-29' });
  const renewal = { fileUrl: '/files/renewal', createdAt: '2027-06-01T09:00:00.000Z' };

  it('offers to renew once every certification has expired', async () => {
    const { currentRoute } = await renderScreen(VerificationBanner, { me: holding([expired]) });
    await sees('Your certifications have expired');
    await press('Renew');
    expect(currentRoute()).toMatchObject({ name: 'CertificationNew', params: { replacedId: 'expired' } });
  });

  it.each([
    ['pending', 'Pending review'],
    ['rejected', 'Certification rejected'],
  ])('follows a renewal that is %s', async (status, text) => {
    await renderScreen(VerificationBanner, { me: holding([expired, { ...rejected, ...renewal, status }]) });
    await sees(text);
  });

  it('is gone once verified', async () => {
    await renderScreen(VerificationBanner);
    expect(screen.queryByText(/./)).toBeNull();
  });
});
