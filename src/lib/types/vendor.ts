import type { Instant } from './common';

export const VENDOR_TYPES = [
  'funeral_home',
  'florist',
  'caterer',
  'counselor',
  'clergy',
  'legal',
  'cemetery',
  'transport',
  'other',
] as const;

export type VendorType = (typeof VENDOR_TYPES)[number];

export type Vendor = {
  id: string;
  planId: string;
  name: string;
  type: VendorType;
  contactPerson: string | null;
  phone: string | null;
  website: string | null;
  address: string | null;
  notes: string | null;
  preferred: boolean;
  createdAt: Instant;
  updatedAt: Instant;
};

/** The fields that the user edits. */
export type VendorDetails = Omit<Vendor, 'id' | 'planId' | 'createdAt' | 'updatedAt'>;
