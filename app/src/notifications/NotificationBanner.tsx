import { SECOND_MS, type ReceivedNotification } from '@releve/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DroppingIn } from '@/animations/entrances';
import { Icon } from '@/components/Icon';
import { IconAction } from '@/components/IconAction';
import { HEADER_HEIGHT } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useLocale } from '@/stores/language';
import { onSignOut } from '@/stores/session';
import { corners, space, themedStyles } from '@/theme';
import { navigationRef } from '@/utils/navigationRef';
import { localChannel } from './localChannel';
import { openNotification } from './openNotification';
import { presentationOf } from './presentation';
import { startBanners } from './startBanners';
import { systemBanners } from './systemBanners';

export const BANNER_MS = 7 * SECOND_MS;

onSignOut(() => void systemBanners.dismissAll());

/** Listens for notifications, and shows the latest under the header when the phone's own banners cannot. */
export function NotificationBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useLocale();
  const { top } = useSafeAreaInsets();
  const [notification, setNotification] = useState<ReceivedNotification | null>(null);
  const shown = notification && presentationOf(notification, locale);

  useEffect(() => startBanners(localChannel, setNotification), []);
  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => setNotification(null), BANNER_MS);
    // Once its class is open, the banner would only hide the date and the pay.
    const stopListening = navigationRef.addListener('state', () => {
      const route = navigationRef.getCurrentRoute();
      if (route?.name === 'Request' && route.params.id === notification.requestId) setNotification(null);
    });
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [notification]);
  useAnnouncement(shown ? `${shown.title}. ${shown.body}` : undefined);

  if (!notification || !shown) return null;

  const open = () => {
    setNotification(null);
    openNotification({ id: notification.id, link: shown.link });
  };

  return (
    <DroppingIn
      role="alert"
      testID="alert-banner"
      style={[styles.banner, { top: top + HEADER_HEIGHT + space.sm }]}
    >
      <Touchable onPress={open} style={styles.target}>
        <Icon name="bell" size={24} ink="accent" weight="duotone" />
        <View style={styles.words}>
          <Text variant="label">{shown.title}</Text>
          <Text variant="caption" ink="neutral" numberOfLines={2}>
            {shown.body}
          </Text>
        </View>
      </Touchable>
      <IconAction icon="close" ink="muted" label={t('common.close')} onPress={() => setNotification(null)} />
    </DroppingIn>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corners.panel,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.raised,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingLeft: space.md,
    borderRadius: corners.panel,
  },
  words: { flex: 1 },
}));
