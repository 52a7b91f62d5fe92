import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

type LeaveGuard = {
  /** True once `leaveScreen` has been called. */
  isLeaving(): boolean;
  /** Calls `navigate` without asking. */
  leaveScreen(navigate: () => void): void;
};

/** While `isGuarded` is true, the screen closes only if `confirmLeaving` resolves true. */
export function useLeaveGuard(
  isGuarded: boolean,
  confirmLeaving: () => Promise<boolean>,
): LeaveGuard {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  usePreventRemove(isGuarded, async ({ data }) => {
    if (isLeavingRef.current || (await confirmLeaving())) navigation.dispatch(data.action);
  });

  return {
    isLeaving: () => isLeavingRef.current,
    leaveScreen(navigate) {
      isLeavingRef.current = true;
      navigate();
    },
  };
}
