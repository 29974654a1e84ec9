import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, corners, space, themedStyles, usePalette } from '@/theme';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
}

/** The one main action of a screen. */
export function MainButton({ label, onPress, busy = false, disabled = false }: Props) {
  const styles = useStyles();
  const { actionGradient } = usePalette();
  const isDimmed = disabled && !busy;
  return (
    <View style={[styles.frame, isDimmed && styles.dimmed]}>
      {!isDimmed && (
        <LinearGradient colors={actionGradient} start={LEFT} end={RIGHT} style={StyleSheet.absoluteFill} />
      )}
      <Touchable
        aria-label={label}
        aria-busy={busy}
        disabled={disabled || busy}
        onPress={onPress}
        style={styles.target}
      >
        {busy && <Spinner ink="onFill" />}
        <Text variant="subheading" ink={isDimmed ? 'muted' : 'onFill'} style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const LEFT = { x: 0, y: 0.5 };
const RIGHT = { x: 1, y: 0.5 };

const useStyles = themedStyles((palette) => ({
  frame: { borderRadius: corners.control, overflow: 'hidden', backgroundColor: palette.accentFill },
  dimmed: { backgroundColor: palette.tints.neutral },
  target: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
}));
