import { getWishValues } from '@/storage/wishes';

import { createPlanQueryAtom } from './plan';

export const wishValuesAtom = createPlanQueryAtom(['wishes'], getWishValues);
