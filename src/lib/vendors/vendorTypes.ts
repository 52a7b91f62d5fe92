import { VENDOR_TYPES, type VendorType } from '@/lib/types/vendor';

export const VENDOR_TYPE_LABELS: Record<VendorType, string> = {
  funeral_home: 'Funeral home',
  florist: 'Florist',
  caterer: 'Caterer',
  counselor: 'Counselor',
  clergy: 'Clergy',
  legal: 'Legal',
  cemetery: 'Cemetery',
  transport: 'Transport',
  other: 'Other',
};

export const VENDOR_TYPE_OPTIONS = VENDOR_TYPES.map((type) => ({
  value: type,
  label: VENDOR_TYPE_LABELS[type],
}));
