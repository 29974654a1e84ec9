import { AccessibilityInfo } from 'react-native';

/** Tells a screen reader something that happened away from its focus. */
export const announce = (message: string) => AccessibilityInfo.announceForAccessibility(message);
