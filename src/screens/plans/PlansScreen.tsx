import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { activePlanIdAtom } from '@/atoms/plan';
import { plansAtom } from '@/atoms/planList';
import { PillButton } from '@/components/buttons/PillButton';
import { RowGroup } from '@/components/form/RowGroup';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { PlanRow } from '@/components/plans/PlanRow';
import { WaitingLinksNotice } from '@/components/shareLinks/WaitingLinksNotice';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function PlansScreen(): ReactNode {
  const navigation = useAppNavigation();
  const plans = useAtomValue(plansAtom);
  const activePlanId = useAtomValue(activePlanIdAtom);

  return (
    <ScrollScreen variant="page" title="Plans">
      <WaitingLinksNotice />
      <RowGroup footer="Tap a plan to open it. Each has its own checklist, expenses, vendors and documents.">
        {plans.map((plan) => (
          <PlanRow key={plan.id} plan={plan} isActive={plan.id === activePlanId} />
        ))}
      </RowGroup>
      <PillButton
        variant="tinted"
        icon="add"
        label="New plan"
        onPress={() => navigation.navigate('PlanCreate')}
      />
    </ScrollScreen>
  );
}
