import type { StackRoutes } from '../StackRoutes';

export const EXPORT_ROUTES: StackRoutes = {};
