import type { StackRoutes } from '../StackRoutes';

export const SETTINGS_ROUTES: StackRoutes = {};
