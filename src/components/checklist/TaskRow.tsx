import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { SelectionRing } from '@/components/buttons/SelectionRing';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useTaskChips } from '@/hooks/checklist/useTaskChips';
import { useTaskWrites } from '@/hooks/checklist/useTaskWrites';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Task } from '@/lib/types/task';

import { SwipeToDelete } from './SwipeToDelete';
import { TaskChipList } from './TaskChipList';

const ERROR_TITLE = 'This task could not be changed';

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
  { name: 'delete', label: 'Delete' },
];

type TaskRowProps = {
  task: Task;
  isReordering: boolean;
};

// Every query returns new objects, so only a deep comparison skips the unchanged rows.
export const TaskRow = memo(function TaskRow({ task, isReordering }: TaskRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { setTaskDone, moveTask, deleteTask } = useTaskWrites();
  const chips = useTaskChips(task);

  const handleToggle = useAction(ERROR_TITLE, () => setTaskDone(task.id, !task.done));
  const handleMove = useAction(ERROR_TITLE, (offset: -1 | 1) => moveTask(task.id, offset));
  const handleDelete = useAction(ERROR_TITLE, () => deleteTask(task));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'moveUp') void handleMove(-1);
    if (nativeEvent.actionName === 'moveDown') void handleMove(1);
    if (nativeEvent.actionName === 'delete') void handleDelete();
  }

  return (
    <SwipeToDelete testID={`swipe-${task.id}`} onDelete={handleDelete}>
      <View className="flex-row items-start border-t-hairline border-separator">
        <Touchable
          role="checkbox"
          aria-label={task.title}
          aria-checked={task.done}
          onPress={handleToggle}
          className="self-stretch pl-1 pt-[14px]"
        >
          <SelectionRing isSelected={task.done} />
        </Touchable>
        <Touchable
          aria-label={[task.title, ...chips.map((chip) => chip.label)].join(', ')}
          accessibilityHint="Opens the task"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => navigation.navigate('TaskEdit', { taskId: task.id })}
          className="flex-1 py-[15px]"
        >
          <AppText color={task.done ? 'textSecondary' : 'text'}>{task.title}</AppText>
          <TaskChipList chips={chips} />
        </Touchable>
        {isReordering && (
          <>
            <RoundButton
              variant="plain"
              icon="arrow-up"
              label={`Move up: ${task.title}`}
              onPress={() => handleMove(-1)}
            />
            <RoundButton
              variant="plain"
              icon="arrow-down"
              label={`Move down: ${task.title}`}
              onPress={() => handleMove(1)}
            />
          </>
        )}
      </View>
    </SwipeToDelete>
  );
}, isDeepEqual);
