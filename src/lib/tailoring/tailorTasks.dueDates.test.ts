import { TODAY } from '@tests/support/createTestPlatform';
import { createPlan, createTask } from '@tests/support/factories';
import {
  createLibrary,
  createTailoringInput,
  createTemplate,
} from '@tests/support/tailoringFactories';

import { tailorTasks } from './tailorTasks';

const LIBRARY = createLibrary([
  createTemplate('call', { due: { anchor: 'dateOfDeath', dayOffset: 0 } }),
  createTemplate('announce', { due: { anchor: 'serviceDate', dayOffset: -3 } }),
]);

function tailorChecklist(overrides) {
  return tailorTasks(createTailoringInput(LIBRARY, overrides));
}

describe('a date counted from the death', () => {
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
      getFirstDueDate('2027-01-04', [createTask({ templateKey: 'call', dueDate: '2027-01-04' })]),
    ).toBe('2027-01-04');
  });

  test('moves a date with its anchor', () => {
    expect(
      getFirstDueDate(TODAY, [createTask({ templateKey: 'call', dueDate: '2027-01-04' })]),
    ).toBe(TODAY);
  });

  test('clears a date that would move into the past', () => {
    expect(
      getFirstDueDate('2027-01-04', [createTask({ templateKey: 'call', dueDate: TODAY })]),
    ).toBeNull();
  });

  test.each(['2027-02-01', null])('keeps the user-set date %s', (dueDate) => {
    expect(
      getFirstDueDate(TODAY, [createTask({ templateKey: 'call', dueDate, isDueSetByUser: true })]),
    ).toBe(dueDate);
  });
});

test.each([
  ['2027-01-11', '2027-01-08'],
  ['2027-01-09', TODAY],
  [TODAY, TODAY],
  ['2027-01-06', null],
])('a task due 3 days before a service on %s gets the date %s', (serviceDate, expected) => {
  expect(tailorChecklist({ plan: createPlan({ serviceDate }) })[1].dueDate).toBe(expected);
});
