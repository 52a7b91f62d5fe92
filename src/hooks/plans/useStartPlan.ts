import { useServiceContext } from '@/hooks/useServiceContext';
import { getDefaultCurrency } from '@/lib/money/currencies';
import type { NewPlanValues } from '@/lib/plans/planForm';
import { writeToPlan } from '@/services/writeToPlan';
import { startPlan } from '@/storage/startPlan';

export function useStartPlan(): (values: NewPlanValues) => void {
  const serviceContext = useServiceContext();
  const { generateId, locale } = serviceContext.platform;

  return (values) =>
    writeToPlan(serviceContext, generateId(), (context) =>
      startPlan(context, values, getDefaultCurrency(locale.currencyCode)),
    );
}
