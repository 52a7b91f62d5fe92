import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { planAtom } from '@/atoms/plan';
import { overallProgressAtom } from '@/atoms/tasks';
import { AppText } from '@/components/text/AppText';
import { getCompletionPercent } from '@/lib/checklist/progress';
import { formatCount } from '@/lib/text/formatCount';

import { CompletionRing } from './CompletionRing';

export function ProgressSummary(): ReactNode {
  const { planningAhead } = useAtomValue(planAtom);
  const progress = useAtomValue(overallProgressAtom);

  const { doneCount, totalCount } = progress;

  return (
    <View className="flex-row items-center gap-5">
      <CompletionRing percent={getCompletionPercent(progress)} />
      <View className="flex-1">
        <AppText variant="heading" maxFontSizeMultiplier={1.5}>
          {totalCount === 0
            ? 'No tasks'
            : `${doneCount} of ${formatCount(totalCount, 'step')} done`}
        </AppText>
        {doneCount < totalCount && (
          <AppText variant="secondary" maxFontSizeMultiplier={1.5}>
            {planningAhead ? 'There is no hurry.' : 'One step at a time.'}
          </AppText>
        )}
      </View>
    </View>
  );
}
