import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { peopleAtom } from '@/atoms/people';

import type { FieldProps } from './FieldProps';
import { SelectField } from './SelectField';

/** The value is a name, or '' for no one. On save, pass it to `resolvePersonId`. */
export function PersonField<Values extends FieldValues, Output>(
  fieldProps: FieldProps<Values, Output, string> & { spokenLabel?: string },
): ReactNode {
  const people = useAtomValue(peopleAtom);

  const options = people.map(({ name }) => ({ value: name, label: name }));

  return (
    <SelectField
      {...fieldProps}
      acceptsText
      icon="person-outline"
      searchLabel="Type a name"
      options={[{ value: '', label: 'Not set' }, ...options]}
    />
  );
}
