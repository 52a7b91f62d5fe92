import { screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { TODAY } from '@tests/support/createTestPlatform';
import { answerQuestion, completeFirstRun, saveAnswers } from '@tests/support/planActions';
import { pickDate, pressControl } from '@tests/support/userActions';

async function openQuestions() {
  const context = await completeFirstRun(TODAY);
  await pressControl('Answer questions');
  return context;
}

test('every question can be skipped', async () => {
  await openQuestions();

  await pressControl('Save');

  expect(screen.getByText('Saved. Your checklist did not need any changes.')).toBeVisible();
  expect(screen.queryByText('Answer questions')).toBeNull();
});

test('pressing an answer again clears it', async () => {
  const context = await openQuestions();

  await answerQuestion(/US military/, 'Yes');
  await answerQuestion(/US military/, 'Yes');
  await pressControl('Save');

  expect(readRows(context, 'tailoringAnswers')[0].answers).toEqual({});
});

test('a service date gives due dates to the steps before it', async () => {
  const context = await openQuestions();

  await pickDate('Service date', '2027-01-16');

  expect(await saveAnswers(context)).toMatch(/^\d+ due dates were changed\.$/);
});

test('rejects a service date before the death', async () => {
  await openQuestions();

  await pickDate('Service date', '2027-01-06');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/cannot be before the date of death/);
});
