import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useState } from 'react';

import { assigneesAtom, tasksAtom } from '@/atoms/tasks';
import { MenuButton } from '@/components/buttons/MenuButton';
import { AssigneeFilter } from '@/components/checklist/AssigneeFilter';
import { PhaseHeading } from '@/components/checklist/PhaseHeading';
import { TaskRow } from '@/components/checklist/TaskRow';
import { ListScreen } from '@/components/layout/ListScreen';
import type { MenuAction } from '@/components/sheets/MenuSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { type ChecklistRow, getChecklistRows } from '@/lib/checklist/checklistRows';
import type { Phase } from '@/lib/types/task';

export function ChecklistScreen(): ReactNode {
  const navigation = useAppNavigation();
  const tasks = useAtomValue(tasksAtom);
  const assignees = useAtomValue(assigneesAtom);

  const [collapsedPhases, setCollapsedPhases] = useState<Phase[]>([]);
  const [assigneeId, setAssigneeId] = useState<string | null>(null);
  const [isReordering, setIsReordering] = useState(false);

  const assignee = assignees.find((person) => person.id === assigneeId);
  const filteredTasks = assignee ? tasks.filter((task) => task.assigneeId === assignee.id) : tasks;
  const menuActions: MenuAction[] = [
    {
      label: 'Tailor the checklist',
      icon: 'options-outline',
      onPress: () => navigation.navigate('TailoringQuestions'),
    },
    { label: 'Reorder tasks', icon: 'swap-vertical-outline', onPress: handleStartReordering },
    { label: 'Print plan', icon: 'print-outline', onPress: () => navigation.navigate('PlanPrint') },
  ];

  function handleStartReordering(): void {
    // A filter would hide the neighbor with which a task swaps.
    setAssigneeId(null);
    setIsReordering(true);
  }

  function handleTogglePhase(phase: Phase): void {
    setCollapsedPhases((phases) =>
      phases.includes(phase) ? phases.filter((other) => other !== phase) : [...phases, phase],
    );
  }

  function renderRow({ item: row }: { item: ChecklistRow }): ReactElement {
    if (row.type === 'task') return <TaskRow task={row.task} isReordering={isReordering} />;
    return (
      <PhaseHeading
        phase={row.id}
        progress={row.progress}
        isCollapsed={row.isCollapsed}
        onToggle={() => handleTogglePhase(row.id)}
      />
    );
  }

  return (
    <ListScreen
      variant="root"
      title="Checklist"
      headerButton={<MenuButton title="Checklist options" actions={menuActions} />}
      floatingButton={
        isReordering
          ? { icon: 'checkmark', label: 'Finish reordering', onPress: () => setIsReordering(false) }
          : { icon: 'add', label: 'Add task', onPress: () => navigation.navigate('TaskEdit', {}) }
      }
      items={getChecklistRows(filteredTasks, collapsedPhases)}
      renderItem={renderRow}
      listHeader={
        isReordering ? null : (
          <AssigneeFilter
            assignees={assignees}
            selectedAssignee={assignee}
            filteredTasks={filteredTasks}
            onSelect={setAssigneeId}
          />
        )
      }
    />
  );
}
