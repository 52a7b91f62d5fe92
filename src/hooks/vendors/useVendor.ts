import { useAtomValue } from 'jotai';

import { vendorsAtom } from '@/atoms/vendors';
import { useRecordSnapshot } from '@/hooks/useRecordSnapshot';
import type { Vendor } from '@/lib/types/vendor';

/** Returns the current vendor, or its snapshot while the screen closes after a delete. */
export function useVendor(vendorId: string): Vendor {
  const snapshot = useRecordSnapshot(vendorsAtom, vendorId);
  const vendor = useAtomValue(vendorsAtom).find(({ id }) => id === vendorId) ?? snapshot;
  if (!vendor) throw new Error(`no vendor has vendorId ${vendorId}`);
  return vendor;
}
