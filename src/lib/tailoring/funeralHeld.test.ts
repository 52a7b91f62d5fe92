import { createPlan, createTask } from '@tests/support/factories';
import { createLibrary, createTemplate } from '@tests/support/tailoringFactories';

import { selectPreFuneralTasks, shouldAskIfFuneralHeld } from './funeralHeld';

const LIBRARY = createLibrary([
  createTemplate('music', { phase: 'ceremony' }),
  createTemplate('certificates', { phase: 'arrangements', staysOpenAfterFuneral: true }),
  createTemplate('taxes', { phase: 'admin' }),
]);

const musicTask = createTask({ templateKey: 'music', phase: 'ceremony' });

describe('selectPreFuneralTasks', () => {
  test('selects an open template task that precedes the funeral', () => {
    expect(selectPreFuneralTasks(LIBRARY, [musicTask])).toEqual([musicTask]);
  });

  test.each([
    ['an essential task', { templateKey: 'certificates' }],
    ['a done task', { templateKey: 'music', done: true }],
    ["the user's own task", { templateKey: null }],
    ['a task moved to the admin phase', { templateKey: 'music', phase: 'admin' }],
    ['an admin task moved to an earlier phase', { templateKey: 'taxes', phase: 'immediate' }],
  ])('excludes %s', (_description, fields) => {
    expect(selectPreFuneralTasks(LIBRARY, [createTask(fields)])).toEqual([]);
  });
});

describe('shouldAskIfFuneralHeld', () => {
  const today = '2027-01-20';

  test.each([
    [{ dateOfDeath: '2027-01-12' }, true],
    [{ dateOfDeath: '2027-01-13' }, false],
    [{ dateOfDeath: null }, false],
    [{ dateOfDeath: '2027-01-01', planningAhead: true }, false],
    [{ dateOfDeath: '2027-01-01', serviceDate: today }, false],
    [{ dateOfDeath: '2027-01-01', serviceDate: '2027-01-19' }, true],
  ])('for a plan with %j returns %s', (fields, expected) => {
    expect(shouldAskIfFuneralHeld(LIBRARY, createPlan(fields), [musicTask], today)).toBe(expected);
  });

  test('returns false when no task would be marked done', () => {
    const plan = createPlan({ dateOfDeath: '2027-01-01' });

    expect(shouldAskIfFuneralHeld(LIBRARY, plan, [{ ...musicTask, done: true }], today)).toBe(
      false,
    );
  });
});
