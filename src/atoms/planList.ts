import { listPlans, listPlansWithVendors } from '@/storage/plans';

import { createQueryAtom } from './createQueryAtom';

export const plansAtom = createQueryAtom(['plans'], listPlans);

export const plansWithVendorsAtom = createQueryAtom(['plans', 'vendors'], listPlansWithVendors);
