import { StyleSheet, View } from 'react-native';
import { space, type Ink } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';

/** A line of small print behind an icon, quieter than a banner. */
export function IconNote({ icon, ink, text }: { icon: IconName; ink: Ink; text: string }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} ink={ink} />
      <Text variant="small" ink={ink} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  text: { flexShrink: 1 },
});
