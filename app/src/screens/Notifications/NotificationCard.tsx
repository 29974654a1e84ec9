import type { Notification, NotificationKind } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { openNotification } from '@/notifications/openNotification';
import { notificationWording } from '@/notifications/wording';
import { useLocale } from '@/stores/language';
import { corners, space, usePalette, type Tone } from '@/theme';
import { receivedText } from '@/utils/receivedText';

const EMBLEMS: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  new_nearby: { icon: 'address', tone: 'accent' },
  covered: { icon: 'confirmed', tone: 'success' },
  cancelled: { icon: 'cancelled', tone: 'danger' },
  withdrawn: { icon: 'warning', tone: 'warning' },
  still_open: { icon: 'clock', tone: 'warning' },
  certification_reviewed: { icon: 'certificate', tone: 'accent' },
  certification_expiring: { icon: 'certificate', tone: 'warning' },
};

export function NotificationCard({ item: notification }: { item: Notification }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { tints } = usePalette();
  const { icon, tone } = EMBLEMS[notification.kind];
  const { title, body } = notificationWording(notification, locale);
  return (
    <Card testID="notice" onPress={() => openNotification(notification)} style={styles.card}>
      <View style={[styles.emblem, { backgroundColor: tints[tone] }]}>
        <Icon name={icon} ink={tone} weight="duotone" />
      </View>
      <View style={styles.words}>
        <Text variant="subheading">{title}</Text>
        <Text variant="small">{body}</Text>
        <View style={styles.footnote}>
          <Text variant="small" ink="muted">
            {receivedText(notification.createdAt, locale)}
          </Text>
          {notification.readAt === null && <Pill label={t('notifications.unread')} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  emblem: { padding: space.sm, borderRadius: corners.control },
  words: { flex: 1, gap: space.xs },
  footnote: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
