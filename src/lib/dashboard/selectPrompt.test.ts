import { createPlan } from '@tests/support/factories';

import { selectPrompt } from './selectPrompt';

const DISMISSED_AT = new Date('2027-01-15T10:00').toISOString();
const DEFAULT_INPUT = {
  plan: createPlan(),
  today: '2027-01-16',
  mayFuneralBeHeld: false,
  needsBackupReminder: false,
  dismissals: {},
};

test.each([
  [{}, 'tailoring'],
  [{ dismissals: { tailoring: DISMISSED_AT } }, null],
  [{ needsBackupReminder: true }, 'backup'],
  [{ needsBackupReminder: true, mayFuneralBeHeld: true }, 'funeral_held'],
])('%j selects %s', (input, expected) => {
  expect(selectPrompt({ ...DEFAULT_INPUT, ...input })).toBe(expected);
});

test.each([
  [{ createdAt: new Date('2027-01-14T10:00').toISOString() }, 'tailoring'],
  [{ dateOfDeath: '2027-01-14' }, 'tailoring'],
  [{ dateOfDeath: '2027-01-13' }, 'backup'],
])('on January 16, a plan with %j and no backup selects %s', (fields, expected) => {
  const input = { ...DEFAULT_INPUT, plan: createPlan(fields), needsBackupReminder: true };

  expect(selectPrompt(input)).toBe(expected);
});

describe('after a funeral_held dismissal on January 15', () => {
  const input = {
    ...DEFAULT_INPUT,
    mayFuneralBeHeld: true,
    dismissals: { funeral_held: DISMISSED_AT },
  };

  test.each([
    ['2027-01-14', 'tailoring'],
    ['2027-01-15', 'funeral_held'],
  ])('a serviceDate of %s selects %s', (serviceDate, expected) => {
    expect(selectPrompt({ ...input, plan: createPlan({ serviceDate }) })).toBe(expected);
  });

  test.each([
    ['2027-01-21', 'tailoring'],
    ['2027-01-22', 'funeral_held'],
  ])('on %s selects %s', (today, expected) => {
    expect(selectPrompt({ ...input, today })).toBe(expected);
  });
});
