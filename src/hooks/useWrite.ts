import { useAtomValue } from 'jotai';
import { useCallback } from 'react';

import { planIdAtom } from '@/atoms/plan';
import { writeToPlan } from '@/services/writeToPlan';
import type { WriteContext } from '@/storage/WriteContext';

import { useServiceContext } from './useServiceContext';

type RunWrite = <Result>(write: (context: WriteContext) => Result) => Result;

/** Returns the function that runs a transaction on the active plan. It throws on failure. */
export function useWrite(): RunWrite {
  const serviceContext = useServiceContext();
  const planId = useAtomValue(planIdAtom);
  return useCallback(
    (write) => writeToPlan(serviceContext, planId, write),
    [serviceContext, planId],
  );
}
