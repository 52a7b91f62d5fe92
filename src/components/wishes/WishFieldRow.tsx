import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { ChipField } from '@/components/form/ChipField';
import { TextAreaField } from '@/components/form/TextAreaField';
import type { WishesFormValues } from '@/lib/wishes/wishesForm';
import type { WishField } from '@/lib/wishes/wishTypes';

import { ServiceDateField } from './ServiceDateField';

type WishFieldRowProps = {
  control: Control<WishesFormValues>;
  field: WishField;
};

export function WishFieldRow({ control, field }: WishFieldRowProps): ReactNode {
  const { key, label } = field;
  switch (field.type) {
    case 'text':
      return (
        <TextAreaField
          control={control}
          name={`texts.${key}`}
          label={label}
          placeholder={field.hint}
        />
      );
    case 'choice':
      return (
        <ChipField
          control={control}
          name={`choices.${key}`}
          label={label}
          options={field.options}
          isClearable
        />
      );
    case 'service_date':
      return <ServiceDateField control={control} label={label} />;
  }
}
