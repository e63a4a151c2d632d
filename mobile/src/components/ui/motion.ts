import { FadeIn, FadeInDown, FadeOut } from 'react-native-reanimated';

export const MOTION_DURATION_MS = 180;

/** Reanimated skips these, and `withTiming`, when the system's reduced motion setting is on. */
export const motion = {
  fadeIn: FadeIn.duration(MOTION_DURATION_MS),
  fadeOut: FadeOut.duration(MOTION_DURATION_MS),
  enterFromBottom: FadeInDown.duration(MOTION_DURATION_MS),
};
