import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { StackRoutes } from '../StackRoutes';

export const SETTINGS_ROUTES: StackRoutes = {
  Settings: { component: SettingsScreen },
};
