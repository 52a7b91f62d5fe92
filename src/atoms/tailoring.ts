import { getTailoringAnswers } from '@/storage/tailoring';

import { createPlanQueryAtom } from './plan';

export const tailoringAnswersAtom = createPlanQueryAtom(['tailoring_answers'], getTailoringAnswers);
