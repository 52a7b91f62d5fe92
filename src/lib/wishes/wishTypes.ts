import type { Option } from '@/lib/types/common';

type WishFieldBase = {
  /** Stored in databases and backups as `fieldKey`, so it never changes. */
  key: string;
  label: string;
};

export type WishField = WishFieldBase &
  (
    | { type: 'text'; hint: string }
    | { type: 'choice'; options: Option<string>[] }
    /** Reads and writes `Plan.serviceDate`. It has no row in the `wishes` table. */
    | { type: 'service_date' }
  );

export type WishGroup = { title: string; footer?: string; fields: WishField[] };

/** The stored value of each filled-in field, by its `key`. */
export type WishValues = Partial<Record<string, string>>;
