import { StyleSheet, View } from 'react-native';
import { space, usePalette, type Tone } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';

const ICON_OF_TONE: Partial<Record<Tone, IconName>> = { success: 'check', warning: 'clock', danger: 'close' };

/** A status: square, outlined and marked, whereas a discipline is round and filled. */
export function Pill({
  label,
  tone = 'accent',
  icon = ICON_OF_TONE[tone],
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  return (
    <View style={[styles.pill, { borderColor: usePalette()[tone] }]}>
      {icon && <Icon name={icon} size={12} ink={tone} weight="bold" />}
      <Text variant="label" ink={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: space.xs,
  },
  label: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
});
