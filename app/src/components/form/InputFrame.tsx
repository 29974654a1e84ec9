import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

/** What every controlled input takes. `error` is already in the reader's language. */
export interface InputProps<Value, Chosen = Value> {
  label: string;
  value: Value;
  onChange: (value: Chosen) => void;
  hint?: string;
  error?: string;
}

interface Props {
  label: string;
  /** At the right of the label. */
  aside?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above an input, and its error or hint below. */
export function InputFrame({ label, aside, hint, error, children }: Props) {
  useAnnouncement(error && `${label}. ${error}`);
  return (
    <View style={styles.frame}>
      <View style={styles.labels}>
        <Text variant="label" ink="neutral" style={styles.label}>
          {label}
        </Text>
        {aside !== undefined && (
          <Text variant="label" ink="accent">
            {aside}
          </Text>
        )}
      </View>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="small" ink="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="small" ink="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  labels: { flexDirection: 'row', gap: space.sm },
  label: { flex: 1 },
});
