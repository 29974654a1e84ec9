import type { ReceivedNotification } from '@releve/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { openNotification } from '@/notifications/openNotification';
import { presentationOf } from '@/notifications/presentation';
import { useLocale } from '@/stores/language';
import { corners, space, usePalette } from '@/theme';
import { receivedText } from '@/utils/timeText';

export function NotificationCard({ item: notification }: { item: ReceivedNotification }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { tints } = usePalette();
  const { icon, tone, title, body, link } = presentationOf(notification, locale);
  return (
    <Card testID="notice" onPress={() => openNotification({ id: notification.id, link })} style={styles.card}>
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
