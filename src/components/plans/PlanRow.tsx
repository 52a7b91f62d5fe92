import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SelectionRing } from '@/components/buttons/SelectionRing';
import { Touchable } from '@/components/buttons/Touchable';
import { RenamableRow } from '@/components/settings/RenamableRow';
import { AppText } from '@/components/text/AppText';
import { usePlanActions } from '@/hooks/plans/usePlanActions';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePlatform } from '@/hooks/usePlatform';
import { toCalendarDate } from '@/lib/dates/calendarDates';
import { formatMediumDate } from '@/lib/dates/formatDates';
import type { Plan } from '@/lib/types/plan';

type PlanRowProps = {
  plan: Plan;
  isActive: boolean;
};

export function PlanRow({ plan, isActive }: PlanRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { languageTag } = usePlatform().locale;
  const { switchToPlan, renamePlan, confirmAndDeletePlan } = usePlanActions(plan);

  const startDate = formatMediumDate(toCalendarDate(plan.createdAt), languageTag);
  const detail = `${plan.planningAhead ? 'Planning ahead since' : 'Started'} ${startDate}`;

  const handleOpen = useAction('This plan could not be opened', () =>
    isActive ? navigation.popTo('Tabs', { screen: 'Home' }) : switchToPlan(),
  );
  const handleDelete = useAction('This plan could not be deleted', confirmAndDeletePlan);

  return (
    <RenamableRow
      name={plan.name}
      deleteLabel="Delete plan"
      onRename={renamePlan}
      onDelete={handleDelete}
    >
      <Touchable
        role="radio"
        aria-label={`${plan.name}, ${detail}`}
        aria-checked={isActive}
        onPress={handleOpen}
        className="flex-row items-center gap-3 py-1"
      >
        <SelectionRing isSelected={isActive} />
        <View className="flex-1">
          <AppText>{plan.name}</AppText>
          <AppText variant="secondary">{detail}</AppText>
        </View>
      </Touchable>
    </RenamableRow>
  );
}
