import { useRef } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { space } from '@/theme';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from './nativeViews';
import { Screen, useBottomClearance, type ScreenProps } from './Screen';
import { ScrollTargets } from './ScrollTargets';

/** Space between the caret and the keyboard, for the footer and an error or the first suggestions. */
const ROOM_UNDER_CARET = 180;

export function ScrollScreen({
  refreshControl,
  children,
  ...frame
}: ScreenProps & Pick<ScrollViewProps, 'refreshControl'>) {
  const clearance = useBottomClearance();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  return (
    <Screen {...frame}>
      <KeyboardAwareScrollView
        ref={scrollView}
        tabIndex={0}
        bottomOffset={ROOM_UNDER_CARET}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: frame.footer ? space.lg : clearance }]}
      >
        <ScrollTargets scrollView={scrollView}>{children}</ScrollTargets>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: space.md, padding: space.lg } });
