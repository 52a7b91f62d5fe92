import { countDocuments, listDocuments } from '@/storage/documents';

import { createPlanQueryAtom } from './plan';

export const documentsAtom = createPlanQueryAtom(['documents'], listDocuments);

export const documentCountAtom = createPlanQueryAtom(['documents'], countDocuments);
