import type { ViewStyle } from 'react-native';

/** The style of a screen that is not showing. On a phone the navigator has already detached it. */
export const HIDDEN_SCREEN_STYLE: ViewStyle = {};
