import { getDoneColumns } from '@/lib/checklist/taskForm';
import { toLocalDate } from '@/lib/dates/calendarDates';
import { PHASES, type Task } from '@/lib/types/task';
import { resolvePersonId } from '@/storage/people';
import { insertTasks, listTasks } from '@/storage/tasks';

import { generateDate, generateNotes, type GeneratorContext } from './GeneratorContext';

function generateTask(context: GeneratorContext, position: number): Task {
  const { faker, planId, now, generateId, personNames } = context;
  const dueKind = faker.helpers.arrayElement(['none', 'none', 'date', 'date', 'time']);
  const date = generateDate(context, -5, 60);
  const assigneeName = faker.datatype.boolean() ? faker.helpers.arrayElement(personNames) : null;
  return {
    id: generateId(),
    planId,
    templateKey: null,
    title: `${faker.helpers.arrayElement(['Call', 'Write to', 'Thank'])} ${faker.person.fullName()}`,
    notes: generateNotes(context),
    phase: faker.helpers.arrayElement(PHASES),
    position,
    dueDate: dueKind === 'date' ? date : null,
    dueAt: dueKind === 'time' ? toLocalDate(date, '15:30').toISOString() : null,
    isDueSetByUser: dueKind !== 'none',
    isEdited: false,
    assigneeId: resolvePersonId(context, assigneeName),
    ...getDoneColumns(faker.datatype.boolean(0.3), now),
    updatedAt: now,
  };
}

/** Adds the user's own tasks to the template tasks until the plan has `taskCount`. */
export function generateTasks(context: GeneratorContext, taskCount: number): void {
  const templateTaskCount = listTasks(context.database, context.planId).length;
  insertTasks(
    context.database,
    Array.from({ length: taskCount - templateTaskCount }, (_, index) =>
      generateTask(context, templateTaskCount + index),
    ),
  );
}
