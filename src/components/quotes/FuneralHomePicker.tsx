import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { vendorIndexAtom } from '@/atoms/vendors';
import { ButtonRow } from '@/components/form/ButtonRow';
import { RowGroup } from '@/components/form/RowGroup';
import { SearchBox } from '@/components/form/SearchBox';
import { AppText } from '@/components/text/AppText';
import { useAction } from '@/hooks/useAction';
import { useVendorWrites } from '@/hooks/vendors/useVendorWrites';
import { compareText } from '@/lib/text/compareText';
import { normalizeLine } from '@/lib/text/normalizeLine';
import { filterVendors } from '@/lib/vendors/filterVendors';
import { NEW_VENDOR_DETAILS } from '@/lib/vendors/vendorForm';

const MAX_SUGGESTION_COUNT = 5;

type FuneralHomePickerProps = {
  title: string;
  /** These vendors are listed only when the user searches for them. */
  quotedVendorIds: string[];
  onSelect(vendorId: string): void;
};

/** Picks a saved funeral home, or adds one from its name alone. */
export function FuneralHomePicker({
  title,
  quotedVendorIds,
  onSelect,
}: FuneralHomePickerProps): ReactNode {
  const { addVendor } = useVendorWrites();
  const vendorIndex = useAtomValue(vendorIndexAtom);

  const [query, setQuery] = useState('');

  const name = normalizeLine(query);
  const matchingVendors = filterVendors(vendorIndex, {
    query,
    type: 'funeral_home',
    isPreferredOnly: false,
  });
  const suggestions = matchingVendors
    .filter(({ id }) => name !== '' || !quotedVendorIds.includes(id))
    .slice(0, MAX_SUGGESTION_COUNT);
  const namedVendor = matchingVendors.find((vendor) => compareText(vendor.name, name) === 0);
  const canAdd = name !== '' && !namedVendor;

  function handleSelect(vendorId: string): void {
    setQuery('');
    onSelect(vendorId);
  }

  const handleSubmit = useAction('This funeral home could not be added', () => {
    if (name === '') return;
    handleSelect(
      namedVendor?.id ?? addVendor({ ...NEW_VENDOR_DETAILS, name, type: 'funeral_home' }),
    );
  });

  return (
    <View className="gap-2">
      <AppText role="heading" variant="strong">
        {title}
      </AppText>
      <SearchBox
        label="Type the funeral home’s name"
        value={query}
        autoCapitalize="words"
        returnKeyType="next"
        onChangeText={setQuery}
        onSubmitEditing={handleSubmit}
      />
      {(suggestions.length > 0 || canAdd) && (
        <RowGroup>
          {suggestions.map((vendor) => (
            <ButtonRow
              key={vendor.id}
              icon="home-outline"
              label={vendor.name}
              onPress={() => handleSelect(vendor.id)}
            />
          ))}
          {canAdd && (
            <ButtonRow icon="add-circle-outline" label={`Add “${name}”`} onPress={handleSubmit} />
          )}
        </RowGroup>
      )}
    </View>
  );
}
