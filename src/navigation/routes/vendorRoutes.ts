import type { ComponentType } from 'react';

import type { StackRoutes } from '../StackRoutes';

export const VENDOR_ROUTES: StackRoutes = {};

export const VENDOR_TAB: ComponentType | null = null;
