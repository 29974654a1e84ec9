import { MINUTE_MS, SECOND_MS } from '@releve/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { heldAnswer, refusal, server, timedOut, unreachable } from '../../../test/fakeServer';
import { covered, pageOf, pass, posted, stageLiveTests, startLive } from '../../../test/liveStage';
import { renderScreen, signInAs } from '../../../test/render';
import {
  sampleCard,
  sampleCertification,
  sampleDetail,
  sampleMe,
  sampleProfile,
} from '../../../test/samples';
import { RETRY_MS } from '../../live/listSync';
import { navigationRef } from '../../navigation/navigationRef';
import { RequestScreen } from './RequestScreen';

const COVER = "I'll cover this class";
const CONFIRMED = "You're confirmed";
const TAKEN = 'Already covered';
const DETAIL = 'GET /requests/request-1';
const CLAIM = 'POST /requests/request-1/claim';

/** Tuesday 18:00 in Paris. */
const startsAt = '2027-06-15T16:00:00Z';
const contact = { email: 'requester@example.org', phone: '+33612345678' };
const substitute = {
  firstName: 'Sample',
  lastName: 'B',
  photoUrl: null,
  certifiedDisciplines: ['yoga', 'aqua'],
};
const OPEN = sampleDetail({ startsAt });
const LOST = { ...OPEN, version: 2, status: 'covered' };
const WON = { ...LOST, myCover: true, contact, substitute };

const coverButton = () => screen.getByRole('button', { name: COVER });

async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(SECOND_MS);
}

async function open(detail, { me = sampleMe(), listed = [] } = {}) {
  signInAs(me);
  server.on('GET /requests', pageOf(listed));
  server.on(DETAIL, detail);
  const live = await startLive();
  await live.connect();
  const { currentRoute } = await renderScreen(RequestScreen, { me, params: { id: 'request-1' } });
  await pass(100);
  return { ...live, currentRoute };
}

/** The server does the work, and then `answer` is what the app gets. */
const onClaim = (after, answer = after) =>
  server.on(CLAIM, () => {
    server.on(DETAIL, after);
    return answer;
  });

stageLiveTests();

