import * as v from 'valibot';

import { EARLY_SERVICE_DATE_ERROR, isServiceDateValid } from '@/lib/plans/planForm';
import type { CalendarDate } from '@/lib/types/common';
import {
  type QuestionKey,
  type TailoringAnswers,
  tailoringAnswersSchema,
} from '@/lib/types/tailoring';

const QUESTION_KEYS = Object.keys(tailoringAnswersSchema.entries) as QuestionKey[];

type TailoringFormValues = {
  /** By `QuestionKey`. A skipped question is null. */
  answers: Record<string, string | null>;
  serviceDate: CalendarDate | null;
};

export type TailoringDetails = { answers: TailoringAnswers; serviceDate: CalendarDate | null };

const answersSchema = v.pipe(
  v.record(v.string(), v.nullable(v.string())),
  v.transform((answers) => {
    const answeredEntries = Object.entries(answers).filter(([, answer]) => answer !== null);
    return v.parse(tailoringAnswersSchema, Object.fromEntries(answeredEntries));
  }),
);

export function createTailoringFormSchema(
  dateOfDeath: CalendarDate | null,
): v.GenericSchema<TailoringFormValues, TailoringDetails> {
  return v.object({
    answers: answersSchema,
    serviceDate: v.pipe(
      v.nullable(v.string()),
      v.check(
        (serviceDate) => isServiceDateValid({ dateOfDeath, serviceDate }),
        EARLY_SERVICE_DATE_ERROR,
      ),
    ),
  });
}

/** Includes the answers that the plan's mode does not ask for, so that saving keeps them. */
export function getTailoringFormValues({
  answers,
  serviceDate,
}: TailoringDetails): TailoringFormValues {
  return {
    answers: Object.fromEntries(QUESTION_KEYS.map((key) => [key, answers[key] ?? null])),
    serviceDate,
  };
}
