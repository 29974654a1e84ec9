import { createContext, use, useId, useLayoutEffect, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { PHONE_WIDTH, space, themedStyles } from '@/theme';
import { DoubleTapShield, singleTap } from './DoubleTapShield';
import { KeyboardAvoidingView } from './nativeViews';

interface Props {
  visible: boolean;
  title: string;
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A link or the browser's Back can bring another screen forward. An overlay then hides with its own. */
export const IsScreenInFront = createContext(true);

const ParentOverlayId = createContext<string | null>(null);
const useQueue = create<{ overlays: { id: string; parentId: string | null }[] }>(() => ({ overlays: [] }));

/**
 * iOS presents one modal from the app, and one from inside each modal. A second one never appears, though it
 * counts as open. An overlay therefore waits for those that were opened beside it to close.
 */
function useIsFirstInLine(id: string, visible: boolean) {
  const parentId = use(ParentOverlayId);
  useLayoutEffect(() => {
    if (!visible) return;
    useQueue.setState(({ overlays }) => ({ overlays: [...overlays, { id, parentId }] }));
    return () =>
      useQueue.setState(({ overlays }) => ({ overlays: overlays.filter((other) => other.id !== id) }));
  }, [id, parentId, visible]);
  return useQueue(({ overlays }) => overlays.find((other) => other.parentId === parentId)?.id === id);
}

/** The base of dialogs and sheets. React Native's modal holds the focus inside it, which Paper's does not. */
export function Overlay({ visible, title, onDismiss, style, children }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const id = useId();
  const isWanted = use(IsScreenInFront) && visible;
  const isFirstInLine = useIsFirstInLine(id, isWanted);
  return (
    <Modal
      visible={isWanted && isFirstInLine}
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
        <View style={[styles.column, { marginTop: top + space.xl }, style]}>
          <ParentOverlayId value={id}>{children}</ParentOverlayId>
        </View>
      </KeyboardAvoidingView>
      <DoubleTapShield />
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: palette.scrim },
  column: { flex: 1, width: '100%', maxWidth: PHONE_WIDTH, pointerEvents: 'box-none' },
}));
