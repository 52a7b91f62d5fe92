import { createTestContext, insertRows, readRows } from '@tests/support/createTestContext';
import { TODAY } from '@tests/support/createTestPlatform';
import { createPlan, createTask, PLAN_ID } from '@tests/support/factories';

import { updatePlan } from './plans';
import {
  getTailoringAnswers,
  resetChecklist,
  saveTailoringAnswers,
  syncTemplateTasks,
} from './tailoring';
import { deleteTaskRows, listTasks, updateTask } from './tasks';

let context;

function runWrite(write, ...parameters) {
  const { clock, generateId } = context.platform;
  return context.runTransaction((database) =>
    write(
      { database, planId: PLAN_ID, now: clock.getNow().toISOString(), generateId },
      ...parameters,
    ),
  );
}

function findTask(templateKey) {
  return listTasks(context.database, PLAN_ID).find((task) => task.templateKey === templateKey);
}

function listImmediateTasks() {
  return listTasks(context.database, PLAN_ID).filter((task) => task.phase === 'immediate');
}

function changePlan(changes) {
  updatePlan(context.database, PLAN_ID, changes);
  return runWrite(syncTemplateTasks);
}

function deleteTemplateTask(templateKey) {
  deleteTaskRows(context.database, [findTask(templateKey).id]);
  insertRows(context, { deletedTemplateTasks: [{ planId: PLAN_ID, templateKey }] });
}

beforeEach(async () => {
  context = await createTestContext({ plans: [createPlan(), createPlan({ id: 'plan-2' })] });
  runWrite(syncTemplateTasks);
});

describe('answers', () => {
  test('are empty for a plan that never answered', () => {
    runWrite(saveTailoringAnswers, { veteran: 'yes' });

    expect(getTailoringAnswers(context.database, 'plan-2')).toEqual({});
  });

  test('are replaced by a later save', () => {
    runWrite(saveTailoringAnswers, { veteran: 'yes' });
    runWrite(saveTailoringAnswers, { will: 'no' });

    expect(getTailoringAnswers(context.database, PLAN_ID)).toEqual({ will: 'no' });
  });
});

describe('syncTemplateTasks', () => {
  test('stores and reports the changes that an answer causes', () => {
    runWrite(saveTailoringAnswers, { will: 'no' });

    const changes = runWrite(syncTemplateTasks);

    expect(changes.addedTasks).toEqual([findTask('choose-administrator')]);
    expect(changes.removedTasks).toMatchObject([{ templateKey: 'find-will' }]);
    expect(findTask('find-will')).toBeUndefined();
  });

  test('rewrites no row when nothing changed', () => {
    const expectedRows = readRows(context, 'tasks');
    context.platform.clock.now = new Date('2027-03-01T10:00');

    runWrite(syncTemplateTasks);

    expect(readRows(context, 'tasks')).toEqual(expectedRows);
  });

  test('dates tasks from the service date', () => {
    changePlan({ serviceDate: '2027-01-15' });

    expect(findTask('write-obituary').dueDate).toBe('2027-01-12');
  });

  test('does not add a task that the user deleted', () => {
    deleteTemplateTask('write-obituary');

    expect(runWrite(syncTemplateTasks).addedTasks).toEqual([]);
  });

  test('ignores a deletion in another plan', () => {
    insertRows(context, { deletedTemplateTasks: [{ planId: 'plan-2', templateKey: 'file-will' }] });
    runWrite(saveTailoringAnswers, { will: 'yes' });

    runWrite(syncTemplateTasks);

    expect(findTask('file-will')).toBeDefined();
  });

  test('lists the first call before the kept planning tasks after the switch to a death', () => {
    changePlan({ planningAhead: true });
    runWrite(updateTask, findTask('ahead-list-first-calls').id, { notes: 'Dr. Lee' });

    changePlan({ planningAhead: false, dateOfDeath: TODAY });

    expect(listImmediateTasks()[0].templateKey).toBe('make-first-call');
    expect(listImmediateTasks().at(-1).notes).toBe('Dr. Lee');
  });
});

describe('resetChecklist', () => {
  test('restores an edited, done task and keeps its notes', () => {
    const seededTask = findTask('make-first-call');
    runWrite(updateTask, seededTask.id, {
      title: 'Call Jo',
      phase: 'admin',
      isEdited: true,
      dueDate: TODAY,
      isDueSetByUser: true,
      done: true,
      doneAt: seededTask.updatedAt,
      notes: 'Night line',
    });

    runWrite(resetChecklist, { keepsOwnTasks: true });

    expect(findTask('make-first-call')).toEqual({ ...seededTask, notes: 'Night line' });
  });

  test('clears only the funeralHeld answer', () => {
    runWrite(saveTailoringAnswers, { veteran: 'yes', funeralHeld: 'yes' });

    runWrite(resetChecklist, { keepsOwnTasks: true });

    expect(getTailoringAnswers(context.database, PLAN_ID)).toEqual({ veteran: 'yes' });
  });

  test('restores a deleted task and forgets the deletion', () => {
    deleteTemplateTask('write-obituary');

    runWrite(resetChecklist, { keepsOwnTasks: true });

    expect(findTask('write-obituary')).toBeDefined();
    expect(readRows(context, 'deletedTemplateTasks')).toEqual([]);
  });

  test("restores the template order, with the user's own tasks last", () => {
    const ownTask = createTask({ position: 0 });
    const expectedIds = [...listImmediateTasks(), ownTask].map((task) => task.id);
    runWrite(updateTask, findTask('make-first-call').id, { position: 99 });
    insertRows(context, { tasks: [ownTask] });

    runWrite(resetChecklist, { keepsOwnTasks: true });

    expect(listImmediateTasks().map((task) => task.id)).toEqual(expectedIds);
  });

  test("removes the user's own tasks from this plan only", () => {
    const otherPlanTask = createTask({ planId: 'plan-2' });
    insertRows(context, { tasks: [createTask(), otherPlanTask] });

    runWrite(resetChecklist, { keepsOwnTasks: false });

    expect(readRows(context, 'tasks').filter((task) => task.templateKey === null)).toEqual([
      otherPlanTask,
    ]);
  });

  test('keeps an inapplicable template task only if it has notes', () => {
    insertRows(context, {
      tasks: [
        createTask({ templateKey: 'file-will', notes: 'Room 4' }),
        createTask({ templateKey: 'notify-va', done: true }),
      ],
    });

    runWrite(resetChecklist, { keepsOwnTasks: false });

    expect(findTask('file-will').notes).toBe('Room 4');
    expect(findTask('notify-va')).toBeUndefined();
  });
});
