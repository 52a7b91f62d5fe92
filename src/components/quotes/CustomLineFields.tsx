import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { quotesAtom } from '@/atoms/quotes';
import { RoundButton } from '@/components/buttons/RoundButton';
import { ButtonRow } from '@/components/form/ButtonRow';
import { RowGroup } from '@/components/form/RowGroup';
import { TextAreaField } from '@/components/form/TextAreaField';
import { useAction } from '@/hooks/useAction';
import { useDialogs } from '@/hooks/useDialogs';
import { getMissingCustomLabels } from '@/lib/quotes/getMissingCustomLabels';
import { EMPTY_ITEM_VALUES, type QuoteFormValues } from '@/lib/quotes/quoteForm';
import type { QuoteKind } from '@/lib/types/quote';

import { QuoteItemField } from './QuoteItemField';

const REMOVE_CONFIRMATION = {
  title: 'Remove this charge?',
  confirmLabel: 'Remove',
  isDestructive: true,
};

type CustomLineFieldsProps = {
  quoteId: string;
  kind: QuoteKind;
  /** The index of the first custom line in the form's `items`. */
  startIndex: number;
};

export function CustomLineFields({ quoteId, kind, startIndex }: CustomLineFieldsProps): ReactNode {
  const { control, getValues } = useFormContext<QuoteFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const { askConfirmation } = useDialogs();
  const quotes = useAtomValue(quotesAtom).filter((quote) => quote.kind === kind);

  const handleRemove = useAction('This charge could not be removed', async (index: number) => {
    const { customLabel, priceText } = getValues(`items.${index}`);
    const isBlank = customLabel === '' && priceText === '';
    if (isBlank || (await askConfirmation(REMOVE_CONFIRMATION))) remove(index);
  });

  function handleAddNamedLine(customLabel: string): void {
    append(
      { ...EMPTY_ITEM_VALUES, customLabel },
      { focusName: `items.${fields.length}.priceText` },
    );
  }

  return (
    <RowGroup
      title="Other charges"
      footer="Ask whether each can be declined. Charges with the same name are compared between quotes."
    >
      {fields.slice(startIndex).map((field, offset) => {
        const index = startIndex + offset;
        const lineName = `charge ${offset + 1}`;
        return (
          <View key={field.id}>
            <View className="-mr-3 flex-row items-center">
              <View className="flex-1">
                <TextAreaField
                  control={control}
                  name={`items.${index}.customLabel`}
                  label={`Name of ${lineName}`}
                  placeholder="Refrigeration, mileage"
                  returnKeyType="done"
                  submitBehavior="blurAndSubmit"
                />
              </View>
              <RoundButton
                variant="plain"
                icon="trash-outline"
                label={`Remove ${lineName}`}
                onPress={() => handleRemove(index)}
              />
            </View>
            <QuoteItemField kind={kind} index={index} label={`Price of ${lineName}`} canDecline />
          </View>
        );
      })}
      {getMissingCustomLabels(quotes, quoteId).map((label) => (
        <ButtonRow
          key={label}
          icon="add-circle-outline"
          label={`Add “${label}”`}
          value="In another quote"
          hasChevron={false}
          onPress={() => handleAddNamedLine(label)}
        />
      ))}
      <ButtonRow
        icon="add-circle-outline"
        label="Add another charge"
        hasChevron={false}
        onPress={() => append(EMPTY_ITEM_VALUES)}
      />
    </RowGroup>
  );
}
