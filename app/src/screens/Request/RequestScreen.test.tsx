import { requestSummarySchema } from '@releve/core';
import { act, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';
import { navigationRef } from '@/utils/navigationRef';
import { refusal, server, unreachable } from '../../../test/fakeServer';
import { stageLiveTests } from '../../../test/liveStage';
import {
  contact,
  COVER,
  coverButton,
  DETAIL,
  LOST,
  OPEN,
  open,
  startsAt,
  substitute,
  tap,
  WON,
} from '../../../test/requestPage';
import { sampleCard, sampleCertification, sampleMe, sampleProfile } from '../../../test/samples';

stageLiveTests();

describe('why not', () => {
  const withProfile = (fields) => ({ profile: sampleProfile(fields) });
  const holding = (...fields) => ({ certifications: fields.map(sampleCertification) });
  const other = {
    ...requestSummarySchema.parse(
      sampleCard({ id: 'other', venueName: 'Other gym', startsAt: '2027-06-15T15:30:00Z' }),
    ),
    kind: 'cover',
    version: 1,
  };

  test.each([
    [
      withProfile({ verificationStatus: 'pending' }),
      /pending review/,
      'See my certifications',
      'Certifications',
    ],
    [
      withProfile({ verificationStatus: 'none' }),
      /not verified yet/,
      'Add a certification',
      'CertificationNew',
    ],
    [
      withProfile({ verificationStatus: 'rejected' }),
      /was rejected/,
      'See my certifications',
      'Certifications',
    ],
    [holding({ discipline: 'aqua' }), /need an approved Yoga/, 'Add a certification', 'CertificationNew'],
    [holding({ expiresOn: '2027-06-14' }), /until 14 June 2027/, 'Add a certification', 'CertificationNew'],
    [
      holding({ discipline: 'pilates' }, { status: 'pending' }),
      /Yoga certification is awaiting review/,
      'See my certifications',
      'Certifications',
    ],
    [withProfile({ available: false }), /unavailable/, 'Change my availability', 'Availability'],
    [{ commitments: [other] }, /overlaps.*Other gym.*17:30–18:30/, 'See that class', 'Request'],
  ])(
    'case %#: the reason, the remedy, and the button once it is put right',
    async (account, reason, remedy, route) => {
      const { say, currentRoute } = await open(OPEN, { me: sampleMe(account) });
      expect(coverButton()).toBeDisabled();
      expect(screen.getByText(reason)).toBeTruthy();
      await tap(remedy);
      expect(currentRoute().name).toBe(route);
      act(() => navigationRef.goBack());

      server.on('GET /me', sampleMe());
      await say({ type: 'me.changed' });
      expect(coverButton()).toBeEnabled();
    },
  );

  test('offline, shows the listed card and disables the button', async () => {
    server.on('GET /me/timetable', unreachable());
    server.on('POST /requests/request-1/seen', unreachable());
    await open(unreachable(), { listed: [sampleCard({ startsAt })] });
    for (const text of ['Sample studio', '€35', 'Offline – may be outdated', /needs a connection/]) {
      expect(screen.getByText(text)).toBeTruthy();
    }
    expect(coverButton()).toBeDisabled();
  });

  test('a link to no class says so', async () => {
    await open(refusal('not_found'));
    expect(screen.getByText('This class cannot be found')).toBeTruthy();
  });
});

describe('the two parties', () => {
  test('the requester has no cover button, sees the substitute, and can cancel', async () => {
    const { say } = await open({ ...OPEN, mine: true });
    expect(screen.queryByText(COVER)).toBeNull();
    server.on(DETAIL, { ...LOST, mine: true, substitute, contact: { ...contact, phone: null } });
    await say({ type: 'me.changed' });
    for (const text of ['Sample B', 'Certified in Yoga, Aqua', 'E-mail'])
      expect(screen.getByText(text)).toBeTruthy();
    expect(screen.queryByText('Call')).toBeNull();

    server.on('POST /requests/request-1/cancel', unreachable());
    await tap('Cancel request');
    await tap('Yes, cancel it');
    expect(screen.getByText(/cannot be reached/)).toBeTruthy();
    server.on('POST /requests/request-1/cancel', { ...OPEN, mine: true, version: 3, status: 'cancelled' });
    await tap('Yes, cancel it');
    expect(screen.getByText('This class was cancelled')).toBeTruthy();
  });

  test('the substitute can withdraw, which opens the class again', async () => {
    await open(WON);
    server.on('POST /requests/request-1/withdraw', { ...OPEN, version: 3 });
    await tap('Withdraw');
    await tap('Yes, withdraw');
    expect(coverButton()).toBeEnabled();
  });

  test('whoever withdrew is not told that another was quicker', async () => {
    await open({ ...LOST, handedBack: true });
    expect(screen.getByText('You handed this back')).toBeTruthy();
    expect(screen.queryByText(/quicker/)).toBeNull();
  });

  test('withdrawal counts real hours across a clock change', async () => {
    jest.setSystemTime(new Date('2027-03-27T20:30:00+01:00'));
    await open({ ...WON, startsAt: '2027-03-28T09:00:00+02:00' });
    expect(screen.getByText('Ask to be released')).toBeTruthy();
    expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull();
  });

  test("a venue known only by its town keeps its own clock, and directions go by the address's text", async () => {
    const reunion = { timeZone: 'Indian/Reunion', city: 'Saint-Denis', precision: 'town' };
    await open({ ...WON, ...reunion, startsAt: '2027-06-15T14:00:00Z', venueAddress: '4 rue A & B' });
    expect(screen.getByText('18:00–19:00')).toBeTruthy();

    jest.mocked(openURL).mockRejectedValueOnce(new Error('No handler'));
    await tap('Directions', 'link');
    expect(jest.mocked(openURL).mock.lastCall[0]).toMatch(/=4%20rue%20A%20%26%20B%2C%20Saint-Denis$/);
    expect(screen.getByText(/No app on this device/)).toBeTruthy();
  });
});

test('a stored cover stops showing its private notes once the class has ended', async () => {
  await open({ ...WON, startsAt: '2027-06-14T07:00:00Z', privateNotes: 'Door 4821' });
  expect(screen.getByText('You covered')).toBeTruthy();
  expect(screen.queryByText('Door 4821')).toBeNull();
});

test.each([
  [
    'Share',
    OPEN,
    /^Cover needed: Yoga · Sample studio · .*18:00–19:00 · Paris · €35\nhttp.*\/app\/class\/request-1$/,
  ],
  [
    'Tell the club',
    { ...LOST, substitute },
    /^Sample B will cover my class: Yoga · Sample studio · .*18:00–19:00\.$/,
  ],
])('"%s" hands the system a line without the private notes', async (label, request, line) => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await open({ ...request, mine: true, privateNotes: 'Door 4821' });
  await tap(label);
  expect(share).toHaveBeenLastCalledWith({ message: expect.stringMatching(line) });
  expect(screen.queryByText(/Select this text/)).toBeNull();
});
