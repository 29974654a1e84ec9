import { hasStarted, HOUR_MS } from '@releve/core';
import { notificationMail } from '../notifications/mails';
import { notificationOf } from '../notifications/view';
import type { Services } from '../services';
import { followsUnreadChange, notificationToMail } from './repository';

/** Edits that keep the substitute and come closer together than this share a mail, which points to the app. */
const RUN_OF_EDITS_MS = HOUR_MS;

/** The mail of any notification but an alert. Null for a reminder that no longer applies. */
export async function newsMail({ database, now, publicUrl }: Services, id: string) {
  const rows = await notificationToMail(database.db, id);
  if (!rows) return null;
  const { notification, request, locale } = rows;
  const coming = request && !hasStarted(request, now()) ? request : undefined;
  const isOwnCover = coming?.status === 'covered' && coming.substituteId === notification.profileId;
  if (notification.kind === 'still_open' && coming?.status !== 'open') return null;
  if (notification.kind === 'cover_reminder' && !isOwnCover) return null;
  const news = notificationOf(rows, now());
  if (news.kind === 'changed' && !news.reopened) {
    const since = new Date(notification.createdAt.getTime() - RUN_OF_EDITS_MS);
    if (await followsUnreadChange(database.db, notification, since)) return null;
  }
  return notificationMail(news, { locale, publicUrl: publicUrl() });
}
