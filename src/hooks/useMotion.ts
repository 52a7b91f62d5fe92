import { useAtomValue } from 'jotai';
import { Easing, type EasingFunction } from 'react-native-reanimated';

import { isMotionReducedAtom } from '@/atoms/motion';

type Motion = { duration: number; easing: EasingFunction };

const STANDARD_MOTION: Motion = { duration: 250, easing: Easing.out(Easing.cubic) };
const NO_MOTION: Motion = { ...STANDARD_MOTION, duration: 0 };

/** Returns the `withTiming` configuration of every animation. Under reduce-motion it is instant. */
export function useMotion(): Motion {
  return useAtomValue(isMotionReducedAtom) ? NO_MOTION : STANDARD_MOTION;
}
