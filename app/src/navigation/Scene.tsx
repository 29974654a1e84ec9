import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

// Unlike `display: none`, this keeps the scroll position. On a phone the navigator detaches the screen.
const HIDDEN = Platform.select<object>({ web: { visibility: 'hidden' } });

/** Around every screen and tab, to take those that are not showing out of the tab order. */
export function Scene({ children }: { children: ReactNode }) {
  return <View style={[{ flex: 1 }, !useIsFocused() && HIDDEN]}>{children}</View>;
}
