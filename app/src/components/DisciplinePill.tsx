import { DISCIPLINE_NAMES, type Discipline } from '@releve/core';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/stores/language';
import { corners, space, usePalette, washOf } from '@/theme';
import { Text } from './Text';

export function DisciplinePill({ discipline }: { discipline: Discipline }) {
  const locale = useLocale();
  const colour = usePalette().disciplines[discipline];
  return (
    <View style={[styles.pill, { backgroundColor: washOf(colour) }]}>
      <Text variant="label" style={[styles.label, { color: colour }]}>
        {DISCIPLINE_NAMES[locale][discipline]}
      </Text>
    </View>
  );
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
