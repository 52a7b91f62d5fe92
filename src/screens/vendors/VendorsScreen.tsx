import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { vendorIndexAtom } from '@/atoms/vendors';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListScreen } from '@/components/layout/ListScreen';
import { ComparisonLink } from '@/components/quotes/ComparisonLink';
import { AppText } from '@/components/text/AppText';
import { VendorFilters } from '@/components/vendors/VendorFilters';
import { VendorRow } from '@/components/vendors/VendorRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatCount } from '@/lib/text/formatCount';
import type { Vendor } from '@/lib/types/vendor';
import { EMPTY_VENDOR_FILTER, filterVendors } from '@/lib/vendors/filterVendors';

function renderVendor({ item }: { item: Vendor }): ReactElement {
  return <VendorRow vendor={item} />;
}

export function VendorsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const vendorIndex = useAtomValue(vendorIndexAtom);

  const [filter, setFilter] = useState(EMPTY_VENDOR_FILTER);

  const vendors = filterVendors(vendorIndex, filter);
  const hasVendors = vendorIndex.length > 0;
  const totalText = formatCount(vendorIndex.length, 'contact');
  const addButton = { label: 'Add vendor', onPress: handleAdd };

  function handleAdd(): void {
    // The filter could hide the new vendor.
    setFilter(EMPTY_VENDOR_FILTER);
    navigation.navigate('VendorEdit', {});
  }

  return (
    <ListScreen
      variant="root"
      title="Vendors"
      floatingButton={hasVendors ? { icon: 'add', ...addButton } : undefined}
      items={vendors}
      renderItem={renderVendor}
      listHeader={
        <View className="gap-2 pb-3">
          {hasVendors && (
            <>
              <AppText variant="secondary" aria-live="polite">
                {vendors.length === vendorIndex.length
                  ? totalText
                  : `${vendors.length} of ${totalText}`}
              </AppText>
              <VendorFilters filter={filter} onChange={setFilter} />
            </>
          )}
          <ComparisonLink />
        </View>
      }
      emptyState={
        hasVendors ? (
          <EmptyState
            message="No vendors match"
            button={{ label: 'Show all vendors', onPress: () => setFilter(EMPTY_VENDOR_FILTER) }}
          />
        ) : (
          <EmptyState
            message="No vendors yet"
            detail="Keep the funeral home, the florist and anyone else you need to call in one place."
            button={addButton}
          />
        )
      }
    />
  );
}
