import { BackupScreen } from '@/screens/backup/BackupScreen';
import { RestoreScreen } from '@/screens/backup/RestoreScreen';

import type { StackRoutes } from '../StackRoutes';

export const BACKUP_ROUTES: StackRoutes = {
  Backup: { component: BackupScreen },
  Restore: { component: RestoreScreen },
};
