// Reanimated skips these when the system asks for reduced motion.
import { useLayoutEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  FadeIn,
  FadeInUp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DROP, FADE, SLIDE, type SlideInProps } from './motions';

const fade = FadeIn.duration(FADE.ms);
const drop = FadeInUp.duration(DROP.ms);

export function FadingIn(props: ViewProps) {
  return <Animated.View entering={fade} {...props} />;
}

export function DroppingIn(props: ViewProps) {
  return <Animated.View entering={drop} {...props} />;
}

export function SlidingIn({ itemId, isNew, children }: SlideInProps) {
  const remaining = useSharedValue(0);
  useLayoutEffect(() => {
    remaining.set(isNew ? 1 : 0);
    if (isNew) remaining.set(withTiming(0, { duration: SLIDE.ms }));
  }, [itemId, isNew, remaining]);
  const style = useAnimatedStyle(() => ({
    opacity: 1 - remaining.get(),
    transform: [{ translateX: -SLIDE.points * remaining.get() }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
