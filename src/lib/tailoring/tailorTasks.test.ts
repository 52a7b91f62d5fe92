import { TODAY } from '@tests/support/createTestPlatform';
import { createPlan, createTask } from '@tests/support/factories';
import {
  createLibrary,
  createTailoringInput,
  createTemplate,
} from '@tests/support/tailoringFactories';

import { tailorTasks } from './tailorTasks';

const LIBRARY = createLibrary(
  [
    createTemplate('call', { due: { anchor: 'dateOfDeath', dayOffset: 0 } }),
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
      createSeededTask('call', { notes: 'Hospice nurse is Jo' }),
    ];

    expect(getTitles(tailorChecklist({ tasks }))).toEqual(['call', 'family', 'own', 'wishes']);
  });

  test('keeps an order that the user chose after the switch', () => {
    const tasks = [
      createSeededTask('wishes', { done: true }),
      createSeededTask('call'),
      createSeededTask('family'),
    ];

    expect(getTitles(tailorChecklist({ tasks, answers: { veteran: 'yes' } }))).toEqual([
      'wishes',
      'call',
      'flag',
      'family',
    ]);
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

describe('due dates', () => {
  function getFirstDueDate(dateOfDeath, tasks = []) {
    return tailorChecklist({ plan: createPlan({ dateOfDeath }), tasks })[0].dueDate;
  }

  test('seeds a date that is today in the local time zone', () => {
    expect(getFirstDueDate(TODAY)).toBe(TODAY);
  });

  test('seeds no date in the past', () => {
    expect(getFirstDueDate('2027-01-06')).toBeNull();
  });

  test('keeps a date that has passed since it was set', () => {
    expect(
      getFirstDueDate('2027-01-04', [createSeededTask('call', { dueDate: '2027-01-04' })]),
    ).toBe('2027-01-04');
  });

  test('moves a date with its anchor', () => {
    expect(getFirstDueDate(TODAY, [createSeededTask('call', { dueDate: '2027-01-04' })])).toBe(
      TODAY,
    );
  });

  test('clears a date that would move into the past', () => {
    expect(
      getFirstDueDate('2027-01-04', [createSeededTask('call', { dueDate: TODAY })]),
    ).toBeNull();
  });

  test.each(['2027-02-01', null])('keeps the user-set date %s', (dueDate) => {
    expect(
      getFirstDueDate(TODAY, [createSeededTask('call', { dueDate, isDueSetByUser: true })]),
    ).toBe(dueDate);
  });
});
