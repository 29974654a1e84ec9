import { useFocusEffect } from '@react-navigation/native';
import { create } from 'zustand';

/** A count, since the next screen may gain the focus before the last one loses it. */
export const useDeskScreenCount = create(() => 0);

function widen() {
  useDeskScreenCount.setState((count) => count + 1);
  return () => useDeskScreenCount.setState((count) => count - 1);
}

/** Lets the app's column grow to `DESK_WIDTH` while this screen is in front. */
export const useDeskWidth = () => useFocusEffect(widen);
