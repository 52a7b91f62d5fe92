import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { TaskChipList } from '@/components/checklist/TaskChipList';
import { AppText } from '@/components/text/AppText';
import { useTaskChips } from '@/hooks/checklist/useTaskChips';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Task } from '@/lib/types/task';

type NextStepCardProps = {
  task: Task;
};

export function NextStepCard({ task }: NextStepCardProps): ReactNode {
  const navigation = useAppNavigation();
  const chips = useTaskChips(task);

  return (
    <Touchable
      aria-label={['Next step', task.title, ...chips.map((chip) => chip.label)].join(', ')}
      onPress={() => navigation.navigate('TaskEdit', { taskId: task.id })}
      className="flex-row items-center gap-2 rounded-2xl bg-primaryBackground p-4"
    >
      <View className="flex-1 gap-0.5">
        <AppText variant="secondary" color="primary">
          Next step
        </AppText>
        <AppText variant="heading">{task.title}</AppText>
        <TaskChipList chips={chips} />
      </View>
      <AppIcon name="chevron-forward" />
    </Touchable>
  );
}
