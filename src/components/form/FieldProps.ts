import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a field to the form value at `name`, which must have the type `Value`. */
export type FieldProps<Values extends FieldValues, Output, Value> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  label: string;
};
