import { screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { failWrites } from '@tests/support/failWrites';
import { restartApp } from '@tests/support/launchApp';
import {
  answerQuestion,
  completeFirstRun,
  readTemplateTasks,
  saveAnswers,
} from '@tests/support/planActions';
import { pressControl } from '@tests/support/userActions';

const QUESTION = 'Has the funeral taken place?';
const SEVEN_DAYS_AGO = '2026-12-31';
const EIGHT_DAYS_AGO = '2026-12-30';

function readDoneTasks(context) {
  return readRows(context, 'tasks').filter((task) => task.done);
}

test('does not ask in the first week', async () => {
  await completeFirstRun(SEVEN_DAYS_AGO);

  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('one tap marks the steps before the funeral done and leaves the essentials open', async () => {
  const context = await completeFirstRun(EIGHT_DAYS_AGO);

  await pressControl('Yes, mark as done');

  expect(readTemplateTasks(context)).toMatchObject({
    'make-first-call': { done: true },
    'choose-funeral-home': { done: true },
    'plan-gathering': { done: true },
    'order-death-certificates': { done: false },
    'notify-social-security': { done: false },
  });
  expect(screen.getByText(`${readDoneTasks(context).length} steps marked done`)).toBeVisible();
});

test('answering the questions afterwards adds only steps that follow the funeral', async () => {
  const context = await completeFirstRun(EIGHT_DAYS_AGO);
  await pressControl('Yes, mark as done');

  await pressControl('Answer questions');
  await answerQuestion(/burial or a cremation/, 'Cremation');
  await saveAnswers(context);

  expect(readTemplateTasks(context)).toHaveProperty('collect-ashes');
  expect(readTemplateTasks(context)).not.toHaveProperty('authorize-cremation');
});

test('Undo reopens only the steps that the tap marked done', async () => {
  const context = await completeFirstRun(EIGHT_DAYS_AGO);
  await pressControl(/^Next step/);
  await pressControl('Mark done');
  await pressControl('Yes, mark as done');

  await pressControl('Undo');

  expect(readDoneTasks(context)).toMatchObject([{ templateKey: 'make-first-call' }]);
});

test('the question returns after Undo', async () => {
  await completeFirstRun(EIGHT_DAYS_AGO);
  await pressControl('Yes, mark as done');
  expect(screen.queryByText(QUESTION)).toBeNull();

  await pressControl('Undo');

  expect(screen.getByText(QUESTION)).toBeVisible();
});

test('"Not yet" changes no task and hides the question, also after a restart', async () => {
  const context = await completeFirstRun(EIGHT_DAYS_AGO);

  await pressControl('Not yet');
  await restartApp(context);

  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(readDoneTasks(context)).toEqual([]);
});

test('a failed write is reported and offers no Undo', async () => {
  const context = await completeFirstRun(EIGHT_DAYS_AGO);
  const restoreWrites = failWrites(context);

  await pressControl('Yes, mark as done');
  restoreWrites();

  expect(context.platform.dialogs.getOpenDialog().title).toBe('The steps could not be marked done');
  expect(screen.queryByLabelText('Undo')).toBeNull();
});
