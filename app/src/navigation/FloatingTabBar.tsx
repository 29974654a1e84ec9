import { TabBarLayoutCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReviewCount } from '@/api/certifications';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { corners, space, themedStyles, TOUCH_TARGET, usePalette } from '@/theme';
import type { TabRoutes } from './routes';

const TABS: { name: keyof TabRoutes; icon: IconName }[] = [
  { name: 'Browse', icon: 'browse' },
  { name: 'Post', icon: 'post' },
  { name: 'MyRequests', icon: 'requests' },
  { name: 'MyCovers', icon: 'covers' },
  { name: 'Settings', icon: 'settings' },
];

// VoiceOver gives no meaning to the role "tab".
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

// On Android, BlurView only tints, and the list's text would show sharply through the labels.
const CAN_BLUR = Platform.OS !== 'android';

/** Five labels fit a phone's width up to this scale, with the longest shortened on a narrow one. */
const MAX_LABEL_SCALE = 1.3;
const NARROW_BELOW = 360;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark, ground } = usePalette();
  const reportLayout = use(TabBarLayoutCallbackContext);
  const reviewCount = useReviewCount();
  const isNarrow = useWindowDimensions().width < NARROW_BELOW;
  const current = state.routes[state.index];

  const open = (name: string) => {
    // A second tap on the open tab is how its list is asked to scroll to the top.
    if (name === current?.name)
      navigation.emit({ type: 'tabPress', target: current.key, canPreventDefault: true });
    else navigation.navigate(name);
  };

  return (
    <View
      onLayout={({ nativeEvent }) => reportLayout?.(nativeEvent.layout)}
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
    >
      {/* A list fades out behind the bar, rather than coming out again under it. */}
      <LinearGradient colors={[`${ground}00`, ground]} locations={[0, 0.5]} style={StyleSheet.absoluteFill} />
      <View style={styles.bar}>
        {CAN_BLUR && (
          <BlurView tint={isDark ? 'dark' : 'light'} intensity={60} style={StyleSheet.absoluteFill} />
        )}
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ name, icon }) => {
            const isOpen = name === current?.name;
            const ink = isOpen ? 'accent' : 'neutral';
            const count = name === 'Settings' ? reviewCount : 0;
            return (
              <Touchable
                key={name}
                role={TAB_ROLE}
                aria-label={t(`tabs.${name}`)}
                aria-selected={isOpen}
                accessibilityHint={count > 0 ? t('review.count', { number: count }) : undefined}
                onPress={() => open(name)}
                style={styles.tab}
              >
                <View style={[styles.pill, isOpen && styles.litPill]}>
                  <Icon name={icon} size={22} ink={ink} weight={isOpen ? 'duotone' : 'regular'} />
                  <CountBadge count={count} />
                </View>
                <Text
                  variant="caption"
                  ink={ink}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                  style={styles.label}
                >
                  {t(isNarrow && name === 'MyCovers' ? 'tabs.MyCoversShort' : `tabs.${name}`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: space.sm },
  bar: { borderRadius: corners.hero, borderWidth: 1, borderColor: palette.line, overflow: 'hidden' },
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    backgroundColor: CAN_BLUR ? palette.glass : palette.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: corners.panel,
  },
  pill: { paddingHorizontal: 11, paddingVertical: space.xs, borderRadius: corners.panel },
  litPill: { backgroundColor: palette.tints.accent },
  label: { fontSize: 11 },
}));
