import { screen, userEvent } from '@testing-library/react-native';

import { listTasks } from '@/storage/tasks';

import { readRows } from './createTestContext';
import { launchApp } from './launchApp';
import { pickDate, pressControl, pressDialogButton } from './userActions';

/** Completes first run on a fresh install. A null `dateOfDeath` starts a plan made ahead. */
export async function completeFirstRun(dateOfDeath) {
  const context = await launchApp({ plans: [] });
  if (dateOfDeath === null) await pressControl('I’m planning ahead', 'radio');
  else await pickDate('Date of death', dateOfDeath);
  await pressControl('Continue');
  return context;
}

/** Opens Settings from the Dashboard and presses the row that has `label`. */
export async function openSetting(label) {
  await pressControl('Settings');
  await pressControl(label);
}

/** Chooses `actionLabel` in the menu of the person or plan called `name`. */
export async function pressRowAction(name, actionLabel) {
  await pressControl(`Options for ${name}`);
  await pressControl(actionLabel);
}

/** `question` is a regular expression that matches part of the question. */
export function getAnswerChip(question, answer) {
  return screen.getByRole('radio', { name: new RegExp(`^${answer}, .*${question.source}`) });
}

export function answerQuestion(question, answer) {
  return userEvent.press(getAnswerChip(question, answer));
}

/** Saves the questions, closes the dialog that follows and returns its message. */
export async function saveAnswers(context) {
  await pressControl('Update checklist');
  const { message } = context.platform.dialogs.getOpenDialog();
  await pressDialogButton(context, 'OK');
  return message;
}

/** Returns the template tasks of the first plan, by `templateKey`. */
export function readTemplateTasks(context) {
  const [plan] = readRows(context, 'plans');
  const tasks = listTasks(context.database, plan.id);
  return Object.fromEntries(tasks.map((task) => [task.templateKey, task]));
}
