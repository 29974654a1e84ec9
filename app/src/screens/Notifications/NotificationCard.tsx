import {
  clockText,
  DISCIPLINE_NAMES,
  hasStarted,
  notificationSchema,
  payText,
  type Locale,
  type Notification,
  type ReceivedNotification,
  type RequestSummary,
} from '@releve/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFromMe } from '@/api/me';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { openNotification } from '@/notifications/openNotification';
import { presentationOf } from '@/notifications/presentation';
import { useClock } from '@/stores/clock';
import { useLocale } from '@/stores/language';
import { corners, space, usePalette } from '@/theme';
import { awayText } from '@/utils/requestText';
import { agoText, dateLabel } from '@/utils/timeText';

/** Where the class stands for the reader now. */
function statusOf(notification: Notification | undefined, isMyCover: boolean, now: Date) {
  if (!notification?.request) return null;
  const { kind, request } = notification;
  if (kind === 'new_nearby' && notification.classCount > 1)
    return notification.openCount === 0 ? 'noneLeft' : 'open';
  if (request.status === 'cancelled') return 'cancelled';
  if (isMyCover) return 'myCover';
  return hasStarted(request, now) ? 'expired' : request.status;
}

const headingOf = ({ discipline, startsAt, timeZone }: RequestSummary, locale: Locale) =>
  `${DISCIPLINE_NAMES[locale][discipline]} · ${dateLabel(startsAt, timeZone, locale, 'short')}, ${clockText(startsAt, timeZone, locale)}`;

/** A line about a class leads with the class, since many lines share their title. */
export function NotificationCard({ item: notification }: { item: ReceivedNotification }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const palette = usePalette();
  const known = useMemo(() => notificationSchema.safeParse(notification).data, [notification]);
  const { id, request, readAt } = notification;
  const presentation = presentationOf(notification, locale);
  const { icon, title, body, note, implies = 'open', link } = presentation;
  const isMyCover = useFromMe(
    (me) => me?.commitments.find((held) => held.id === request?.id)?.kind === 'cover',
  );
  const status = useClock(({ now }) => statusOf(known, isMyCover, now));
  const ago = useClock(({ now }) => agoText(notification.createdAt, now, locale));

  const newStatus = status === implies ? null : status;
  const offer = known?.kind === 'new_nearby' ? known : undefined;
  const tone = newStatus ? 'neutral' : presentation.tone;
  const details = [request?.venueName ?? body];
  if (note) details.push(note);
  if (offer) {
    const { precision, payCents } = offer.request;
    details.push(awayText({ distanceM: offer.distanceM, precision }, locale), payText(payCents, locale));
  }

  return (
    <Card
      testID="notification"
      onPress={() => openNotification({ id, link })}
      style={[styles.card, readAt === null && { borderColor: palette.accent }]}
    >
      <View style={[styles.emblem, { backgroundColor: palette.tints[tone] }]}>
        <Icon name={icon} ink={tone} weight="duotone" />
      </View>
      <View style={styles.words}>
        <Text variant="subheading" ink={newStatus ? 'muted' : 'text'}>
          {request ? headingOf(request, locale) : title}
        </Text>
        {request && offer?.classCount !== 1 && (
          <Text variant="label" ink={tone}>
            {title}
          </Text>
        )}
        <Text variant="small" ink={newStatus ? 'muted' : 'text'}>
          {details.join(' · ')}
        </Text>
        <View style={styles.footnote}>
          <Text variant="small" ink="muted" style={styles.ago}>
            {ago}
          </Text>
          {newStatus && (
            <Pill
              tone={newStatus === 'myCover' ? 'success' : 'neutral'}
              label={t(`notifications.status.${newStatus}`)}
            />
          )}
          {readAt === null && (
            <Text variant="label" ink="accent">
              {t('notifications.unread')}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingVertical: space.md },
  emblem: { padding: space.sm, borderRadius: corners.control },
  words: { flex: 1, gap: space.xs },
  footnote: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  ago: { flexGrow: 1 },
});
