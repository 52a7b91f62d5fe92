import { PlanPrintScreen } from '@/screens/exports/PlanPrintScreen';
import { StatementExportScreen } from '@/screens/exports/StatementExportScreen';

import type { StackRoutes } from '../StackRoutes';

export const EXPORT_ROUTES: StackRoutes = {
  PlanPrint: { component: PlanPrintScreen, isModal: true },
  StatementExport: { component: StatementExportScreen, isModal: true },
};
