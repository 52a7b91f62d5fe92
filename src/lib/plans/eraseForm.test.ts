import * as v from 'valibot';

import { eraseFormSchema } from './eraseForm';

test.each(['ERASE', 'erase', ' Erase ', '\u200BERASE\u00A0'])('accepts %j', (confirmation) => {
  expect(v.is(eraseFormSchema, { confirmation })).toBe(true);
});

test.each(['', 'ERAS', 'ERASED', 'ER ASE', 'do not erase'])('rejects %j', (confirmation) => {
  expect(v.is(eraseFormSchema, { confirmation })).toBe(false);
});
