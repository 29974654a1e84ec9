import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { corners, space, themedStyles, TOUCH_TARGET } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Makes it a checkbox, or with `exclusive` a radio button. Left out, it is a plain button. */
  selected?: boolean;
  exclusive?: boolean;
  icon?: IconName;
  /** Shows a cross: a tap takes it away. */
  removable?: boolean;
}

/** Paper's chip is 32 points high and does not tell a browser that it is selected. */
export function Chip({ label, onPress, selected, exclusive = false, icon, removable = false }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLit = selected === true || removable;
  const ink = isLit ? 'accent' : 'neutral';
  const isChoice = selected !== undefined && !removable;
  return (
    <Touchable
      {...(isChoice && { role: exclusive ? 'radio' : 'checkbox', 'aria-checked': selected })}
      aria-label={removable ? t('common.remove', { name: label }) : label}
      onPress={onPress}
      style={[styles.chip, isLit && styles.lit]}
    >
      {icon && <Icon name={icon} size={16} ink={ink} />}
      <Text variant="label" ink={ink} style={styles.label}>
        {label}
      </Text>
      {removable && <Icon name="close" size={14} ink={ink} weight="bold" />}
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  lit: { borderColor: palette.accent, backgroundColor: palette.tints.accent },
  label: { flexShrink: 1 },
}));
