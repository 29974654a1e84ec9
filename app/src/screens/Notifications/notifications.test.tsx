import { certificationSummarySchema, receivedNotificationSchema } from '@releve/core';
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

it('marks all as read, beyond the page on show and no further than needed', async () => {
  const pages = {
    first: { items: [notification('n4'), notification('n3', { readAt: SENT_AT })], nextCursor: 'second' },
    second: { items: [notification('n2')], nextCursor: 'third' },
    third: lastPage(notification('n1', { readAt: SENT_AT })),
  };
  server.on('GET /me/notifications', ({ params }) => pages[params.cursor ?? 'first']);
  await renderScreen(NotificationsScreen, { me: sampleMe({ unreadCount: 2 }) });
  server.on('GET /me', sampleMe());
  await press('Mark all as read');
  await waitFor(() => expect(screen.queryByText('Mark all as read')).toBeNull());
  expect(idsMarked()).toEqual(['n4', 'n2']);
  expect(server.calls('GET /me/notifications').map(({ params }) => params.cursor)).not.toContain('third');
});

it('suggests turning on notifications that were denied', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  server.on('GET /me/notifications', lastPage());
  await renderScreen(NotificationsScreen);
  await sees('No notifications yet');
  await press('Turn on notifications');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});
