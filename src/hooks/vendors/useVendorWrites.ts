import { useWrite } from '@/hooks/useWrite';
import type { VendorDetails } from '@/lib/types/vendor';
import { addVendor, updateVendor } from '@/storage/vendors';

type VendorWrites = {
  /** Returns the id of the new vendor. */
  addVendor(details: VendorDetails): string;
  updateVendor(vendorId: string, changes: Partial<VendorDetails>): void;
};

export function useVendorWrites(): VendorWrites {
  const runWrite = useWrite();
  return {
    addVendor: (details) => runWrite((context) => addVendor(context, details)),
    updateVendor: (vendorId, changes) =>
      runWrite((context) => updateVendor(context, vendorId, changes)),
  };
}
