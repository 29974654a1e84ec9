import { certificationSummarySchema, receivedNotificationSchema, requestSummarySchema } from '@releve/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { getPermissionsAsync } from 'expo-notifications';
import { server } from '../../../test/fakeServer';
import { AWKWARD_TEXT, press, sees } from '../../../test/gestures';
import { renderScreen } from '../../../test/render';
import { lastPage, sampleCertification, sampleMe, sampleNotification } from '../../../test/samples';
import { NotificationsScreen } from './NotificationsScreen';

const SENT_AT = '2027-01-05T12:00:00.000Z';
const notification = (id, overrides = {}) =>
  sampleNotification({ id, ...overrides }, { venueName: AWKWARD_TEXT });
const idsMarked = () => server.calls('POST /me/notifications/read').flatMap(({ body }) => body.ids);

beforeEach(() => server.on('POST /me/notifications/read', undefined));

it('opens the class of a tapped notification and marks only that one as read', async () => {
  server.on('GET /me/notifications', lastPage(notification('n2', { kind: 'cancelled' }), notification('n1')));
  const { currentRoute } = await renderScreen(NotificationsScreen, { me: sampleMe({ unreadCount: 2 }) });
  expect(await screen.findAllByText(AWKWARD_TEXT, { exact: false })).toHaveLength(2);
  expect(screen.getAllByText('Unread')).toHaveLength(2);

  await press('Class cancelled');
  expect(currentRoute()).toMatchObject({ name: 'Request', params: { id: 'request-1' } });
  await waitFor(() => expect(idsMarked()).toEqual(['n2']));
});

it('opens the certifications from news of one', async () => {
  const about = {
    kind: 'certification_reviewed',
    requestId: null,
    request: null,
    certification: certificationSummarySchema.parse(sampleCertification()),
  };
  server.on('GET /me/notifications', lastPage(notification('n1', about)));
  const { currentRoute } = await renderScreen(NotificationsScreen);
  await press('Certification approved');
  expect(currentRoute().name).toBe('Certifications');
});

it('shows a kind that only a newer server knows as a plain line, which opens its class if it has one', async () => {
  const aboutAccount = notification('n2', { kind: 'future', requestId: null, request: null });
  const future = [aboutAccount, notification('n1', { kind: 'future' })];
  server.on('GET /me/notifications', lastPage(...receivedNotificationSchema.array().parse(future)));
  const { currentRoute } = await renderScreen(NotificationsScreen);
  expect(await screen.findAllByText('News from Relève')).toHaveLength(2);
  await sees('Update the app to read it.');

  fireEvent.press(screen.getByText(AWKWARD_TEXT, { exact: false }));
  expect(currentRoute()).toMatchObject({ name: 'Request', params: { id: 'request-1' } });
  await waitFor(() => expect(idsMarked()).toEqual(['n1']));
});

it('leads with the class, and says which ones are gone', async () => {
  const withStatus = (id, status, overrides = {}) => {
    const sample = sampleNotification({ id, ...overrides });
    return { ...sample, request: { ...sample.request, status } };
  };
  const batch = { batchId: 'batch-1', classCount: 3 };
  const former = { startsAt: SENT_AT, timeZone: 'Europe/Paris', payCents: 3500 };
  const lines = [
    [withStatus('n1', 'open'), /^Yoga · .*\d\d:\d\d[^·]+ · 1.2\skm · €35(?!.*(Covered|Past))/],
    [withStatus('n2', 'covered'), /Covered/],
    [withStatus('n3', 'cancelled'), /Cancelled/],
    [sampleNotification({ id: 'n4' }, { startsAt: '2020-01-01T10:00:00.000Z' }), /Past/],
    [withStatus('n5', 'covered', { ...batch, openCount: 2 }), /3 new classes(?!.*(Covered|None left))/],
    [withStatus('n6', 'covered', { ...batch, openCount: 0 }), /None left/],
    [withStatus('n7', 'covered', { kind: 'withdrawn' }), /^Yoga.*Your substitute withdrew.*Covered/],
    [withStatus('n8', 'covered', { kind: 'covered' }), /Your class is covered(?!.*Covered)/],
    [
      withStatus('n9', 'cancelled', { kind: 'removed', reason: 'An advert' }),
      /removed.*An advert(?!.*Cancelled)/,
    ],
    [
      withStatus('n10', 'covered', { kind: 'changed', reopened: true, former }),
      /no longer cover it.*Covered/,
    ],
  ];
  server.on('GET /me/notifications', lastPage(...lines.map(([line]) => line)));
  await renderScreen(NotificationsScreen);
  const cards = await screen.findAllByTestId('notification');
  lines.forEach(([, text], index) => expect(cards[index]).toHaveTextContent(text));
});

it.each([
  ['an alert for a class that I won', {}, 'covered', true, /€35.*Your cover/],
  [
    'a reminder of my cover',
    { kind: 'cover_reminder' },
    'covered',
    true,
    /coming up(?!.*(Covered|Your cover))/,
  ],
  [
    'a reminder of what another now covers',
    { kind: 'cover_reminder' },
    'covered',
    false,
    /coming up.*Covered/,
  ],
  ['news of a substitute who then withdrew', { kind: 'covered' }, 'open', false, /is covered.*Open again/],
])('%s says where the class stands for me now', async (_, fields, status, isMyCover, text) => {
  const sample = sampleNotification(fields);
  const cover = { ...requestSummarySchema.parse(sample.request), kind: 'cover', version: 2 };
  server.on('GET /me/notifications', lastPage({ ...sample, request: { ...sample.request, status } }));
  await renderScreen(NotificationsScreen, { me: sampleMe({ commitments: isMyCover ? [cover] : [] }) });
  expect(await screen.findByTestId('notification')).toHaveTextContent(text);
});

it('marks all as read in one call, up to the newest on show', async () => {
  server.on('GET /me/notifications', lastPage(notification('n1')));
  server.on('POST /me/notifications/read-all', undefined);
  await renderScreen(NotificationsScreen, { me: sampleMe({ unreadCount: 500 }) });
  await sees('Unread');
  server.on('GET /me', sampleMe());
  await press('Mark all as read');
  await waitFor(() => expect(screen.queryByText('Mark all as read')).toBeNull());
  expect(server.calls('POST /me/notifications/read-all')).toMatchObject([{ params: { until: SENT_AT } }]);
});

it('suggests turning on notifications that were denied', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  server.on('GET /me/notifications', lastPage());
  await renderScreen(NotificationsScreen);
  await sees('No notifications yet');
  await press('Turn on notifications');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});
