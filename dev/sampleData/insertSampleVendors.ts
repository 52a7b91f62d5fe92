import type { Vendor, VendorType } from '@/lib/types/vendor';
import { vendors } from '@/storage/schema';

import { insertSampleQuotes } from './insertSampleQuotes';
import { getSampleName, type SampleContext } from './SampleContext';

type SampleVendor = { name: string; type: VendorType } & Partial<Vendor>;

const SAMPLE_VENDORS: SampleVendor[] = [
  { name: 'Oak Hill Chapel', type: 'funeral_home', preferred: true, contactPerson: 'Dana' },
  { name: 'Riverside Funeral Care', type: 'funeral_home' },
  { name: 'Corner Florist', type: 'florist', notes: 'White lilies. Delivers before 10.' },
  { name: 'Elm Street Deli', type: 'caterer', website: null },
  { name: 'Grace Church', type: 'clergy', phone: null },
];

/** With these, the crowded sample has more quotes of a kind than the comparison table holds. */
const EXTRA_FUNERAL_HOMES: SampleVendor[] = ['Cedar', 'Lakeview', 'Maple', 'Willow'].map(
  (name) => ({ name, type: 'funeral_home' }),
);

export function insertSampleVendors(context: SampleContext): void {
  const { database, planId, now, generateId, isCrowded } = context;
  const sampleVendors = isCrowded ? [...SAMPLE_VENDORS, ...EXTRA_FUNERAL_HOMES] : SAMPLE_VENDORS;
  const rows = sampleVendors.map((vendor, index) => ({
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

  const funeralHomeIds = rows.filter(({ type }) => type === 'funeral_home').map(({ id }) => id);
  insertSampleQuotes(context, funeralHomeIds);
}
