import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { IsScreenInFront } from '@/components/Overlay';

// Takes a page out of the tab order and, unlike `display: none`, keeps its scroll position.
const HIDDEN = Platform.select<object>({ web: { visibility: 'hidden' } });

/** Around every screen and tab, to hide it while another is in front. */
export function Scene({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <IsScreenInFront value={isFocused}>
      <View style={[{ flex: 1 }, !isFocused && HIDDEN]}>{children}</View>
    </IsScreenInFront>
  );
}
