import type { ComponentType } from 'react';

import type { StackRoutes } from '../StackRoutes';

export const DOCUMENT_ROUTES: StackRoutes = {};

export const DOCUMENT_TAB: ComponentType | null = null;
