import type { StackRoutes } from '../StackRoutes';

export const GUIDANCE_ROUTES: StackRoutes = {};
