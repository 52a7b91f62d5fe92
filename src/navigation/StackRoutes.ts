import type { ComponentType } from 'react';

import type { ScreenProps, StackParamList } from '@/lib/types/routes';

export type StackRoutes = {
  [Name in keyof StackParamList]?: { component: ComponentType<ScreenProps<Name>>; isModal?: true };
};
