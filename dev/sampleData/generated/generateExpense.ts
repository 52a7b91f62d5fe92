import { EXPENSE_CATEGORIES } from '@/lib/types/expense';
import { saveExpenseRows } from '@/storage/expenseEdits';

import { generateDate, generateNotes, type GeneratorContext } from './GeneratorContext';

/** The fractions of the amount that are paid: unpaid, a deposit, in full, or split. */
const PAYMENT_FRACTIONS = [[], [0.25], [1], [1], [0.5, 0.5]];

/** Every fourth `index` has a receipt. */
export function generateExpense(
  context: GeneratorContext,
  index: number,
  vendorIds: string[],
): void {
  const { faker, generateId, personNames } = context;
  const amountMinorUnits = faker.number.int({ min: 500, max: 40_000, multipleOf: 4 });
  const hasVendor = faker.datatype.boolean();
  const date = generateDate(context, -14, -1);

  saveExpenseRows(context, {
    expenseId: null,
    columns: {
      amountMinorUnits,
      category: faker.helpers.arrayElement(EXPENSE_CATEGORIES),
      payee: hasVendor ? null : faker.company.name(),
      vendorId: hasVendor ? faker.helpers.arrayElement(vendorIds) : null,
      date,
      note: generateNotes(context),
      receiptPath: index % 4 === 0 ? `receipts/${generateId()}.jpg` : null,
    },
    payments: faker.helpers.arrayElement(PAYMENT_FRACTIONS).map((fraction) => ({
      paymentId: null,
      personName: faker.helpers.arrayElement(personNames),
      amountMinorUnits: amountMinorUnits * fraction,
      date,
    })),
  });
}
