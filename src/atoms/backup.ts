import { needsBackupReminder } from '@/storage/backup/needsBackupReminder';

import { createPlanQueryAtom } from './plan';

export const needsBackupReminderAtom = createPlanQueryAtom(
  [
    'plans',
    'dismissed_prompts',
    'tasks',
    'expenses',
    'payments',
    'repayments',
    'vendors',
    'quotes',
    'documents',
    'wishes',
  ],
  needsBackupReminder,
);
