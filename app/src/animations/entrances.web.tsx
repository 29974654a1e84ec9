// The browser's own animations, which spare the page Reanimated's weight.
import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { DROP, FADE, SLIDE, type SlideInProps } from './motions';

function enter(view: View | null, ms: number, transform = 'none') {
  if (!(view instanceof HTMLElement) || matchMedia('(prefers-reduced-motion: reduce)').matches) return;
  const animation = view.animate([{ offset: 0, opacity: 0, transform }], {
    duration: ms,
    easing: 'ease-in-out',
  });
  return () => animation.cancel();
}

function Entering({ ms, from, ...props }: ViewProps & { ms: number; from?: string }) {
  const view = useRef<View>(null);
  useLayoutEffect(() => enter(view.current, ms, from), [ms, from]);
  return <View ref={view} {...props} />;
}

export function FadingIn(props: ViewProps) {
  return <Entering ms={FADE.ms} {...props} />;
}

export function DroppingIn(props: ViewProps) {
  return <Entering ms={DROP.ms} from={`translateY(-${DROP.points}px)`} {...props} />;
}

export function SlidingIn({ itemId, isNew, children }: SlideInProps) {
  const view = useRef<View>(null);
  useLayoutEffect(
    () => (isNew ? enter(view.current, SLIDE.ms, `translateX(-${SLIDE.points}px)`) : undefined),
    [itemId, isNew],
  );
  return <View ref={view}>{children}</View>;
}
