import { useAtomValue } from 'jotai';
import { type Control, useForm } from 'react-hook-form';

import { todayAtom } from '@/atoms/clock';
import { planAtom } from '@/atoms/plan';
import { useFormModal } from '@/hooks/useFormModal';
import { createFormResolver } from '@/lib/forms/createFormResolver';
import {
  createPlanDetailsSchema,
  getPlanFormValues,
  type PlanDetails,
  type PlanFormValues,
} from '@/lib/plans/planForm';

import { usePlanEdits } from './usePlanEdits';

type PlanDetailsForm = ReturnType<typeof useFormModal> & {
  control: Control<PlanFormValues, unknown, PlanDetails>;
};

/** The form of the active plan's details. `initialChanges` replaces some of its starting values. */
export function usePlanDetailsForm(initialChanges?: Partial<PlanFormValues>): PlanDetailsForm {
  const { editPlanDetails } = usePlanEdits();
  const plan = useAtomValue(planAtom);
  const today = useAtomValue(todayAtom);
  const form = useForm({
    defaultValues: { ...getPlanFormValues(plan), ...initialChanges },
    resolver: createFormResolver(createPlanDetailsSchema(today)),
  });
  const formModal = useFormModal(form, editPlanDetails);

  return { ...formModal, control: form.control };
}
