import type { Vendor, VendorType } from '@/lib/types/vendor';
import { vendors } from '@/storage/schema';

import { getSampleName, type SampleContext } from './SampleContext';

const SAMPLE_VENDORS: ({ name: string; type: VendorType } & Partial<Vendor>)[] = [
  { name: 'Oak Hill Chapel', type: 'funeral_home', preferred: true, contactPerson: 'Dana' },
  { name: 'Riverside Funeral Care', type: 'funeral_home' },
  { name: 'Corner Florist', type: 'florist', notes: 'White lilies. Delivers before 10.' },
  { name: 'Elm Street Deli', type: 'caterer', website: null },
  { name: 'Grace Church', type: 'clergy', phone: null },
];

export function insertSampleVendors(context: SampleContext): void {
  const { database, planId, now, generateId } = context;
  const rows = SAMPLE_VENDORS.map((vendor, index) => ({
    id: generateId(),
    planId,
    phone: `202-555-014${index}`,
    website: 'https://vendor.example',
    address: `${index + 1}2 Elm Street, Springfield`,
    preferred: false,
    createdAt: now,
    updatedAt: now,
    ...vendor,
    name: getSampleName(context, vendor.name),
  }));
  database.insert(vendors).values(rows).run();
}
