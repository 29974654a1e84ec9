import { useImperativeHandle, useRef, type ReactNode, type Ref, type RefObject } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { space } from '@/theme';
import { useScrollTo } from '../ScrollTargets';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

/** A form calls `focus` on its first field at fault. */
export type FieldRef = Ref<{ focus: () => void }>;

/** What every controlled input takes. `error` is already in the reader's language. */
export interface InputProps<Value, Chosen = Value> {
  ref?: FieldRef;
  label: string;
  value: Value;
  onChange: (value: Chosen) => void;
  hint?: string;
  error?: string;
}

interface Props {
  ref?: FieldRef;
  /** The box that takes the caret, if the input is typed in. */
  textInput?: RefObject<TextInput | null>;
  label: string;
  /** At the right of the label. */
  aside?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above an input, and its error or hint below. */
export function InputFrame({ ref, textInput, label, aside, hint, error, children }: Props) {
  useAnnouncement(error && `${label}. ${error}`);
  const frame = useRef<View>(null);
  const scrollTo = useScrollTo();
  useImperativeHandle(ref, () => ({
    focus() {
      if (textInput) textInput.current?.focus();
      else Keyboard.dismiss();
      scrollTo(frame.current);
    },
  }));
  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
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
