import { StyleSheet } from 'react-native';
import { corners, space, TOUCH_TARGET, usePalette } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: 'accent' | 'danger' | 'muted';
  kind?: 'outlined' | 'text';
  /** A link leaves for another app. */
  role?: 'link';
  busy?: boolean;
  disabled?: boolean;
}

/** A secondary action. Paper's own button cuts its label to one line, which French often overruns. */
export function Button({
  label,
  onPress,
  icon,
  tone = 'accent',
  kind = 'outlined',
  role,
  busy = false,
  disabled = false,
}: Props) {
  const palette = usePalette();
  const ink = disabled ? 'muted' : tone;
  const border = { borderWidth: 1, borderColor: disabled ? palette.line : palette[tone] };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, kind === 'outlined' && border]}
    >
      {busy ? <Spinner ink={ink} /> : icon && <Icon name={icon} size={18} ink={ink} weight="bold" />}
      <Text variant="label" ink={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
