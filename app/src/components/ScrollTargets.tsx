import { createContext, use, useCallback, useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { space } from '@/theme';

const ScrollToContext = createContext<(target: View | null) => void>(() => undefined);

/** Brings a view to the top of the screen or sheet that it is in. */
export const useScrollTo = () => use(ScrollToContext);

interface Props {
  scrollView: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** Wraps the content of a scroll view, so that any part of it can call `useScrollTo`. */
export function ScrollTargets({ scrollView, children }: Props) {
  const origin = useRef<View>(null);
  const scrollTo = useCallback(
    (target: View | null) =>
      origin.current?.measureInWindow((_originX, originY) =>
        target?.measureInWindow((_x, y) =>
          scrollView.current?.scrollTo({ y: Math.max(0, y - originY - space.lg), animated: false }),
        ),
      ),
    [scrollView],
  );
  return (
    <ScrollToContext value={scrollTo}>
      <View ref={origin} collapsable={false} style={styles.origin} />
      {children}
    </ScrollToContext>
  );
}

const styles = StyleSheet.create({ origin: { position: 'absolute', top: 0 } });
