import * as v from 'valibot';

import type { Task } from './task';

export const FAITHS = [
  'catholic',
  'christian',
  'jewish',
  'muslim',
  'hindu',
  'sikh',
  'buddhist',
  'other',
] as const;

/** The values that the `disposition` answer and the `disposition` wish share. */
export const DISPOSITIONS = ['burial', 'cremation', 'donation'] as const;

const yesOrNoSchema = v.picklist(['yes', 'no']);

export const tailoringAnswersSchema = v.partial(
  v.object({
    disposition: v.picklist([...DISPOSITIONS, 'undecided']),
    circumstance: v.picklist(['expected', 'sudden', 'away']),
    veteran: yesOrNoSchema,
    tradition: v.picklist([...FAITHS, 'none']),
    expeditedFuneral: yesOrNoSchema,
    spouse: yesOrNoSchema,
    dependents: yesOrNoSchema,
    home: v.picklist(['owned', 'rented', 'care_facility', 'with_others']),
    job: v.picklist(['employed', 'self_employed', 'retired', 'none', 'child']),
    will: v.picklist(['yes', 'no', 'unknown']),
    /** Answered on the Dashboard, not with the other questions. */
    funeralHeld: v.literal('yes'),
  }),
);

/** Answers to the questions that tailor the checklist. A skipped question has no key. */
export type TailoringAnswers = v.InferOutput<typeof tailoringAnswersSchema>;

export type QuestionKey = keyof TailoringAnswers;

export type AnswerValue<Key extends QuestionKey> = NonNullable<TailoringAnswers[Key]>;

export type TailoringQuestion = {
  [Key in QuestionKey]: {
    key: Key;
    text: string;
    /** The wording when planning ahead. A question without one is asked only after a death. */
    planningAheadText?: string;
    options: { value: AnswerValue<Key>; label: string }[];
  };
}[QuestionKey];

/** The changes to a checklist that the user is told about. */
export type ChecklistChanges = {
  addedTasks: Task[];
  removedTasks: Task[];
  /** Tasks whose phase changed. */
  movedTasks: Task[];
  /** Open tasks whose due date was set, changed or cleared. */
  rescheduledTasks: Task[];
};
