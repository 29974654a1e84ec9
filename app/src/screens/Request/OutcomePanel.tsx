import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { fadeInAt } from '@/animations/entering';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { Outcome } from '@/requests/outcome';
import { corners, space, usePalette } from '@/theme';

export function OutcomePanel({ tone, icon, title, hint }: Outcome) {
  const { tints } = usePalette();
  useAnnouncement(title);
  return (
    <Animated.View
      role="alert"
      entering={fadeInAt(0)}
      style={[styles.panel, { backgroundColor: tints[tone] }]}
    >
      <Icon name={icon} size={36} ink={tone} weight="duotone" />
      <View style={styles.words}>
        <Text variant="heading" ink={tone}>
          {title}
        </Text>
        {hint !== undefined && <Text variant="small">{hint}</Text>}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: corners.panel,
  },
  words: { flex: 1 },
});
