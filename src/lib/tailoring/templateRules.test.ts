import { createPlan } from '@tests/support/factories';
import { createLibrary, createTemplate } from '@tests/support/tailoringFactories';

import { getTemplateDueDate, getTemplatePhase, selectTemplates } from './templateRules';

describe('selectTemplates', () => {
  const condition = { veteran: ['yes'], disposition: ['burial', 'cremation'] };

  function isSelected(templateFields, answers) {
    const library = createLibrary([createTemplate('a', templateFields)]);
    return selectTemplates(library, createPlan(), answers).length === 1;
  }

  test.each([
    [{ veteran: 'yes', disposition: 'cremation' }, true],
    [{ veteran: 'yes', disposition: 'donation' }, false],
    [{ veteran: 'yes' }, false],
  ])('"when" needs every question to match: %j gives %s', (answers, expected) => {
    expect(isSelected({ when: condition }, answers)).toBe(expected);
  });

  test.each([
    [{ veteran: 'yes' }, false],
    [{ veteran: 'no', disposition: 'donation' }, true],
    [{}, true],
  ])('"unless" excludes on any matching question: %j gives %s', (answers, expected) => {
    expect(isSelected({ unless: condition }, answers)).toBe(expected);
  });

  test('selects only planning-ahead templates when planning ahead', () => {
    const library = createLibrary([createTemplate('a')], [createTemplate('ahead')]);

    expect(selectTemplates(library, createPlan({ planningAhead: true }), {})).toEqual(
      library.planningAhead,
    );
  });
});

describe('getTemplatePhase', () => {
  test.each([
    [{ expeditedFuneral: 'yes' }, 'immediate'],
    [{ expeditedFuneral: 'no' }, 'arrangements'],
    [{}, 'arrangements'],
  ])('applies "immediateWhen": %j gives %s', (answers, expected) => {
    const template = createTemplate('a', {
      phase: 'arrangements',
      immediateWhen: { expeditedFuneral: ['yes'] },
    });

    expect(getTemplatePhase(template, answers)).toBe(expected);
  });
});

describe('getTemplateDueDate', () => {
  const dates = { dateOfDeath: '2027-02-25', serviceDate: '2027-03-02' };
  const template = createTemplate('a', {
    due: { anchor: 'serviceDate', dayOffset: -3 },
  });

  test('counts from the anchor date', () => {
    expect(getTemplateDueDate(template, createPlan(dates), {})).toBe('2027-02-27');
  });

  test('counts from no service date for an expedited funeral', () => {
    expect(getTemplateDueDate(template, createPlan(dates), { expeditedFuneral: 'yes' })).toBeNull();
  });

  test('returns null without the anchor date', () => {
    expect(
      getTemplateDueDate(template, createPlan({ ...dates, serviceDate: null }), {}),
    ).toBeNull();
  });

  test('returns null when planning ahead', () => {
    expect(
      getTemplateDueDate(template, createPlan({ ...dates, planningAhead: true }), {}),
    ).toBeNull();
  });
});
