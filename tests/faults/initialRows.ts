import { createFullPlanRows } from '@tests/support/createFullPlanRows';
import {
  createPayment,
  createPerson,
  createQuote,
  createQuoteItem,
  createTask,
  PLAN_ID,
} from '@tests/support/factories';

const OTHER_PLAN_ID = 'plan-2';

const planRows = createFullPlanRows(PLAN_ID, 'A');
const otherPlanRows = createFullPlanRows(OTHER_PLAN_ID, 'B');

export const [repaidPerson] = planRows.people;
export const [vendor] = planRows.vendors;
export const [expense] = planRows.expenses;
export const [document] = planRows.documents;
export const [shareLink] = planRows.shareLinks;
export const payer = createPerson({ name: 'Luis' });
export const unchosenQuote = createQuote(vendor, { packagePriceMinorUnits: 50_000 });
export const templateTask = createTask({ templateKey: 'sample-template', assigneeId: payer.id });

planRows.people.push(payer);
planRows.tasks.push(templateTask);
planRows.quotes.push(unchosenQuote);
planRows.quoteItems.push(createQuoteItem(unchosenQuote));
planRows.payments = [repaidPerson, payer].map(({ id }) =>
  createPayment(expense, { personId: id, amountMinorUnits: 10_000 }),
);

/** Two plans, each with every kind of record, three files and an active link. */
export const INITIAL_ROWS = {
  ...Object.fromEntries(
    Object.entries(planRows).map(([tableKey, rows]) => [
      tableKey,
      [...rows, ...otherPlanRows[tableKey]],
    ]),
  ),
  pickerDrafts: [],
};
