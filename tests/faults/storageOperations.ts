import { TODAY } from '@tests/support/createTestPlatform';
import { PLAN_ID } from '@tests/support/factories';

import { findChosenExpense } from '@/lib/quotes/quoteChoice';
import { preserveReceipts } from '@/services/expenses/preserveReceipts';
import { writeToPlan } from '@/services/writeToPlan';
import { saveBudget } from '@/storage/budget';
import { chooseQuote } from '@/storage/chooseQuote';
import { removeUnpaidBalance } from '@/storage/expenseEdits';
import { setFuneralHeld } from '@/storage/funeralHeld';
import { deletePerson, mergePeople } from '@/storage/people';
import { editPlanDetails, editTailoring } from '@/storage/planEdits';
import { saveQuote } from '@/storage/quotes';
import { readLedger } from '@/storage/readLedger';
import { startPlan } from '@/storage/startPlan';
import { resetChecklist } from '@/storage/tailoring';
import { deleteTask, moveTask } from '@/storage/taskEdits';
import { copyVendors, deleteVendor } from '@/storage/vendors';
import { saveWishes } from '@/storage/wishes';

import { payer, repaidPerson, templateTask, unchosenQuote, vendor } from './initialRows';

const NEW_PLAN_ID = 'new-plan';
const PLAN_VALUES = { name: 'Plan for Mom', planningAhead: false, dateOfDeath: TODAY };
const QUOTE_DETAILS = {
  packagePriceMinorUnits: null,
  requiresCasket: false,
  items: [{ itemKey: 'basic_services', status: 'priced', amountMinorUnits: 90_000 }],
};

function createOperation(write, planId = PLAN_ID) {
  return { runOperation: (context) => writeToPlan(context, planId, write) };
}

export const STORAGE_OPERATIONS = {
  'starting the first plan': {
    rows: { plans: [] },
    ...createOperation((context) => startPlan(context, PLAN_VALUES, 'USD'), NEW_PLAN_ID),
  },
  'starting a plan with copied vendors': createOperation((context) => {
    startPlan(context, PLAN_VALUES, 'USD');
    copyVendors(context, PLAN_ID);
  }, NEW_PLAN_ID),
  'editing the plan details': createOperation((context) => editPlanDetails(context, PLAN_VALUES)),
  'tailoring the checklist': createOperation((context) =>
    editTailoring(context, { answers: { veteran: 'yes' }, serviceDate: TODAY }),
  ),
  'resetting the checklist': createOperation((context) =>
    resetChecklist(context, { keepsOwnTasks: false }),
  ),
  'recording that the funeral was held': createOperation((context) =>
    setFuneralHeld(context, [templateTask.id], true),
  ),
  'moving a task': createOperation((context) => moveTask(context, templateTask.id, -1)),
  'deleting a task': createOperation((context) => deleteTask(context, templateTask)),
  'saving wishes': createOperation((context) =>
    saveWishes(context, { values: { music: 'Hymns' }, serviceDate: TODAY }),
  ),
  'deleting a vendor': createOperation((context) => deleteVendor(context, vendor.id)),
  'deleting the chosen vendor and its unpaid balance': {
    runOperation: (context) =>
      writeToPlan(context, PLAN_ID, (writeContext) => {
        const expense = findChosenExpense(readLedger(writeContext.database, PLAN_ID).entries);
        preserveReceipts(writeContext, context.platform.files, () =>
          removeUnpaidBalance(writeContext, expense),
        );
        deleteVendor(writeContext, vendor.id);
      }),
  },
  'editing a quote': createOperation((context) => saveQuote(context, unchosenQuote, QUOTE_DETAILS)),
  'choosing a quote and keeping the payments': createOperation((context) =>
    chooseQuote(context, unchosenQuote.id, { decision: 'kept', isPartOfBillById: {} }),
  ),
  'choosing a quote after a refund': createOperation((context) =>
    chooseQuote(context, unchosenQuote.id, { decision: 'refunded', isPartOfBillById: {} }),
  ),
  'changing the currency': createOperation((context) => saveBudget(context, { currency: 'JPY' })),
  'merging two people': createOperation((context) =>
    mergePeople(context, repaidPerson.id, payer.id),
  ),
  'removing a person': createOperation((context) => deletePerson(context, payer.id)),
};
