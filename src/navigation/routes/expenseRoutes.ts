import type { ComponentType } from 'react';

import type { StackRoutes } from '../StackRoutes';

export const EXPENSE_ROUTES: StackRoutes = {};

export const EXPENSE_TAB: ComponentType | null = null;
