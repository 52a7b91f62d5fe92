import { selectPrompt } from './selectPrompt';

const DISMISSED_AT = new Date('2027-01-05T10:00').toISOString();
const DEFAULT_INPUT = {
  mayFuneralBeHeld: false,
  serviceDate: null,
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
  [null, 'tailoring'],
  ['2027-01-04', 'tailoring'],
  ['2027-01-05', 'funeral_held'],
])(
  'after a funeral_held dismissal on January 5, a serviceDate of %s selects %s',
  (serviceDate, expected) => {
    const dismissals = { funeral_held: DISMISSED_AT };

    expect(
      selectPrompt({ ...DEFAULT_INPUT, mayFuneralBeHeld: true, serviceDate, dismissals }),
    ).toBe(expected);
  },
);
