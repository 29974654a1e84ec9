import { StyleSheet, View } from 'react-native';
import { corners, space, usePalette, type Tone } from '@/theme';
import { Text } from './Text';

export function ColouredPill({ label, colour, ground }: { label: string; colour: string; ground: string }) {
  return (
    <View style={[styles.pill, { backgroundColor: ground }]}>
      <Text variant="label" style={[styles.label, { color: colour }]}>
        {label}
      </Text>
    </View>
  );
}

export function Pill({ label, tone = 'accent' }: { label: string; tone?: Tone }) {
  const palette = usePalette();
  return <ColouredPill label={label} colour={palette[tone]} ground={palette.tints[tone]} />;
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corners.panel,
  },
  label: { fontSize: 12, lineHeight: 16 },
});
