import * as v from 'valibot';

import { createFormResolver } from './createFormResolver';

const OPTIONS = { fields: {}, shouldUseNativeValidation: false };

const resolveForm = createFormResolver(
  v.object({
    name: v.pipe(v.string(), v.trim(), v.nonEmpty('Enter a name'), v.minLength(2, 'Too short')),
    payments: v.array(v.object({ amountText: v.pipe(v.string(), v.nonEmpty('Enter an amount')) })),
  }),
);

test('returns the output of the schema for valid values', () => {
  expect(resolveForm({ name: ' Maria ', payments: [] }, undefined, OPTIONS)).toEqual({
    values: { name: 'Maria', payments: [] },
    errors: {},
  });
});

test('reports only the first issue of a field', () => {
  const { errors } = resolveForm({ name: '', payments: [] }, undefined, OPTIONS);

  expect(errors.name.message).toBe('Enter a name');
});

test('nests the error of a field in an array', () => {
  const payments = [{ amountText: '5' }, { amountText: '' }];

  const { errors } = resolveForm({ name: 'Maria', payments }, undefined, OPTIONS);

  expect(errors.payments[1].amountText.message).toBe('Enter an amount');
});
