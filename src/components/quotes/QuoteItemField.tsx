import { type ReactNode, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ChoiceChip } from '@/components/chips/ChoiceChip';
import { AmountField } from '@/components/form/AmountField';
import { AppText } from '@/components/text/AppText';
import { STATUS_LABELS } from '@/lib/quotes/comparisonRows';
import type { QuoteFormValues } from '@/lib/quotes/quoteForm';
import type { QuoteKind } from '@/lib/types/quote';

import { IncludedInField } from './IncludedInField';

type QuoteItemFieldProps = {
  kind: QuoteKind;
  /** The index of the item in the form's `items`. */
  index: number;
  label: string;
  explanation?: string;
  canDecline: boolean;
};

/** The price of one item, or a chip that says why it has none. */
export function QuoteItemField({
  kind,
  index,
  label,
  explanation,
  canDecline,
}: QuoteItemFieldProps): ReactNode {
  const { control, getValues, setValue } = useFormContext<QuoteFormValues>();
  const statusOverride = useWatch({ control, name: `items.${index}.statusOverride` });
  // Restored when a chip is switched off, so that a mistaken tap loses no price.
  const previousPriceTextRef = useRef('');

  const priceName = `items.${index}.priceText` as const;

  function handleToggle(status: 'included' | 'declined'): void {
    if (statusOverride === status) {
      setValue(priceName, previousPriceTextRef.current, { shouldValidate: true });
      setValue(`items.${index}.statusOverride`, null);
      return;
    }
    if (statusOverride === null) previousPriceTextRef.current = getValues(priceName);
    setValue(`items.${index}.statusOverride`, status);
    setValue(priceName, '', { shouldValidate: true });
  }

  return (
    <View className="pb-2 pt-1.5">
      <AmountField
        control={control}
        name={priceName}
        label={label}
        placeholder={STATUS_LABELS[statusOverride ?? 'not_asked']}
        readOnly={statusOverride !== null}
      />
      {explanation !== undefined && (
        <AppText variant="secondary" className="pb-1">
          {explanation}
        </AppText>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        <ChoiceChip
          role="checkbox"
          label={STATUS_LABELS.included}
          spokenLabel={`${label}, ${STATUS_LABELS.included}`}
          isSelected={statusOverride === 'included'}
          onPress={() => handleToggle('included')}
        />
        {(canDecline || statusOverride === 'declined') && (
          <ChoiceChip
            role="checkbox"
            label={STATUS_LABELS.declined}
            spokenLabel={`${label}, ${STATUS_LABELS.declined}`}
            isSelected={statusOverride === 'declined'}
            onPress={() => handleToggle('declined')}
          />
        )}
      </View>
      {statusOverride === 'included' && (
        <IncludedInField kind={kind} index={index} itemLabel={label} />
      )}
    </View>
  );
}
