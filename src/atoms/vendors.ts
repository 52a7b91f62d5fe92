import { atom } from 'jotai';

import { indexVendors } from '@/lib/vendors/filterVendors';
import { countVendors, listVendors } from '@/storage/vendors';

import { createPlanQueryAtom } from './plan';

export const vendorsAtom = createPlanQueryAtom(['vendors'], listVendors);

export const vendorIndexAtom = atom((get) => indexVendors(get(vendorsAtom)));

export const vendorCountAtom = createPlanQueryAtom(['vendors'], countVendors);
