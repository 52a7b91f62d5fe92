import { createInMemoryFileStore } from '@dev/fakes/createInMemoryFileStore';
import { act, screen } from '@testing-library/react-native';
import { createTestContext } from '@tests/support/createTestContext';
import { TODAY } from '@tests/support/createTestPlatform';
import {
  createDocument,
  createExpense,
  createPayment,
  createPerson,
  createPlan,
  createRepayment,
  createShareLink,
  createTask,
  createVendor,
} from '@tests/support/factories';
import { launchApp, renderApp } from '@tests/support/launchApp';
import { createQuoteSummary, getQuoteRows } from '@tests/support/quoteFactories';
import { writePrivateFile } from '@tests/support/shareLinkContext';
import { openTab } from '@tests/support/userActions';

import { TabNavigator } from '@/navigation/TabNavigator';

const maria = createPerson({ name: 'Maria' });
const daniel = createPerson({ name: 'Daniel' });
const task = createTask({ templateKey: 'make-first-call', assigneeId: maria.id, dueDate: TODAY });
const vendor = createVendor({ phone: '555-0100', address: '1 Oak Street', preferred: true });
const quoteAnswers = {
  basic_services: 1200,
  transfer: { includedIn: 'basic_services' },
  urn: { includedIn: 'basic_services' },
  Mileage: 40,
};
const quote = createQuoteSummary(vendor.name, quoteAnswers, { vendor });
const expense = createExpense({ vendorId: vendor.id, receiptPath: 'receipts/receipt.pdf' });
const repayment = createRepayment(maria);
const document = createDocument({ tags: ['bank'] });
const otherDocument = createDocument({ title: 'Will', type: 'will', tags: ['estate'] });

/** Holds two records of each kind, so that the controls of a row repeat. */
const POPULATED_ROWS = {
  plans: [createPlan({ budgetMinorUnits: 70_000, dateOfDeath: TODAY, serviceDate: TODAY })],
  people: [maria, daniel],
  tasks: [task, createTask({ title: 'Tell the family', assigneeId: daniel.id, done: true })],
  ...getQuoteRows([quote, createQuoteSummary('Riverside', { basic_services: 2100 })]),
  expenses: [expense, createExpense({ category: 'venue' })],
  payments: [maria, daniel].map(({ id }) =>
    createPayment(expense, { personId: id, amountMinorUnits: 12_000 }),
  ),
  repayments: [repayment, createRepayment(daniel)],
  documents: [document, otherDocument],
  shareLinks: [createShareLink(document), createShareLink(otherDocument)],
};

export const TAB_NAMES = ['Home', 'Checklist', 'Expenses', 'Vendors', 'Documents'];

/** The parameters with which each stack route opens. */
export const ROUTE_PARAMS = {
  FirstRun: undefined,
  Tabs: undefined,
  TaskEdit: { taskId: task.id },
  TailoringQuestions: undefined,
  RecordDeath: undefined,
  ExpenseEdit: { expenseId: expense.id },
  BudgetEdit: undefined,
  WhoPaid: undefined,
  RepaymentEdit: { personId: maria.id, repaymentId: repayment.id },
  StatementExport: undefined,
  VendorDetail: { vendorId: vendor.id },
  VendorEdit: { vendorId: vendor.id },
  QuoteEdit: { vendorId: vendor.id, quoteId: quote.id },
  QuoteComparison: undefined,
  DocumentDetail: { documentId: document.id },
  DocumentEdit: { documentId: document.id },
  FileViewer: {
    title: document.title,
    mimeType: document.mimeType,
    uri: createInMemoryFileStore().getPrivateUri(document.localPath),
  },
  Resources: undefined,
  Article: { articleId: 'funeral-rule' },
  Wishes: undefined,
  PlanPrint: undefined,
  Settings: undefined,
  PlanEdit: undefined,
  Plans: undefined,
  PlanCreate: undefined,
  People: undefined,
  ShareLinks: undefined,
  Backup: undefined,
  Restore: undefined,
  Privacy: undefined,
  EraseData: undefined,
};

/** Launches the app on a populated plan and opens the tab or stack route `routeName`. */
export async function launchAtRoute(routeName, params = ROUTE_PARAMS[routeName]) {
  if (routeName === 'FirstRun') return launchApp({ plans: [] });

  // The address only makes the link section appear. No request is sent.
  const context = await createTestContext(POPULATED_ROWS, { shareApiUrl: 'https://share.example' });
  for (const path of [expense.receiptPath, document.localPath, otherDocument.localPath]) {
    writePrivateFile(context, path);
  }
  await renderApp(context.platform);

  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
  if (TAB_NAMES.includes(routeName)) await openTab(routeName);
  else await act(async () => navigation.navigate(routeName, params));
  return context;
}
