import type { Notification } from '@releve/core';
import { z } from 'zod';
import { currentLocale } from '@/stores/language';
import { useSession } from '@/stores/session';
import { openNotification } from './openNotification';
import type { PushChannel } from './pushChannel';
import { systemBanners } from './systemBanners';
import { notificationWording } from './wording';

const tappedSchema = z.object({ id: z.string(), requestId: z.string().nullable().catch(null) });

/** The switch in Settings silences new classes only: news of one's own always gets through. */
const isSilenced = ({ kind }: Notification) =>
  kind === 'new_nearby' && useSession.getState().me?.profile?.alertBanners === false;

async function showOnPhone(notification: Notification) {
  if ((await systemBanners.permission()).status !== 'granted') return false;
  const { id, requestId } = notification;
  await systemBanners.show({
    ...notificationWording(notification, currentLocale()),
    data: { id, requestId },
  });
  return true;
}

/** Shows each alert as the phone's banner, or else inside the app, until the returned function is called. */
export function startBanners(channel: PushChannel, showInApp: (notification: Notification) => void) {
  async function show(notification: Notification) {
    if (isSilenced(notification)) return;
    if (!(await showOnPhone(notification).catch(() => false))) showInApp(notification);
  }

  // Unregistered, alerts still show inside the app.
  channel.register().catch(() => undefined);
  const stopMessages = channel.onMessage((notification) => void show(notification));
  const stopTaps = systemBanners.onTap((data) => {
    const tapped = tappedSchema.safeParse(data).data;
    if (tapped) openNotification(tapped);
  });

  return () => {
    stopMessages();
    stopTaps();
  };
}
