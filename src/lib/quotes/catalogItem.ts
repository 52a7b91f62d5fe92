export const BASIC_SERVICES_KEY = 'basic_services';
export const CREMATORY_FEE_KEY = 'crematory_fee';

export const CATALOG_SECTIONS = ['services', 'ceremony', 'goods', 'cash_advance'] as const;

export type CatalogSection = (typeof CATALOG_SECTIONS)[number];

/** `in_base_price` marks a fee that the base item's price must already contain. */
export type Necessity = 'required' | 'usually_needed' | 'optional' | 'in_base_price';

/** An item of a funeral home's price list. */
export type CatalogItem = {
  /** Stored in quotes and backups, so it never changes. */
  key: string;
  label: string;
  explanation: string;
  section: CatalogSection;
  necessity: Necessity;
};
