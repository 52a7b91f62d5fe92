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
    [{ dateOfDeath: null, createdAt: '2027-01-16T12:00:00.000Z' }, false],
    [{ dateOfDeath: null, createdAt: '2027-01-10T12:00:00.000Z' }, true],
    [{ dateOfDeath: '2027-01-01', planningAhead: true }, false],
    [{ dateOfDeath: '2027-01-01', serviceDate: today }, false],
    [{ dateOfDeath: '2027-01-01', serviceDate: '2027-01-19' }, true],
    [{ dateOfDeath: '2027-01-18', serviceDate: '2027-01-19' }, true],
    [{ dateOfDeath: null, serviceDate: '2027-01-19' }, true],
  ])('for a plan with %j returns %s', (fields, expected) => {
    expect(shouldAskIfFuneralHeld(createPlan(fields), {}, today)).toBe(expected);
  });

  test.each([
    ['2027-01-18', { expeditedFuneral: 'yes' }, false],
    ['2027-01-17', { expeditedFuneral: 'yes' }, true],
    ['2027-01-01', { funeralHeld: 'yes' }, false],
  ])('for a death on %s and the answers %j returns %s', (dateOfDeath, answers, expected) => {
    expect(shouldAskIfFuneralHeld(createPlan({ dateOfDeath }), answers, today)).toBe(expected);
  });
});
