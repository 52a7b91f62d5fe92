import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { vendorsAtom } from '@/atoms/vendors';
import { ButtonRow } from '@/components/form/ButtonRow';
import { OptionPicker } from '@/components/sheets/OptionPicker';
import type { ExpenseForm } from '@/hooks/expenses/useExpenseForm';
import { useSheet } from '@/hooks/useSheet';
import { compareText } from '@/lib/text/compareText';

const NO_PAYEE_OPTION = { value: null, label: 'Not set' };

type PayeeFieldProps = {
  control: ExpenseForm['control'];
};

/** Picks a vendor or takes a typed name. Setting one clears the other. */
export function PayeeField({ control }: PayeeFieldProps): ReactNode {
  const { value: payee, onChange } = useController({ control, name: 'payee' }).field;
  const { isOpen, openSheet, closeSheet } = useSheet();
  const vendors = useAtomValue(vendorsAtom);

  const [vendorOptions, setVendorOptions] = useState<{ value: string; label: string }[]>([]);

  const payeeName = vendors.find(({ id }) => id === payee.vendorId)?.name ?? payee.text;

  function handleOpen(): void {
    const options = vendors.map(({ id, name }) => ({ value: id, label: name }));
    setVendorOptions(options.sort((first, second) => compareText(first.label, second.label)));
    openSheet();
  }

  return (
    <>
      <ButtonRow
        icon="storefront-outline"
        label="Payee"
        value={payeeName || NO_PAYEE_OPTION.label}
        onPress={handleOpen}
      />
      <OptionPicker<string | null>
        title="Payee"
        isOpen={isOpen}
        options={[NO_PAYEE_OPTION, ...vendorOptions]}
        selectedValue={payee.text || payee.vendorId}
        searchLabel="Type a name or find a vendor"
        onSelect={(vendorId) => onChange({ vendorId, text: '' })}
        onEnterText={(text) => onChange({ vendorId: null, text })}
        onClose={closeSheet}
      />
    </>
  );
}
