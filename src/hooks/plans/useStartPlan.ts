import { useServiceContext } from '@/hooks/useServiceContext';
import { getDefaultCurrency } from '@/lib/money/currencies';
import type { NewPlanValues } from '@/lib/plans/planForm';
import { writeToPlan } from '@/services/writeToPlan';
import { startPlan } from '@/storage/startPlan';
import { copyVendors } from '@/storage/vendors';

type NewPlan = NewPlanValues & {
  /** The plan whose vendors are copied into the new one. */
  vendorSourcePlanId?: string;
};

export function useStartPlan(): (newPlan: NewPlan) => void {
  const serviceContext = useServiceContext();
  const { generateId, locale } = serviceContext.platform;

  return ({ vendorSourcePlanId, ...values }) =>
    writeToPlan(serviceContext, generateId(), (context) => {
      startPlan(context, values, getDefaultCurrency(locale.currencyCode));
      if (vendorSourcePlanId !== undefined) copyVendors(context, vendorSourcePlanId);
    });
}
