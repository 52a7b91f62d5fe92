import { atom } from 'jotai';
import { AccessibilityInfo } from 'react-native';

/** Follows the system's reduce-motion setting, also when it changes while the app is open. */
export const isMotionReducedAtom = atom(false);

isMotionReducedAtom.onMount = (setIsReduced) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
  return () => subscription.remove();
};
