import { EraseDataScreen } from '@/screens/settings/EraseDataScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { ShareLinksScreen } from '@/screens/shareLinks/ShareLinksScreen';

import type { StackRoutes } from '../StackRoutes';

export const LINK_ROUTES: StackRoutes = {
  ShareLinks: { component: ShareLinksScreen },
  Privacy: { component: PrivacyScreen },
  EraseData: { component: EraseDataScreen },
};
