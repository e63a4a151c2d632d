import { FadeIn, FadeInDown, FadeInUp, FadeOut } from 'react-native-reanimated';

const DURATION_MS = 180;

/** Reanimated skips these when the system's reduced motion setting is on. */
export const motion = {
  fadeIn: FadeIn.duration(DURATION_MS),
  fadeOut: FadeOut.duration(DURATION_MS),
  enterFromTop: FadeInUp.duration(DURATION_MS),
  enterFromBottom: FadeInDown.duration(DURATION_MS),
};
