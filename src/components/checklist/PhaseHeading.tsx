import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { planAtom } from '@/atoms/plan';
import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { AppText } from '@/components/text/AppText';
import { PHASE_TEXT } from '@/lib/checklist/phases';
import { getCompletionPercent, type Progress } from '@/lib/checklist/progress';
import { type Phase, PHASES } from '@/lib/types/task';

type PhaseHeadingProps = {
  phase: Phase;
  progress: Progress;
  isCollapsed: boolean;
  onToggle(): void;
};

export function PhaseHeading({
  phase,
  progress,
  isCollapsed,
  onToggle,
}: PhaseHeadingProps): ReactNode {
  const { planningAhead } = useAtomValue(planAtom);

  const { title, afterDeathCaption, planningAheadCaption } = PHASE_TEXT[phase];
  const caption = planningAhead ? planningAheadCaption : afterDeathCaption;
  const { doneCount, totalCount } = progress;
  const progressText = totalCount === 0 ? 'No tasks' : `${doneCount} of ${totalCount}`;

  return (
    <View className={`gap-1 pb-3 ${phase === PHASES[0] ? '' : 'pt-3'}`}>
      <Touchable
        aria-label={`${title}, ${caption}`}
        aria-expanded={!isCollapsed}
        onPress={onToggle}
        className="flex-row items-center gap-2"
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="shrink">
            <AppText variant="heading">{title}</AppText>
            <AppText variant="secondary">{caption}</AppText>
          </View>
          <AppText variant="strong" color="primary">
            {progressText}
          </AppText>
        </View>
        <AppIcon
          name={isCollapsed ? 'chevron-down' : 'chevron-up'}
          size={18}
          color="textSecondary"
        />
      </Touchable>
      <ProgressBar
        fraction={getCompletionPercent(progress) / 100}
        label={`${title}, ${progressText}`}
      />
    </View>
  );
}
