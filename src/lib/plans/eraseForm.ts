import * as v from 'valibot';

import { normalizeLine } from '@/lib/text/normalizeLine';

export const ERASE_WORD = 'ERASE';

export const eraseFormSchema = v.object({
  confirmation: v.pipe(
    v.string(),
    v.transform(normalizeLine),
    v.toUpperCase(),
    v.value(ERASE_WORD, `Type the word ${ERASE_WORD} to confirm.`),
  ),
});
