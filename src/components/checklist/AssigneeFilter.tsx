import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { ChipScroller } from '@/components/chips/ChipScroller';
import { ChoiceChip } from '@/components/chips/ChoiceChip';
import { useSendTasks } from '@/hooks/checklist/useSendTasks';
import type { Person } from '@/lib/types/plan';
import type { Task } from '@/lib/types/task';

type AssigneeFilterProps = {
  assignees: Person[];
  selectedAssignee: Person | undefined;
  filteredTasks: Task[];
  onSelect(assigneeId: string | null): void;
};

export function AssigneeFilter({
  assignees,
  selectedAssignee,
  filteredTasks,
  onSelect,
}: AssigneeFilterProps): ReactNode {
  const sendTasks = useSendTasks();

  if (assignees.length === 0) return null;

  return (
    <View className="pb-2">
      <ChipScroller>
        <ChoiceChip
          label="Everyone"
          isSelected={!selectedAssignee}
          onPress={() => onSelect(null)}
        />
        {assignees.map((assignee) => (
          <ChoiceChip
            key={assignee.id}
            label={assignee.name}
            isSelected={assignee === selectedAssignee}
            onPress={() => onSelect(assignee.id)}
          />
        ))}
      </ChipScroller>
      {selectedAssignee && filteredTasks.some((task) => !task.done) && (
        <PillButton
          variant="plain"
          icon="share-outline"
          label={`Send open tasks to ${selectedAssignee.name}`}
          onPress={() => sendTasks(selectedAssignee, filteredTasks)}
        />
      )}
    </View>
  );
}
