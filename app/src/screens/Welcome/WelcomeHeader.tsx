import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/Text';
import { corners, space, usePalette } from '@/theme';
import { EMBLEM } from '@/theme/emblem';

export function WelcomeHeader() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={usePalette().heroGradient}
      style={[styles.header, { paddingTop: top + space.xl }]}
    >
      <Svg
        aria-hidden
        width={72}
        height={72}
        viewBox={EMBLEM.viewBox}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {EMBLEM.strokes.map(({ path, colour }) => (
          <Path key={path} d={path} stroke={colour} strokeWidth={EMBLEM.strokeWidth} />
        ))}
      </Svg>
      <Text role="heading" variant="figure" ink="onFill">
        Relève
      </Text>
      <Text ink="onFill" style={styles.promise}>
        {t('welcome.promise')}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
    borderBottomLeftRadius: corners.hero,
    borderBottomRightRadius: corners.hero,
  },
  promise: { textAlign: 'center' },
});
