import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InfoChip } from '@/components/chips/InfoChip';
import type { TaskChip } from '@/hooks/checklist/useTaskChips';

type TaskChipListProps = {
  chips: TaskChip[];
};

export function TaskChipList({ chips }: TaskChipListProps): ReactNode {
  if (chips.length === 0) return null;
  return (
    <View className="mt-1 flex-row flex-wrap gap-x-2 gap-y-1">
      {chips.map((chip) => (
        <InfoChip key={chip.icon} {...chip} />
      ))}
    </View>
  );
}
