import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PHONE_WIDTH, space, themedStyles } from '@/theme';
import { DoubleTapShield, singleTap } from './DoubleTapShield';

interface Props {
  visible: boolean;
  title: string;
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What dialogs and sheets stand on. React Native's modal holds the focus inside it, which Paper's does not. */
export function Overlay({ visible, title, onDismiss, style, children }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      visible={visible}
      aria-label={title}
      onRequestClose={onDismiss}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={singleTap(onDismiss)}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.column, { marginTop: top + space.xl }, style]}>{children}</View>
      </KeyboardAvoidingView>
      <DoubleTapShield />
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: palette.scrim },
  column: { flex: 1, width: '100%', maxWidth: PHONE_WIDTH, pointerEvents: 'box-none' },
}));
