import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { dashboardPromptAtom } from '@/atoms/dashboardPrompt';
import { planAtom } from '@/atoms/plan';
import { nextStepAtom, overallProgressAtom } from '@/atoms/tasks';
import { PillButton } from '@/components/buttons/PillButton';
import { RoundButton } from '@/components/buttons/RoundButton';
import { BudgetCard } from '@/components/dashboard/BudgetCard';
import { DashboardPrompt } from '@/components/dashboard/DashboardPrompt';
import { NextStepCard } from '@/components/dashboard/NextStepCard';
import { ProgressSummary } from '@/components/dashboard/ProgressSummary';
import { SectionTiles } from '@/components/dashboard/SectionTiles';
import { ButtonRow } from '@/components/form/ButtonRow';
import { RowGroup } from '@/components/form/RowGroup';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/text/AppText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

export function DashboardScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const plan = useAtomValue(planAtom);
  const nextStep = useAtomValue(nextStepAtom);
  const hasTasks = useAtomValue(overallProgressAtom).totalCount > 0;
  // Until this question is answered, the next step may be long past. In a compact layout the
  // question would push the next step out of view.
  const isPromptFirst = useAtomValue(dashboardPromptAtom) === 'funeral_held' && !isCompact;

  return (
    <ScrollScreen
      variant="root"
      title={plan.name}
      headerButton={
        <RoundButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ProgressSummary />
      {isPromptFirst && <DashboardPrompt />}
      {nextStep && <NextStepCard task={nextStep} />}
      {!nextStep && hasTasks && (
        <AppText color="textSecondary">Nothing on your checklist needs you now.</AppText>
      )}
      {!hasTasks && (
        <PillButton label="Add a task" onPress={() => navigation.navigate('TaskEdit', {})} />
      )}
      {!isPromptFirst && <DashboardPrompt />}
      <BudgetCard />
      <SectionTiles />
      <RowGroup>
        <ButtonRow
          icon="heart-outline"
          label="Wishes and key facts"
          onPress={() => navigation.navigate('Wishes')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
