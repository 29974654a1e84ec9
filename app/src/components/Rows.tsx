import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { CONTROL_HEIGHT, corners, space, themedStyles, type Tone } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card of rows with a line between each. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter((row) => isValidElement(row));
  return (
    <View style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface RowWords {
  icon: IconName;
  label: string;
  detail?: string;
  tone?: Tone;
}

function RowLead({ icon, label, detail, tone = 'accent' }: RowWords) {
  return (
    <>
      <Icon name={icon} ink={tone} weight="duotone" />
      <View style={useStyles().words}>
        <Text variant="subheading" ink={tone === 'danger' ? tone : 'text'}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="small" ink="muted">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

export function LinkRow({ value, onPress, ...words }: RowWords & { value?: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={useStyles().row}>
      <RowLead {...words} />
      {value !== undefined && (
        <Text variant="small" ink="accent">
          {value}
        </Text>
      )}
      <Icon name="chevron" size={16} />
    </Touchable>
  );
}

interface SwitchRowProps extends RowWords {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so the one drawn at its end takes no touch of its own. */
export function SwitchRow({ value, onChange, disabled = false, ...words }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowLead {...words} />
      <View style={[styles.track, value && styles.trackOn, disabled && styles.faded]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

/** A label and its value. */
export function FactRow({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Text variant="small" ink="muted" style={styles.factLabel}>
        {label}
      </Text>
      <View style={styles.words}>
        {typeof children === 'string' ? <Text selectable>{children}</Text> : children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: {
    overflow: 'hidden',
    borderRadius: corners.panel,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  divider: { marginHorizontal: space.lg },
  row: {
    minHeight: CONTROL_HEIGHT + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: corners.round, backgroundColor: palette.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accentFill },
  faded: { opacity: 0.5 },
  thumb: { width: 22, height: 22, borderRadius: corners.round, backgroundColor: palette.onFill },
  fact: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  factLabel: { width: '32%', minWidth: 92, paddingTop: 1 },
}));
