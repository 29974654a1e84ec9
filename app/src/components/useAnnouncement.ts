import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks an error as it appears. A browser does so for `role="alert"`, but a phone has to be asked. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
