import type { ReactNode } from 'react';

import { PillButton } from '@/components/buttons/PillButton';
import { RowGroup } from '@/components/form/RowGroup';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { DeceasedNameField } from '@/components/plans/DeceasedNameField';
import { PlanDateFields } from '@/components/plans/PlanDateFields';
import { AppText } from '@/components/text/AppText';
import { usePlanDetailsForm } from '@/hooks/plans/usePlanDetailsForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function RecordDeathScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { control, saveAndNavigate } = usePlanDetailsForm({ planningAhead: false });

  function handleContinue(): Promise<void> {
    return saveAndNavigate(() => navigation.popTo('Tabs', { screen: 'Home' }));
  }

  return (
    <ScrollScreen
      variant="modal"
      title="A death has occurred"
      mainButton={<PillButton label="Continue" onPress={handleContinue} />}
    >
      <AppText role="heading" variant="title">
        We are sorry for your loss
      </AppText>
      <AppText color="textSecondary">
        Rosemary will add the steps to take now, in place of the planning steps that were never
        started. Wishes, notes, contacts, costs and documents all stay.
      </AppText>
      <RowGroup>
        <DeceasedNameField control={control} />
      </RowGroup>
      <PlanDateFields control={control} />
    </ScrollScreen>
  );
}
