import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { todayAtom } from '@/atoms/clock';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { NewPlanFields } from '@/components/plans/NewPlanFields';
import { VendorSourceChoices } from '@/components/plans/VendorSourceChoices';
import { useStartPlan } from '@/hooks/plans/useStartPlan';
import { useFormModal } from '@/hooks/useFormModal';
import { createFormResolver } from '@/lib/forms/createFormResolver';
import { createNewPlanSchema, EMPTY_NEW_PLAN } from '@/lib/plans/planForm';

export function PlanCreateScreen(): ReactNode {
  const startPlan = useStartPlan();
  const today = useAtomValue(todayAtom);

  const [vendorSourcePlanId, setVendorSourcePlanId] = useState<string>();
  const form = useForm({
    defaultValues: EMPTY_NEW_PLAN,
    resolver: createFormResolver(createNewPlanSchema(today)),
  });
  const { saveAndNavigate } = useFormModal(form, (values) =>
    startPlan({ ...values, vendorSourcePlanId }),
  );

  function handleSave(): Promise<void> {
    // The new plan becomes active, which replaces every screen with its Dashboard.
    return saveAndNavigate(() => undefined);
  }

  return (
    <ScrollScreen variant="modal" title="New plan" onSave={handleSave}>
      <NewPlanFields control={form.control} />
      <VendorSourceChoices selectedPlanId={vendorSourcePlanId} onSelect={setVendorSourcePlanId} />
    </ScrollScreen>
  );
}
