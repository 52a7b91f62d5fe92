import { ArticleScreen } from '@/screens/resources/ArticleScreen';
import { ResourcesScreen } from '@/screens/resources/ResourcesScreen';
import { WishesScreen } from '@/screens/wishes/WishesScreen';

import type { StackRoutes } from '../StackRoutes';

export const GUIDANCE_ROUTES: StackRoutes = {
  Resources: { component: ResourcesScreen },
  Article: { component: ArticleScreen },
  Wishes: { component: WishesScreen },
};
