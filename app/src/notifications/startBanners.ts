import type { ReceivedNotification } from '@releve/core';
import { currentMe } from '@/api/me';
import { currentLocale } from '@/stores/language';
import { openNotification, tapSchema } from './openNotification';
import { presentationOf } from './presentation';
import type { PushChannel } from './pushChannel';
import { systemBanners } from './systemBanners';

/** The switch in Settings silences new classes only: news of one's own always gets through. */
const isSilenced = ({ kind }: ReceivedNotification) =>
  kind === 'new_nearby' && currentMe()?.profile?.alertBanners === false;

async function showOnPhone(notification: ReceivedNotification) {
  if ((await systemBanners.permission()).status !== 'granted') return false;
  const { title, body, link } = presentationOf(notification, currentLocale());
  await systemBanners.show({ title, body, data: { id: notification.id, link } });
  return true;
}

/** Shows each notification as the phone's banner, or else inside the app, until the returned function is called. */
export function startBanners(channel: PushChannel, showInApp: (notification: ReceivedNotification) => void) {
  async function show(notification: ReceivedNotification) {
    if (isSilenced(notification)) return;
    if (!(await showOnPhone(notification).catch(() => false))) showInApp(notification);
  }

  // Unregistered, alerts still show inside the app.
  channel.register().catch(() => undefined);
  const stopMessages = channel.onMessage((notification) => void show(notification));
  const stopTaps = systemBanners.onTap((data) => {
    const tapped = tapSchema.safeParse(data).data;
    if (tapped) openNotification(tapped);
  });

  return () => {
    stopMessages();
    stopTaps();
  };
}