describe('claiming', () => {
  test('shows every field, and confirms only once the server has', async () => {
    await open({ ...OPEN, notes: 'Bring <b>mats</b> {{x}}' });
    const fields = ['Sample studio', 'Yoga', 'Tuesday 15 June', '18:00–19:00', '60 min', '€35', 'Requester'];
    for (const text of [...fields, OPEN.venueAddress, '2.4 km from your base', 'Bring <b>mats</b> {{x}}']) {
      expect(screen.getByText(text)).toBeTruthy();
    }
    const slow = heldAnswer();
    server.on(CLAIM, slow.answer);
    fireEvent.press(coverButton());
    await tap(COVER);
    await tap(COVER);
    expect(screen.queryByText(CONFIRMED)).toBeNull();
    expect(server.calls(CLAIM)).toMatchObject([{ params: { version: 1 } }]);

    server.on(DETAIL, WON);
    slow.give(WON);
    await pass(100);
    expect(screen.getByText(CONFIRMED)).toBeTruthy();
    expect(screen.getByText('+33 6 12 34 56 78 requester@example.org')).toBeTruthy();
    for (const link of ['Directions', 'Call', 'E-mail']) await tap(link, 'link');
    expect(jest.mocked(openURL).mock.calls.slice(-3).flat()).toEqual([
      Platform.OS === 'ios' ? 'maps://?daddr=48.863,2.368' : 'geo:0,0?q=48.863,2.368',
      'tel:+33612345678',
      'mailto:requester@example.org',
    ]);
  });

  test('the loser is told even if the class cannot be read again, and is led back', async () => {
    const { currentRoute } = await open(OPEN);
    onClaim(unreachable(), refusal('already_covered'));
    await tap(COVER);
    expect(screen.getByText(TAKEN)).toBeTruthy();

    await tap('Back to the list');
    expect(currentRoute().name).toBe('Tabs');
  });

  test.each([
    ['won', WON, CONFIRMED],
    ['lost', LOST, TAKEN],
    ['never arrived', OPEN, /did not get through/],
  ])('with no answer, finds out that the claim %s', async (_, truth, told) => {
    await open(OPEN);
    onClaim(unreachable(), unreachable());
    await tap(COVER);
    expect(screen.getByText(/No answer yet/)).toBeTruthy();

    server.on(DETAIL, truth);
    await pass(RETRY_MS);
    expect(screen.getByText(told)).toBeTruthy();
    expect(screen.queryByText(/No answer yet/)).toBeNull();
  });

  test('a winner who tries again after a lost answer is confirmed', async () => {
    await open(OPEN);
    onClaim(timedOut(), timedOut());
    await tap(COVER);
    onClaim(WON);
    await tap(COVER);
    expect(screen.getByText(CONFIRMED)).toBeTruthy();
  });

  test("one's own win, heard on the socket before its answer, is never shown as a loss", async () => {
    const { say } = await open(OPEN);
    onClaim(heldAnswer().answer);
    await tap(COVER);
    await say(covered('request-1'));
    expect(screen.queryByText(TAKEN)).toBeNull();
  });

  test('a refusal that the app did not foresee is shown until its cause is gone', async () => {
    const { say } = await open(OPEN);
    onClaim({ ...OPEN, coverBlock: 'overlap' }, refusal('overlap'));
    await tap(COVER);
    expect(screen.getByText(/overlaps another/)).toBeTruthy();

    server.on(DETAIL, OPEN);
    await say({ type: 'me.changed' });
    expect(screen.queryByText(/overlaps another/)).toBeNull();
  });

  test('an older reading does not undo a win', async () => {
    await open(OPEN);
    onClaim(OPEN, WON);
    await tap(COVER);
    expect(screen.getByText(CONFIRMED)).toBeTruthy();
  });

  test('follows the class as it is covered, reopened, won and cancelled', async () => {
    const { say } = await open(OPEN);
    server.on(DETAIL, LOST);
    await say(covered('request-1'));
    expect(screen.getByText(TAKEN)).toBeTruthy();

    server.on(DETAIL, { ...OPEN, version: 3 });
    await say(posted(sampleCard({ startsAt, version: 3 })));
    onClaim({ ...WON, version: 4 });
    await tap(COVER);
    server.on(DETAIL, { ...WON, version: 5, status: 'cancelled', contact: null });
    await say({ type: 'request.cancelled', id: 'request-1', version: 5 });
    expect(screen.getByText('You are no longer expected there.')).toBeTruthy();
    expect(screen.queryByText(CONFIRMED)).toBeNull();
  });

  test('warns, without blocking, inside 12 hours and outside the weekly slots', async () => {
    const me = sampleMe({ slots: [{ weekday: 1, startMin: 540, endMin: 1080 }] });
    await open({ ...OPEN, startsAt: '2027-06-14T16:00:00Z' }, { me });
    expect(screen.getByText(/cannot withdraw later/)).toBeTruthy();
    expect(screen.getByText(/outside your weekly time slots/)).toBeTruthy();
    expect(coverButton()).toBeEnabled();
  });

  test('closes when the class starts', async () => {
    await open({ ...OPEN, startsAt: '2027-06-14T08:01:00Z' });
    expect(coverButton()).toBeEnabled();
    await pass(MINUTE_MS);
    expect(screen.getByText('This class has already started')).toBeTruthy();
  });
});

describe('why not', () => {
  const withProfile = (fields) => ({ profile: sampleProfile(fields) });
  const holding = (...fields) => ({ certifications: fields.map(sampleCertification) });
  const other = {
    ...sampleCard({ id: 'other', venueName: 'Other gym', startsAt: '2027-06-15T15:30:00Z' }),
    kind: 'cover',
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
      holding({ status: 'pending' }),
      /Yoga certification is pending/,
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
    for (const text of ['Sample B', 'Aqua', 'E-mail']) expect(screen.getByText(text)).toBeTruthy();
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

  test('withdrawal counts real hours across a clock change', async () => {
    jest.setSystemTime(new Date('2027-03-27T20:30:00+01:00'));
    await open({ ...WON, startsAt: '2027-03-28T09:00:00+02:00' });
    expect(screen.getByText(/too late to withdraw.*contact Requester/)).toBeTruthy();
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
