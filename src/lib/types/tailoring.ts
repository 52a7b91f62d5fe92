/** Answers to the questions that tailor the checklist. A skipped question has no key. */
export type TailoringAnswers = {
  disposition?: 'burial' | 'cremation' | 'donation' | 'undecided';
  circumstance?: 'expected' | 'sudden' | 'away';
};
