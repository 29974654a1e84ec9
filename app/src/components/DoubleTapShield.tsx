import { useEffect } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;
/** How far the second tap of a double tap may fall from the first. Short of the next control's middle. */
const DRIFT = 24;

interface Spot {
  x: number;
  y: number;
}

const useShieldedSpot = create<Spot | null>(() => null);

/** A keyboard or a screen reader presses without a position. */
function spotOf(event?: GestureResponderEvent): Spot | null {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  return x === 0 && y === 0 ? null : { x, y };
}

function isShielded({ x, y }: Spot) {
  const shielded = useShieldedSpot.getState();
  return shielded !== null && Math.abs(x - shielded.x) < DRIFT && Math.abs(y - shielded.y) < DRIFT;
}

/** Makes a double tap count as one, even if `onPress` puts something else under the finger. */
export const singleTap = (onPress: () => void) => (event?: GestureResponderEvent) => {
  const spot = spotOf(event);
  // A busy phone can take the second tap before it has drawn the shield.
  if (spot && isShielded(spot)) return;
  useShieldedSpot.setState(spot, true);
  onPress();
};

/** Briefly covers the spot just tapped. It goes last in the app's window, and in each modal's. */
export function DoubleTapShield() {
  const spot = useShieldedSpot();
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useShieldedSpot.setState(null, true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  if (!spot) return null;
  return (
    <View style={styles.window}>
      <View collapsable={false} style={[styles.shield, { left: spot.x - DRIFT, top: spot.y - DRIFT }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: 2 * DRIFT, height: 2 * DRIFT, userSelect: 'none' },
});
