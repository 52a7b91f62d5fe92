import { createPlan, createTask } from '@tests/support/factories';
import {
  createLibrary,
  createTailoringInput,
  createTemplate,
} from '@tests/support/tailoringFactories';

import { tailorTasks } from './tailorTasks';

const LIBRARY = createLibrary(
  [
    createTemplate('call'),
    createTemplate('flag', { when: { veteran: ['yes'] } }),
    createTemplate('family'),
    createTemplate('grave', {
      phase: 'arrangements',
      when: { disposition: ['burial'] },
      immediateWhen: { expeditedFuneral: ['yes'] },
    }),
  ],
  [createTemplate('wishes'), createTemplate('agent')],
);

function tailorChecklist(overrides) {
  return tailorTasks(createTailoringInput(LIBRARY, overrides));
}

function createSeededTask(key, overrides = {}) {
  return createTask({ templateKey: key, title: key, ...overrides });
}

function getTitles(tasks) {
  return tasks.map((task) => task.title);
}

describe('adding and removing', () => {
  test('removes an untouched task that no longer applies', () => {
    expect(getTitles(tailorChecklist({ tasks: [createSeededTask('flag')] }))).toEqual([
      'call',
      'family',
    ]);
  });

  test.each([
    { done: true },
    { isEdited: true },
    { notes: 'Ask Sam' },
    { assigneeId: 'person-1' },
    { isDueSetByUser: true },
  ])('keeps a task with %j that no longer applies', (fields) => {
    expect(getTitles(tailorChecklist({ tasks: [createSeededTask('flag', fields)] }))).toContain(
      'flag',
    );
  });

  test('keeps a task whose template is unknown', () => {
    expect(getTitles(tailorChecklist({ tasks: [createSeededTask('retired')] }))).toContain(
      'retired',
    );
  });

  test('does not add a deleted task', () => {
    expect(getTitles(tailorChecklist({ deletedTemplateKeys: new Set(['call']) }))).toEqual([
      'family',
    ]);
  });
});

describe('a template that replaces another', () => {
  const library = createLibrary([
    createTemplate('general', { unless: { will: ['unknown'] } }),
    createTemplate('specific', { when: { will: ['unknown'] }, replaces: 'general' }),
  ]);
  const answers = { will: 'unknown' };

  test('is not added if the other was deleted', () => {
    expect(
      tailorChecklist({ library, answers, deletedTemplateKeys: new Set(['general']) }),
    ).toEqual([]);
  });

  test('is not added if the other is done', () => {
    const tasks = [createSeededTask('general', { done: true })];

    expect(tailorChecklist({ library, answers, tasks })).toEqual(tasks);
  });

  test('does not return as the other after it was deleted', () => {
    expect(tailorChecklist({ library, deletedTemplateKeys: new Set(['specific']) })).toEqual([]);
  });
});

describe('order', () => {
  test("inserts a task after its template predecessor and keeps the user's order", () => {
    const tasks = [
      createSeededTask('family'),
      createSeededTask('call'),
      createTask({ title: 'own' }),
    ];

    expect(tailorChecklist({ tasks, answers: { veteran: 'yes' } })).toMatchObject([
      { title: 'family', position: 0 },
      { title: 'call', position: 1 },
      { title: 'flag', position: 2 },
      { title: 'own', position: 3 },
    ]);
  });

  test('changes nothing in a checklist that already fits', () => {
    const tasks = [
      createSeededTask('family', { position: 4 }),
      createSeededTask('call', { position: 9 }),
    ];

    expect(tailorChecklist({ tasks })).toEqual(tasks);
  });

  test('puts the after-death tasks first after the switch to a death', () => {
    const tasks = [
      createTask({ title: 'own' }),
      createSeededTask('wishes', { notes: 'In the desk' }),
      createSeededTask('agent'),
    ];

    expect(getTitles(tailorChecklist({ tasks }))).toEqual(['call', 'family', 'own', 'wishes']);
  });

  test('puts the planning tasks first after the switch back to planning ahead', () => {
    const tasks = [createSeededTask('call', { done: true }), createSeededTask('family')];
    const plan = createPlan({ planningAhead: true });

    expect(getTitles(tailorChecklist({ tasks, plan }))).toEqual(['wishes', 'agent', 'call']);
  });
});

describe('phase and title', () => {
  function tailorGraveTask(fields) {
    const tasks = [createSeededTask('grave', { phase: 'arrangements', ...fields })];
    return tailorChecklist({
      tasks,
      answers: { disposition: 'burial', expeditedFuneral: 'yes' },
    }).at(-1);
  }

  test('moves a task with notes to its new phase', () => {
    expect(tailorGraveTask({ notes: 'Plot 12' })).toMatchObject({
      phase: 'immediate',
      notes: 'Plot 12',
    });
  });

  test('keeps the title and phase of an edited task', () => {
    expect(tailorGraveTask({ isEdited: true, title: 'Call Oak Hill' })).toMatchObject({
      phase: 'arrangements',
      title: 'Call Oak Hill',
    });
  });

  test('keeps the phase of a done task', () => {
    expect(tailorGraveTask({ done: true }).phase).toBe('arrangements');
  });
});
