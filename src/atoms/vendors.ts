import { countVendors, listVendors } from '@/storage/vendors';

import { createPlanQueryAtom } from './plan';

export const vendorsAtom = createPlanQueryAtom(['vendors'], listVendors);

export const vendorCountAtom = createPlanQueryAtom(['vendors'], countVendors);
