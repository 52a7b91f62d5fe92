import { createPlan } from '@tests/support/factories';
import * as v from 'valibot';

import { selectTemplates } from '@/lib/tailoring/templateRules';
import { tailoringAnswersSchema } from '@/lib/types/tailoring';

import { listTailoringQuestions } from './tailoringQuestions';
import { TASK_LIBRARY } from './tasks';

test.each(Object.entries(v.omit(tailoringAnswersSchema, ['funeralHeld']).entries))(
  'offers every "%s" answer of the schema',
  (key, schema) => {
    const { options } = listTailoringQuestions(false).find((question) => question.key === key);

    expect(new Set(options.map((option) => option.value))).toEqual(new Set(schema.wrapped.options));
  },
);

test('the schema rejects an answer that is not offered', () => {
  expect(v.is(tailoringAnswersSchema, { veteran: 'maybe' })).toBe(false);
});

test.each([false, true])(
  'every answer changes the checklist when planningAhead is %s',
  (planningAhead) => {
    const plan = createPlan({ planningAhead });
    const joinKeys = (answers) =>
      selectTemplates(TASK_LIBRARY, plan, answers)
        .map((template) => template.key)
        .join();

    const ineffectiveAnswers = listTailoringQuestions(planningAhead)
      .flatMap(({ key, options }) => options.map(({ value }) => ({ [key]: value })))
      .filter((answers) => joinKeys(answers) === joinKeys({}));

    expect(ineffectiveAnswers).toEqual([]);
  },
);

test('addresses the user when planning ahead', () => {
  expect(listTailoringQuestions(true).filter((question) => !/\byou\b/.test(question.text))).toEqual(
    [],
  );
});
