import type { ComponentType } from 'react';

import type { ScreenProps, StackParamList } from '@/lib/types/routes';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { RestoreScreen } from '@/screens/backup/RestoreScreen';
import { TaskEditScreen } from '@/screens/checklist/TaskEditScreen';
import { DocumentDetailScreen } from '@/screens/documents/DocumentDetailScreen';
import { DocumentEditScreen } from '@/screens/documents/DocumentEditScreen';
import { BudgetEditScreen } from '@/screens/expenses/BudgetEditScreen';
import { ExpenseEditScreen } from '@/screens/expenses/ExpenseEditScreen';
import { RepaymentEditScreen } from '@/screens/expenses/RepaymentEditScreen';
import { WhoPaidScreen } from '@/screens/expenses/WhoPaidScreen';
import { PlanPrintScreen } from '@/screens/exports/PlanPrintScreen';
import { StatementExportScreen } from '@/screens/exports/StatementExportScreen';
import { FileViewerScreen } from '@/screens/files/FileViewerScreen';
import { FirstRunScreen } from '@/screens/FirstRunScreen';
import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { PlanCreateScreen } from '@/screens/plans/PlanCreateScreen';
import { PlanEditScreen } from '@/screens/plans/PlanEditScreen';
import { PlansScreen } from '@/screens/plans/PlansScreen';
import { RecordDeathScreen } from '@/screens/plans/RecordDeathScreen';
import { QuoteComparisonScreen } from '@/screens/quotes/QuoteComparisonScreen';
import { QuoteEditScreen } from '@/screens/quotes/QuoteEditScreen';
import { ArticleScreen } from '@/screens/resources/ArticleScreen';
import { ResourcesScreen } from '@/screens/resources/ResourcesScreen';
import { EraseDataScreen } from '@/screens/settings/EraseDataScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ShareLinksScreen } from '@/screens/shareLinks/ShareLinksScreen';
import { TailoringQuestionsScreen } from '@/screens/tailoring/TailoringQuestionsScreen';
import { VendorDetailScreen } from '@/screens/vendors/VendorDetailScreen';
import { VendorEditScreen } from '@/screens/vendors/VendorEditScreen';
import { WishesScreen } from '@/screens/wishes/WishesScreen';

import { TabNavigator } from './TabNavigator';

type StackRoutes<Names extends keyof StackParamList> = {
  [Name in Names]: { component: ComponentType<ScreenProps<Name>>; isModal?: true };
};

/** The screens that exist while there is no plan. The first one is the initial route. */
export const FIRST_RUN_ROUTES: StackRoutes<'FirstRun' | 'Restore'> = {
  FirstRun: { component: FirstRunScreen },
  Restore: { component: RestoreScreen },
};

/** The screens of a plan. The first one is the initial route. */
export const PLAN_ROUTES: StackRoutes<Exclude<keyof StackParamList, 'FirstRun'>> = {
  Tabs: { component: TabNavigator },
  TaskEdit: { component: TaskEditScreen, isModal: true },

  ExpenseEdit: { component: ExpenseEditScreen, isModal: true },
  BudgetEdit: { component: BudgetEditScreen, isModal: true },
  WhoPaid: { component: WhoPaidScreen },
  RepaymentEdit: { component: RepaymentEditScreen, isModal: true },

  VendorDetail: { component: VendorDetailScreen },
  VendorEdit: { component: VendorEditScreen, isModal: true },
  QuoteEdit: { component: QuoteEditScreen, isModal: true },
  QuoteComparison: { component: QuoteComparisonScreen },

  DocumentDetail: { component: DocumentDetailScreen },
  DocumentEdit: { component: DocumentEditScreen, isModal: true },
  FileViewer: { component: FileViewerScreen },

  Resources: { component: ResourcesScreen },
  Article: { component: ArticleScreen },
  Wishes: { component: WishesScreen },

  PlanPrint: { component: PlanPrintScreen, isModal: true },
  StatementExport: { component: StatementExportScreen, isModal: true },

  Settings: { component: SettingsScreen },
  PlanEdit: { component: PlanEditScreen, isModal: true },
  RecordDeath: { component: RecordDeathScreen, isModal: true },
  People: { component: PeopleScreen },
  Plans: { component: PlansScreen },
  PlanCreate: { component: PlanCreateScreen, isModal: true },
  TailoringQuestions: { component: TailoringQuestionsScreen, isModal: true },

  ShareLinks: { component: ShareLinksScreen },
  Privacy: { component: PrivacyScreen },
  EraseData: { component: EraseDataScreen },

  Backup: { component: BackupScreen },
  Restore: { component: RestoreScreen },
};
