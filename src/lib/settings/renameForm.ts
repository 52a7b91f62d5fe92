import * as v from 'valibot';

import { lineSchema } from '@/lib/forms/fieldSchemas';

export const renameFormSchema = v.object({ name: v.pipe(lineSchema, v.nonEmpty('Enter a name.')) });
