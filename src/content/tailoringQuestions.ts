import type { TailoringQuestion } from '@/lib/types/tailoring';

const YES_OR_NO_OPTIONS: { value: 'yes' | 'no'; label: string }[] = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No' },
];

const QUESTIONS: TailoringQuestion[] = [
  {
    key: 'disposition',
    text: 'Will there be a burial or a cremation?',
    planningAheadText: 'Would you like burial or cremation?',
    options: [
      { value: 'burial', label: 'Burial' },
      { value: 'cremation', label: 'Cremation' },
      { value: 'donation', label: 'Body donation' },
      { value: 'undecided', label: 'Not decided' },
    ],
  },
  {
    key: 'circumstance',
    text: 'Which best describes the death?',
    options: [
      { value: 'expected', label: 'Expected' },
      { value: 'sudden', label: 'Sudden' },
      { value: 'away', label: 'While traveling or far away' },
    ],
  },
  {
    key: 'veteran',
    text: 'Did they serve in the US military?',
    planningAheadText: 'Did you serve in the US military?',
    options: YES_OR_NO_OPTIONS,
  },
  {
    key: 'tradition',
    text: 'Is there a faith or tradition to honor?',
    planningAheadText: 'Is there a faith or tradition you would like honored?',
    options: [
      { value: 'buddhist', label: 'Buddhist' },
      { value: 'catholic', label: 'Catholic' },
      { value: 'christian', label: 'Other Christian' },
      { value: 'hindu', label: 'Hindu' },
      { value: 'jewish', label: 'Jewish' },
      { value: 'muslim', label: 'Muslim' },
      { value: 'sikh', label: 'Sikh' },
      { value: 'other', label: 'Another tradition' },
      { value: 'none', label: 'None' },
    ],
  },
  {
    key: 'expeditedFuneral',
    text: 'Does the funeral need to be within a day or two?',
    options: YES_OR_NO_OPTIONS,
  },
  { key: 'spouse', text: 'Is there a surviving spouse?', options: YES_OR_NO_OPTIONS },
  {
    key: 'dependents',
    text: 'Did a child or another adult depend on them?',
    planningAheadText: 'Does a child or another adult depend on you?',
    options: YES_OR_NO_OPTIONS,
  },
  {
    key: 'home',
    text: 'Where did they live?',
    options: [
      { value: 'owned', label: 'A home they owned' },
      { value: 'rented', label: 'A rented home' },
      { value: 'care_facility', label: 'A nursing or care home' },
      { value: 'with_others', label: 'Someone else’s home' },
    ],
  },
  {
    key: 'job',
    text: 'Were they working?',
    options: [
      { value: 'employed', label: 'Employed' },
      { value: 'self_employed', label: 'Self-employed' },
      { value: 'retired', label: 'Retired' },
      { value: 'none', label: 'Not working' },
      { value: 'child', label: 'They were a child' },
    ],
  },
  {
    key: 'will',
    text: 'Did they leave a will?',
    planningAheadText: 'Do you have a will?',
    options: [...YES_OR_NO_OPTIONS, { value: 'unknown', label: 'Not sure' }],
  },
];

/** Returns the questions to ask, each with its `text` worded for the plan's mode. */
export function listTailoringQuestions(planningAhead: boolean): TailoringQuestion[] {
  if (!planningAhead) return QUESTIONS;
  return QUESTIONS.flatMap((question) =>
    question.planningAheadText ? [{ ...question, text: question.planningAheadText }] : [],
  );
}
