import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ledgerEntriesAtom } from '@/atoms/expenses';
import { quotesAtom } from '@/atoms/quotes';
import { MenuButton } from '@/components/buttons/MenuButton';
import { PillButton } from '@/components/buttons/PillButton';
import { ExpenseRow } from '@/components/expenses/ExpenseRow';
import { ListScreen } from '@/components/layout/ListScreen';
import { VendorQuoteList } from '@/components/quotes/VendorQuoteList';
import type { MenuAction } from '@/components/sheets/MenuSheet';
import { AppText } from '@/components/text/AppText';
import { VendorProfile } from '@/components/vendors/VendorProfile';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { useDeleteVendor } from '@/hooks/vendors/useDeleteVendor';
import { useVendor } from '@/hooks/vendors/useVendor';
import { useVendorWrites } from '@/hooks/vendors/useVendorWrites';
import type { LedgerEntry } from '@/lib/expenses/ledger';
import type { ScreenProps } from '@/lib/types/routes';

function renderExpense({ item }: { item: LedgerEntry }): ReactElement {
  return <ExpenseRow entry={item} />;
}

export function VendorDetailScreen({ navigation, route }: ScreenProps<'VendorDetail'>): ReactNode {
  const { vendorId } = route.params;
  const vendor = useVendor(vendorId);
  const { updateVendor } = useVendorWrites();
  const showToast = useToast();
  const quotes = useAtomValue(quotesAtom).filter((quote) => quote.vendorId === vendorId);
  const entries = useAtomValue(ledgerEntriesAtom).filter((entry) => entry.vendorId === vendorId);
  const deleteVendor = useDeleteVendor(vendor, quotes, entries);

  function handleEdit(): void {
    navigation.navigate('VendorEdit', { vendorId });
  }

  const handleTogglePreferred = useAction('This vendor could not be changed', () =>
    updateVendor(vendorId, { preferred: !vendor.preferred }),
  );

  const handleDelete = useAction('This vendor could not be deleted', async () => {
    if (!(await deleteVendor())) return;
    navigation.goBack();
    showToast(`Deleted “${vendor.name}”`);
  });

  const menuActions: MenuAction[] = [
    { label: 'Edit vendor', icon: 'create-outline', onPress: handleEdit },
    {
      label: vendor.preferred ? 'Remove from preferred' : 'Mark as preferred',
      icon: 'star-outline',
      onPress: handleTogglePreferred,
    },
    { label: 'Delete vendor', icon: 'trash-outline', isDestructive: true, onPress: handleDelete },
  ];

  return (
    <ListScreen
      variant="page"
      title="Vendor"
      headerButton={<MenuButton title="Vendor options" actions={menuActions} />}
      items={entries}
      renderItem={renderExpense}
      listHeader={
        <View className="gap-4">
          <VendorProfile vendor={vendor} onEdit={handleEdit} />
          {(vendor.type === 'funeral_home' || vendor.type === 'other' || quotes.length > 0) && (
            <VendorQuoteList vendorId={vendorId} quotes={quotes} />
          )}
          <View className="-mr-3 flex-row flex-wrap items-center justify-between">
            <AppText role="heading" variant="strong">
              Expenses
            </AppText>
            <PillButton
              variant="plain"
              icon="add"
              label="Add expense"
              onPress={() => navigation.navigate('ExpenseEdit', { vendorId })}
            />
          </View>
        </View>
      }
      emptyState={<AppText variant="secondary">No expenses for this vendor yet.</AppText>}
    />
  );
}
