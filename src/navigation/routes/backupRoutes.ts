import type { StackRoutes } from '../StackRoutes';

export const BACKUP_ROUTES: StackRoutes = {};
