import type { ReactNode } from 'react';

import { ChipScroller } from '@/components/chips/ChipScroller';
import { ChoiceChip } from '@/components/chips/ChoiceChip';
import { SearchBox } from '@/components/form/SearchBox';
import type { VendorFilter } from '@/lib/vendors/filterVendors';
import { VENDOR_TYPE_OPTIONS } from '@/lib/vendors/vendorTypes';

type VendorFiltersProps = {
  filter: VendorFilter;
  onChange(filter: VendorFilter): void;
};

export function VendorFilters({ filter, onChange }: VendorFiltersProps): ReactNode {
  const { query, type, isPreferredOnly } = filter;
  return (
    <>
      <SearchBox
        label="Search name, city or notes"
        value={query}
        onChangeText={(text) => onChange({ ...filter, query: text })}
      />
      <ChipScroller>
        <ChoiceChip
          label="All"
          isSelected={type === null && !isPreferredOnly}
          onPress={() => onChange({ query, type: null, isPreferredOnly: false })}
        />
        <ChoiceChip
          label="Preferred"
          role="checkbox"
          isSelected={isPreferredOnly}
          onPress={() => onChange({ ...filter, isPreferredOnly: !isPreferredOnly })}
        />
        {VENDOR_TYPE_OPTIONS.map(({ value, label }) => (
          <ChoiceChip
            key={value}
            label={label}
            isSelected={value === type}
            onPress={() => onChange({ ...filter, type: value === type ? null : value })}
          />
        ))}
      </ChipScroller>
    </>
  );
}
