import * as v from 'valibot';

import {
  createOptionalParsedSchema,
  lineSchema,
  optionalLineSchema,
  optionalTextSchema,
} from '@/lib/forms/fieldSchemas';
import { parsePhone } from '@/lib/text/parsePhone';
import { parseWebsite } from '@/lib/text/parseWebsite';
import { VENDOR_TYPES, type VendorDetails } from '@/lib/types/vendor';

export const vendorFormSchema = v.object({
  name: v.pipe(lineSchema, v.nonEmpty('Enter a name for this vendor.')),
  type: v.picklist(VENDOR_TYPES),
  contactPerson: optionalLineSchema,
  phone: createOptionalParsedSchema(parsePhone),
  website: createOptionalParsedSchema(parseWebsite),
  address: optionalTextSchema,
  notes: optionalTextSchema,
  preferred: v.boolean(),
});

export type VendorFormValues = v.InferInput<typeof vendorFormSchema>;

export const NEW_VENDOR_DETAILS: VendorDetails = {
  name: '',
  type: 'funeral_home',
  contactPerson: null,
  phone: null,
  website: null,
  address: null,
  notes: null,
  preferred: false,
};

export function getVendorFormValues(vendor: VendorDetails): VendorFormValues {
  return {
    name: vendor.name,
    type: vendor.type,
    contactPerson: vendor.contactPerson ?? '',
    phone: vendor.phone ?? '',
    website: vendor.website ?? '',
    address: vendor.address ?? '',
    notes: vendor.notes ?? '',
    preferred: vendor.preferred,
  };
}
