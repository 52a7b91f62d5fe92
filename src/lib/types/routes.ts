import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { QuoteKind } from './quote';

export type TabParamList = {
  Home: undefined;
  Checklist: undefined;
  Expenses: undefined;
  Vendors: undefined;
  Documents: undefined;
};

/** An edit route with no record id creates a record. */
export type StackParamList = {
  FirstRun: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  TaskEdit: { taskId?: string };
  TailoringQuestions: undefined;
  RecordDeath: undefined;

  ExpenseEdit: { expenseId?: string; vendorId?: string; restoresDraft?: boolean };
  BudgetEdit: undefined;
  WhoPaid: undefined;
  RepaymentEdit: { personId: string; repaymentId?: string };
  StatementExport: undefined;

  VendorDetail: { vendorId: string };
  VendorEdit: { vendorId?: string };
  QuoteEdit: { vendorId: string; quoteId?: string; kind?: QuoteKind };
  QuoteComparison: { kind: QuoteKind } | undefined;

  DocumentDetail: { documentId: string };
  DocumentEdit: { documentId: string };
  FileViewer: { title: string; uri: string; mimeType: string };

  Resources: undefined;
  Article: { articleId: string };

  Wishes: undefined;
  PlanPrint: undefined;

  Settings: undefined;
  PlanEdit: undefined;
  Plans: undefined;
  PlanCreate: undefined;
  People: undefined;
  ShareLinks: undefined;
  Backup: undefined;
  Restore: undefined;
  Privacy: undefined;
  EraseData: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
