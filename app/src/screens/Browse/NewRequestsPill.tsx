import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { corners, space, themedStyles, TOUCH_TARGET } from '@/theme';

export function NewRequestsPill({ count, onPress }: { count: number; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.floating}>
      <Touchable onPress={onPress} style={styles.pill}>
        <Icon name="up" size={16} ink="onFill" weight="bold" />
        <Text variant="label" ink="onFill">
          {t('browse.newClasses', { count })}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  floating: { position: 'absolute', top: space.md, alignSelf: 'center' },
  pill: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: corners.round,
    borderWidth: 2,
    borderColor: palette.ground,
    backgroundColor: palette.accentFill,
  },
}));
