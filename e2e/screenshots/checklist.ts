import { SCREENSHOT_SAMPLE, test } from '../support/previewTest';

test('first run and the 988 sheet', async ({ app }) => {
  await app.openPreview();
  await app.pressControl('Someone has died', 'radio');
  await app.saveScreenshot('first-run');
  await app.pressControl('988 crisis line');
  await app.saveScreenshot('crisis');
});

test('dashboard and task', async ({ app }) => {
  await app.openPreview({ sample: SCREENSHOT_SAMPLE });
  await app.openTab('Home');
  await app.saveScreenshot('dashboard');
  await app.pressControl(/^Next step/);
  await app.saveScreenshot('task');
  await app.pressControl(/^Assigned to/);
  await app.saveScreenshot('task-assignee');
});

test('checklist', async ({ app }) => {
  await app.openPreview({ sample: SCREENSHOT_SAMPLE });
  await app.openTab('Checklist');
  await app.saveScreenshot('checklist');
  await app.pressControl('Checklist options');
  await app.saveScreenshot('checklist-menu');
  await app.pressControl('Reorder tasks');
  await app.saveScreenshot('checklist-reorder');
  await app.pressControl('Finish reordering');
  await app.pressControl('Add task');
  await app.saveScreenshot('task-new');
});
