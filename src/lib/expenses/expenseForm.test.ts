import { TODAY } from '@tests/support/createTestPlatform';
import { createExpense, createPayment } from '@tests/support/factories';
import * as v from 'valibot';

import { createExpenseFormSchema } from './expenseForm';
import { getEmptyExpenseFormValues, getExpenseFormValues } from './expenseFormValues';

const moneyOptions = { currency: 'USD', languageTag: 'en-US', decimalSeparator: '.' };
const expense = createExpense({ date: '2027-01-01' });

function parseForm(changes, savedEntry) {
  return v.safeParse(createExpenseFormSchema({ moneyOptions, savedEntry }), {
    ...(savedEntry
      ? getExpenseFormValues(savedEntry, TODAY, moneyOptions)
      : getEmptyExpenseFormValues(TODAY)),
    amountText: '300',
    category: 'flowers',
    ...changes,
  });
}

test.each([
  ['is new', undefined, '2027-01-02'],
  ['was paid on its own date', { ...expense, payments: [createPayment(expense)] }, '2027-01-02'],
  [
    'was paid later',
    { ...expense, payments: [createPayment(expense, { date: '2027-01-05' })] },
    '2027-01-05',
  ],
  ['was unpaid until now', { ...expense, payments: [] }, TODAY],
])('dates the full payment of an expense that %s', (_title, savedEntry, expectedDate) => {
  const { output } = parseForm({ date: '2027-01-02', isPaid: true }, savedEntry);

  expect(output.payments).toMatchObject([{ date: expectedDate }]);
});

test('reports a blank payment on that payment only', () => {
  const { issues } = parseForm({
    splitPayments: [{ paymentId: null, personName: '', amountText: '', date: TODAY }],
  });

  expect(v.flatten(issues).nested).toEqual({ 'splitPayments.0.amountText': ['Enter an amount.'] });
});
