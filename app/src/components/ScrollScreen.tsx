import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { space } from '@/theme';
import { Screen, useBottomClearance, type ScreenProps } from './Screen';

/** Kept between the caret and the keyboard: the pinned action, and an error or the first suggestions. */
const ROOM_UNDER_CARET = 180;

export function ScrollScreen({
  refreshControl,
  children,
  ...frame
}: ScreenProps & Pick<ScrollViewProps, 'refreshControl'>) {
  const clearance = useBottomClearance();
  return (
    <Screen {...frame}>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={ROOM_UNDER_CARET}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: frame.footer ? space.lg : clearance }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: space.md, padding: space.lg } });
