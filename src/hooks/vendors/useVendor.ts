import { vendorsAtom } from '@/atoms/vendors';
import { useLiveRecord } from '@/hooks/useLiveRecord';
import type { Vendor } from '@/lib/types/vendor';

/** Returns the current vendor, or its snapshot while the screen closes after a delete. */
export function useVendor(vendorId: string): Vendor {
  const vendor = useLiveRecord(vendorsAtom, vendorId);
  if (!vendor) throw new Error(`no vendor has vendorId ${vendorId}`);
  return vendor;
}
