import { backUpPlan, createFullPlanContext, restoreBytes } from '@tests/support/backups';
import { TODAY } from '@tests/support/createTestPlatform';
import { createPdfFile, createPhotoFile, PLAN_ID } from '@tests/support/factories';
import { pickFile } from '@tests/support/pickFile';

import { PLAN_SECTIONS } from '@/lib/exports/planSections';
import { deleteDocument } from '@/services/documents/deleteDocument';
import { importDocuments } from '@/services/documents/importDocuments';
import { deleteExpense, saveExpense } from '@/services/expenses/expenseWrites';
import { prepareReceipt } from '@/services/expenses/prepareReceipt';
import {
  sharePlanPdf,
  shareStatementCsv,
  shareStatementPdf,
} from '@/services/exports/shareExports';
import { deletePlan } from '@/services/plans/deletePlan';
import { eraseAllData } from '@/services/plans/eraseAllData';
import { createShareLink } from '@/services/shareLinks/createShareLink';
import { revokeShareLink } from '@/services/shareLinks/revokeShareLink';

import { document, expense, INITIAL_ROWS, shareLink } from './initialRows';

const PHOTO_FILE = createPhotoFile();
const PDF_FILE = createPdfFile();

async function saveExpenseWithPhoto(context, savedExpense, mergeTargetId) {
  const details = {
    columns: {
      amountMinorUnits: 45_000,
      category: 'flowers',
      payee: 'Florist',
      vendorId: null,
      date: TODAY,
      note: null,
    },
    payments: [{ paymentId: null, personName: 'Ana', amountMinorUnits: 5_000, date: TODAY }],
    receipt: await prepareReceipt(context, await pickFile(context, PHOTO_FILE), 'camera'),
  };
  await saveExpense(context, PLAN_ID, details, savedExpense, mergeTargetId);
}

async function importFile(context, file) {
  const files = [await pickFile(context, file)];
  const { failureMessages } = await importDocuments(context, {
    planId: PLAN_ID,
    source: 'files',
    files,
  });
  if (failureMessages.length > 0) throw new Error(failureMessages[0]);
}

async function shareDocument(context) {
  const result = await createShareLink(context, document);
  if (!result.ok) throw new Error(`createShareLink failed with reason ${result.reason}`);
}

async function createBackupBytes() {
  return (await backUpPlan(await createFullPlanContext())).bytes;
}

/**
 * `runOperation` rejects when the user would be told that it failed. `rows` replaces
 * `INITIAL_ROWS`, and `createInput` runs once to make the second argument of `runOperation`.
 */
export const SERVICE_OPERATIONS = {
  'adding an expense with a receipt': { runOperation: (context) => saveExpenseWithPhoto(context) },
  'replacing a receipt': { runOperation: (context) => saveExpenseWithPhoto(context, expense) },
  'merging an expense into a bill that has a receipt': {
    runOperation: (context) => saveExpenseWithPhoto(context, undefined, expense.id),
  },
  'deleting an expense': { runOperation: (context) => deleteExpense(context, expense) },
  'importing a photo': { runOperation: (context) => importFile(context, PHOTO_FILE) },
  'importing a PDF': { runOperation: (context) => importFile(context, PDF_FILE) },
  'deleting a document': { runOperation: (context) => deleteDocument(context, document) },
  'creating a link': { rows: { ...INITIAL_ROWS, shareLinks: [] }, runOperation: shareDocument },
  'replacing a link': { runOperation: shareDocument },
  'revoking a link': { runOperation: (context) => revokeShareLink(context, shareLink.remotePath) },
  'deleting a plan': { runOperation: (context) => deletePlan(context, PLAN_ID) },
  'erasing all data': { runOperation: eraseAllData },
  'printing the plan': {
    runOperation: (context) => sharePlanPdf(context, PLAN_ID, { sections: PLAN_SECTIONS }),
  },
  'exporting the statement as PDF': {
    runOperation: (context) => shareStatementPdf(context, PLAN_ID, { includesReceipts: true }),
  },
  'exporting the statement as CSV': {
    runOperation: (context) => shareStatementCsv(context, PLAN_ID),
  },
  'backing up': { runOperation: (context) => backUpPlan(context) },
  'restoring beside other plans': { createInput: createBackupBytes, runOperation: restoreBytes },
  'restoring at first run': {
    rows: { plans: [] },
    createInput: createBackupBytes,
    runOperation: restoreBytes,
  },
};
