import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { ChipField } from '@/components/form/ChipField';
import { RowGroup } from '@/components/form/RowGroup';
import { SwitchField } from '@/components/form/SwitchField';
import { TextAreaField } from '@/components/form/TextAreaField';
import { TextField } from '@/components/form/TextField';
import type { VendorDetails } from '@/lib/types/vendor';
import type { VendorFormValues } from '@/lib/vendors/vendorForm';
import { VENDOR_TYPE_OPTIONS } from '@/lib/vendors/vendorTypes';

type VendorFieldsProps = {
  control: Control<VendorFormValues, unknown, VendorDetails>;
  isNewVendor: boolean;
};

export function VendorFields({ control, isNewVendor }: VendorFieldsProps): ReactNode {
  return (
    <>
      <RowGroup>
        <TextField
          control={control}
          name="name"
          icon="storefront-outline"
          label="Name"
          placeholder="Business or person"
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={isNewVendor}
        />
        <ChipField control={control} name="type" label="Type" options={VENDOR_TYPE_OPTIONS} />
        <SwitchField control={control} name="preferred" icon="star-outline" label="Preferred" />
      </RowGroup>
      <RowGroup>
        <TextField
          control={control}
          name="contactPerson"
          icon="person-outline"
          label="Contact person"
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="phone"
          icon="call-outline"
          label="Phone"
          placeholder="Optional"
          keyboardType="phone-pad"
        />
        <TextField
          control={control}
          name="website"
          icon="globe-outline"
          label="Website"
          placeholder="Optional"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </RowGroup>
      <RowGroup>
        <TextAreaField
          control={control}
          name="address"
          label="Address"
          placeholder="Street and city"
          autoCapitalize="words"
        />
        <TextAreaField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Opening hours, what was agreed"
        />
      </RowGroup>
    </>
  );
}
