import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { ButtonRow } from '@/components/form/ButtonRow';
import { RowGroup } from '@/components/form/RowGroup';
import { TextAreaField } from '@/components/form/TextAreaField';
import { EMPTY_ITEM_VALUES, type QuoteFormValues } from '@/lib/quotes/quoteForm';
import type { QuoteKind } from '@/lib/types/quote';

import { QuoteItemField } from './QuoteItemField';

type CustomLineFieldsProps = {
  kind: QuoteKind;
  /** The index of the first custom line in the form's `items`. */
  startIndex: number;
};

export function CustomLineFields({ kind, startIndex }: CustomLineFieldsProps): ReactNode {
  const { control } = useFormContext<QuoteFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });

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
                onPress={() => remove(index)}
              />
            </View>
            <QuoteItemField kind={kind} index={index} label={`Price of ${lineName}`} canDecline />
          </View>
        );
      })}
      <ButtonRow
        icon="add-circle-outline"
        label="Add another charge"
        hasChevron={false}
        onPress={() => append(EMPTY_ITEM_VALUES)}
      />
    </RowGroup>
  );
}
