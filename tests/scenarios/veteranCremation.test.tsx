import { screen } from '@testing-library/react-native';
import { TODAY } from '@tests/support/createTestPlatform';
import { createTask } from '@tests/support/factories';
import { launchApp, restartApp } from '@tests/support/launchApp';
import {
  answerQuestion,
  completeFirstRun,
  readTemplateTasks,
  saveAnswers,
} from '@tests/support/planActions';
import {
  fillField,
  getLabels,
  getTabs,
  openTab,
  pressControl,
  swipeTask,
} from '@tests/support/userActions';

import { findTaskTemplate } from '@/content/tasks';

async function answerVeteranCremation(context) {
  await pressControl('Answer questions');
  await answerQuestion(/burial or a cremation/, 'Cremation');
  await answerQuestion(/US military/, 'Yes');
  return saveAnswers(context);
}

async function openTemplateTask(templateKey) {
  const { title } = findTaskTemplate(templateKey);
  const context = await launchApp({ tasks: [createTask({ templateKey, title })] });
  await pressControl(/^Next step/);
  return context;
}

test('the answers replace the general steps with veteran and cremation steps', async () => {
  const context = await completeFirstRun(TODAY);

  await answerVeteranCremation(context);

  const keys = Object.keys(readTemplateTasks(context));
  expect(keys).toEqual(
    expect.arrayContaining(['find-discharge-papers', 'claim-va-allowance', 'authorize-cremation']),
  );
  expect(keys).not.toContain('check-military-service');
  expect(keys).not.toContain('decide-disposition');
});

test('says how many tasks were added and removed', async () => {
  const context = await completeFirstRun(TODAY);
  const previousKeys = Object.keys(readTemplateTasks(context));

  const message = await answerVeteranCremation(context);

  const keys = Object.keys(readTemplateTasks(context));
  const addedCount = keys.filter((key) => !previousKeys.includes(key)).length;
  const removedCount = previousKeys.filter((key) => !keys.includes(key)).length;
  expect(message).toContain(
    `${addedCount} tasks were added and ${removedCount} tasks were removed.`,
  );
});

test('a swiped template task does not return when the answers change', async () => {
  const context = await completeFirstRun(TODAY);
  await openTab('Checklist');
  await swipeTask(readTemplateTasks(context)['make-first-call']);
  await restartApp(context);

  await answerVeteranCremation(context);

  expect(readTemplateTasks(context)).not.toHaveProperty('make-first-call');
});

test('an edited template task stays when an answer would remove it', async () => {
  const context = await completeFirstRun(TODAY);
  await openTab('Checklist');
  await pressControl(/^Check on anyone who relied on them/);
  await fillField('Title', 'Feed the cat');
  await pressControl('Save');

  await pressControl('Checklist options');
  await pressControl('Tailor the checklist');
  await answerQuestion(/depend on them/, 'No');
  await saveAnswers(context);

  expect(getLabels('checkbox')).toContain('Feed the cat');
});

test('a task says what to do and why it matters', async () => {
  await openTemplateTask('consider-national-cemetery');

  const { how, why } = findTaskTemplate('consider-national-cemetery');
  expect(screen.getByText(how)).toBeVisible();
  expect(screen.getByText(why)).toBeVisible();
});

test('a call button dials the agency', async () => {
  const { platform } = await openTemplateTask('consider-national-cemetery');

  await pressControl('Call the VA scheduling office');

  expect(platform.linking.openedUrls).toEqual(['tel:8005351117']);
});

test('an article button opens the article', async () => {
  await openTemplateTask('consider-national-cemetery');

  await pressControl('Read about VA burial');

  expect(screen.getByRole('heading', { name: 'Burial for veterans' })).toBeVisible();
});

test('a section button opens the section', async () => {
  await openTemplateTask('find-discharge-papers');

  await pressControl('Open documents');

  expect(getTabs('Documents')[0]).toBeSelected();
});
