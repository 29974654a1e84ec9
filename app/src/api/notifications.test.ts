import { InfiniteQueryObserver } from '@tanstack/react-query';
import { heldAnswer, server } from '../../test/fakeServer';
import { pass } from '../../test/liveStage';
import { signInAs } from '../../test/render';
import { lastPage, sampleNotification } from '../../test/samples';
import { markNotificationsRead, notificationsQuery } from './notifications';
import { queryClient } from './queryClient';

it('shows a notification as read when it was marked while the list was first loading', async () => {
  const read = sampleNotification({ readAt: new Date().toISOString() });
  const first = heldAnswer();
  signInAs();
  server.on('GET /me/notifications', first.answer);
  const list = new InfiniteQueryObserver(queryClient, notificationsQuery);
  const unsubscribe = list.subscribe(() => {});
  await pass();

  server.on('POST /me/notifications/read', undefined);
  server.on('GET /me/notifications', lastPage(read));
  void markNotificationsRead([read.id]);
  await pass();
  first.give(lastPage({ ...read, readAt: null }));
  await pass();

  expect(list.getCurrentResult().data).toEqual([read]);
  unsubscribe();
});
