import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { SideBySide } from '@/components/SideBySide';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { CONTROL_HEIGHT, corners, space, usePalette } from '@/theme';

function Tile({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={[styles.tile, { backgroundColor: usePalette().tints.accent }]}>
      <Icon name={icon} size={24} ink="accent" weight="duotone" />
      <Text variant="label" ink="accent" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SideBySide>
      <Tile icon="away" label={t('away.title')} onPress={() => navigation.navigate('Away')} />
      <Tile icon="timetable" label={t('timetable.title')} onPress={() => navigation.navigate('Timetable')} />
    </SideBySide>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: CONTROL_HEIGHT + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 6,
    borderRadius: corners.panel,
  },
  label: { flexShrink: 1 },
});
