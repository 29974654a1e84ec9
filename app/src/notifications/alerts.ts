import type { Notice } from '@releve/core';
import { z } from 'zod';
import { currentLocale } from '../stores/language';
import { useSession } from '../stores/session';
import { openNotice } from './openNotice';
import type { PushChannel } from './pushChannel';
import { systemBanners } from './systemBanners';
import { noticeWording } from './wording';

const tappedSchema = z.object({ id: z.string(), requestId: z.string().nullable().catch(null) });

/** The switch in Settings silences new classes only: news of one's own always gets through. */
const isSilenced = ({ kind }: Notice) =>
  kind === 'new_nearby' && useSession.getState().me?.profile?.alertBanners === false;

async function showOnPhone(notice: Notice) {
  if ((await systemBanners.permission()).status !== 'granted') return false;
  const { id, requestId } = notice;
  await systemBanners.show({ ...noticeWording(notice, currentLocale()), data: { id, requestId } });
  return true;
}

/** Shows each alert as the phone's banner, or else inside the app, until the returned function is called. */
export function startAlerts(channel: PushChannel, showInApp: (notice: Notice) => void) {
  async function show(notice: Notice) {
    if (isSilenced(notice)) return;
    if (!(await showOnPhone(notice).catch(() => false))) showInApp(notice);
  }

  // Unregistered, alerts still show inside the app.
  channel.register().catch(() => undefined);
  const stopMessages = channel.onMessage((notice) => void show(notice));
  const stopTaps = systemBanners.onTap((data) => {
    const tapped = tappedSchema.safeParse(data).data;
    if (tapped) openNotice(tapped);
  });

  return () => {
    stopMessages();
    stopTaps();
  };
}
