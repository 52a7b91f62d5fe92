import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { ButtonRow } from '@/components/form/ButtonRow';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { RowGroup } from '@/components/form/RowGroup';
import { Sheet } from '@/components/sheets/Sheet';
import { getCatalogItems } from '@/content/quoteItems';
import { useSheet } from '@/hooks/useSheet';
import { getIncludedInOptions } from '@/lib/quotes/getIncludedInOptions';
import type { QuoteFormValues } from '@/lib/quotes/quoteForm';
import type { QuoteKind } from '@/lib/types/quote';

type IncludedInFieldProps = {
  kind: QuoteKind;
  /** The index of the included item in the form's `items`. */
  index: number;
  itemLabel: string;
};

/** Records which other price covers an included item. */
export function IncludedInField({ kind, index, itemLabel }: IncludedInFieldProps): ReactNode {
  const { control, setValue } = useFormContext<QuoteFormValues>();
  const { isOpen, openSheet, closeSheet } = useSheet();
  const selectedKey = useWatch({ control, name: `items.${index}.includedInKey` });
  const options = useWatch({
    control,
    compute: (values: QuoteFormValues) =>
      getIncludedInOptions(values, index, kind, getCatalogItems(kind)),
  });

  function handleSelect(key: string | null): void {
    setValue(`items.${index}.includedInKey`, key);
    closeSheet();
  }

  return (
    <>
      <ButtonRow
        icon="return-down-forward-outline"
        label="Included in"
        spokenLabel={`${itemLabel} is included in`}
        value={options.find(({ value }) => value === selectedKey)?.label ?? 'Choose a price'}
        onPress={openSheet}
      />
      <Sheet title="Included in" isOpen={isOpen} onClose={closeSheet}>
        <RowGroup footer="Other items appear here once they have a price.">
          {options.map(({ value, label }) => (
            <ChoiceRow
              key={label}
              label={label}
              isSelected={value === selectedKey}
              onPress={() => handleSelect(value)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
