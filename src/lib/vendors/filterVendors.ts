import { compareText } from '@/lib/text/compareText';
import { createQueryMatcher, getSearchText } from '@/lib/text/matchesQuery';
import type { Vendor, VendorType } from '@/lib/types/vendor';

export type VendorFilter = { query: string; type: VendorType | null; isPreferredOnly: boolean };

export const EMPTY_VENDOR_FILTER: VendorFilter = { query: '', type: null, isPreferredOnly: false };

type VendorIndex = { vendor: Vendor; searchText: string }[];

function compareVendors(first: Vendor, second: Vendor): number {
  return Number(second.preferred) - Number(first.preferred) || compareText(first.name, second.name);
}

/** Sorts `vendors`, preferred first and then by name, and computes the search text of each. */
export function indexVendors(vendors: Vendor[]): VendorIndex {
  return [...vendors].sort(compareVendors).map((vendor) => ({
    vendor,
    searchText: getSearchText([vendor.name, vendor.contactPerson, vendor.notes, vendor.address]),
  }));
}

export function filterVendors(index: VendorIndex, filter: VendorFilter): Vendor[] {
  const matchesSearchText = createQueryMatcher(filter.query);
  return index
    .filter(({ searchText }) => matchesSearchText(searchText))
    .map(({ vendor }) => vendor)
    .filter((vendor) => filter.type === null || vendor.type === filter.type)
    .filter((vendor) => !filter.isPreferredOnly || vendor.preferred);
}
