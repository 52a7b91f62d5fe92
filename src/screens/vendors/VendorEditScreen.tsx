import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { vendorsAtom } from '@/atoms/vendors';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { VendorFields } from '@/components/vendors/VendorFields';
import { useFormModal } from '@/hooks/useFormModal';
import { useRecordSnapshot } from '@/hooks/useRecordSnapshot';
import { useVendorWrites } from '@/hooks/vendors/useVendorWrites';
import { createFormResolver } from '@/lib/forms/createFormResolver';
import type { ScreenProps } from '@/lib/types/routes';
import {
  getVendorFormValues,
  NEW_VENDOR_DETAILS,
  vendorFormSchema,
} from '@/lib/vendors/vendorForm';

export function VendorEditScreen({ route }: ScreenProps<'VendorEdit'>): ReactNode {
  const { addVendor, updateVendor } = useVendorWrites();
  const vendor = useRecordSnapshot(vendorsAtom, route.params.vendorId);

  const form = useForm({
    resolver: createFormResolver(vendorFormSchema),
    defaultValues: getVendorFormValues(vendor ?? NEW_VENDOR_DETAILS),
  });
  const { handleSave } = useFormModal(form, (details) =>
    vendor ? updateVendor(vendor.id, details) : addVendor(details),
  );

  return (
    <ScrollScreen variant="modal" title={vendor ? 'Edit vendor' : 'New vendor'} onSave={handleSave}>
      <VendorFields control={form.control} isNewVendor={!vendor} />
    </ScrollScreen>
  );
}
