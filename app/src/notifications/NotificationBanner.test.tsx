import { serverMessageSchema } from '@releve/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { endSession } from '@/stores/session';
import { navigationRef } from '@/utils/navigationRef';
import { server } from '../../test/fakeServer';
import { pass, stageLiveTests, startLive } from '../../test/liveStage';
import { renderScreen, signInAs } from '../../test/render';
import { sampleCertification, sampleMe, sampleNotification, sampleProfile } from '../../test/samples';
import { localChannel } from './localChannel';
import { NotificationBanner, BANNER_MS } from './NotificationBanner';
import { enableBanners } from './permission';
import { presentationOf } from './presentation';

const phone = jest.mocked(Notifications);

const NOTIFICATION = sampleNotification({}, { startsAt: '2027-06-15T16:00:00Z' });
const LINE = 'Yoga · Sample studio · Tue 15 Jun · 18:00–19:00';
const OPENED = { name: 'Request', params: { id: 'request-1' } };
const tapOn = (data) => ({ notification: { request: { content: { data } } } });

async function listen(status, me = sampleMe()) {
  phone.getPermissionsAsync.mockResolvedValue({ status });
  const { currentRoute } = await renderScreen(NotificationBanner, { me });
  const { connect, say } = await startLive();
  await connect();
  return {
    currentRoute,
    notify: (fields?) => say({ type: 'notification.new', notification: { ...NOTIFICATION, ...fields } }),
  };
}

stageLiveTests();
beforeEach(() => jest.clearAllMocks());

test.each([
  ['iOS', 'undetermined'],
  ['Android', 'denied'],
])('makes the channel, then asks once, when %s has never prompted and says %s', async (_, status) => {
  signInAs();
  phone.getPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });
  await localChannel.register();
  await localChannel.register();

  const [channelMade] = phone.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(phone.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(phone.requestPermissionsAsync.mock.invocationCallOrder[0]).toBeGreaterThan(channelMade);
});

test("shows the phone's banner, whose tap opens the class and marks the alert read", async () => {
  const { notify, currentRoute } = await listen('granted');
  await notify();
  const [[{ content }]] = phone.scheduleNotificationAsync.mock.calls;
  expect(content).toMatchObject({ title: 'New class nearby', body: `${LINE} · €35` });
  expect(screen.queryByTestId('alert-banner')).toBeNull();

  await act(async () => phone.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn(content.data)));
  await pass();
  expect(currentRoute()).toMatchObject(OPENED);
  expect(server.calls('POST /me/notifications/read')).toMatchObject([{ body: { ids: ['notification-1'] } }]);
});

test('opens the class whose banner started the app', async () => {
  phone.getLastNotificationResponse.mockReturnValueOnce(tapOn({ id: 'notification-1', link: OPENED }));
  const { currentRoute } = await listen('granted');
  expect(currentRoute()).toMatchObject(OPENED);
});

test('when denied, shows a banner of its own for a while, and does not ask again', async () => {
  const { notify, currentRoute } = await listen('denied');
  await notify();
  expect(screen.getByText('New class nearby')).toBeTruthy();
  await pass(BANNER_MS);
  expect(screen.queryByTestId('alert-banner')).toBeNull();

  await notify({ id: 'notification-2' });
  fireEvent.press(screen.getByText('New class nearby'));
  await pass();
  expect(currentRoute()).toMatchObject(OPENED);
  expect(phone.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(phone.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('its own banner goes when that class is opened another way', async () => {
  const { notify } = await listen('denied');
  const banner = () => screen.queryByTestId('alert-banner', { includeHiddenElements: true });
  await notify();
  await act(async () => navigationRef.navigate('Request', { id: 'another' }));
  expect(banner()).toBeTruthy();

  await act(async () => navigationRef.navigate(OPENED.name, OPENED.params));
  expect(banner()).toBeNull();
});

test("the switch silences new classes, never news of one's own", async () => {
  const { notify } = await listen('granted', sampleMe({ profile: sampleProfile({ alertBanners: false }) }));
  await notify();
  await notify({ kind: 'cancelled' });
  expect(phone.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'Class cancelled', body: LINE } }],
  ]);
});

test('a kind that only a newer server knows passes the socket, and gets a plain banner', async () => {
  const { notify } = await listen('granted');
  const message = { type: 'notification.new', notification: { ...NOTIFICATION, kind: 'future' } };
  await notify(serverMessageSchema.parse(message).notification);
  expect(phone.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'News from Relève', body: LINE } }],
  ]);
});

test("an account's banners leave with it", async () => {
  await listen('granted');
  await act(async () => endSession());
  expect(phone.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 1, 0],
  [false, 0, 1],
])(
  'enabling, when the phone can ask again (%s), prompts or opens its settings',
  async (canAskAgain, prompts, visits) => {
    phone.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });
    await enableBanners();
    expect(phone.requestPermissionsAsync).toHaveBeenCalledTimes(prompts);
    expect(openSettings).toHaveBeenCalledTimes(visits);
  },
);

test.each([
  ['certification_reviewed', {}, 'Certification approved', 'You can now cover Yoga classes.'],
  [
    'certification_reviewed',
    { status: 'rejected', rejectReason: 'Blurred' },
    'Certification rejected',
    'Yoga · Blurred',
  ],
  [
    'certification_expiring',
    { expiresOn: '2027-06-30' },
    'Certification expiring soon',
    'ends on 30 June 2027',
  ],
])('words %s with %j', (kind, fields, title, body) => {
  const notification = sampleNotification({
    kind,
    requestId: null,
    request: null,
    certification: sampleCertification(fields),
  });
  expect(presentationOf(notification, 'en')).toMatchObject({ title, body: expect.stringContaining(body) });
});
