import { FadeIn } from 'react-native-reanimated';

const FADE_MS = 220;
const STEP_MS = 40;
const LAST_STEP = 6;

/** A short fade, a little later for each row. Reanimated skips it when the system asks for reduced motion. */
export const fadeInAt = (index: number) =>
  FadeIn.duration(FADE_MS).delay(Math.min(index, LAST_STEP) * STEP_MS);
