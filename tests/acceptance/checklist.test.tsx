import { screen } from '@testing-library/react-native';
import { createTask } from '@tests/support/factories';
import { launchApp } from '@tests/support/launchApp';
import { getLabels, openTab, pressControl, swipeTask } from '@tests/support/userActions';

const PHASE_TITLES = [
  'Immediate Actions',
  'Arrangements',
  'Ceremony Details',
  'Admin & After Care',
];

test('check 1: a fresh install shows 0% and four phases of template tasks', async () => {
  await launchApp({ plans: [] });

  await pressControl('Continue');
  expect(screen.getByText('0%')).toBeVisible();

  await openTab('Checklist');
  for (const title of PHASE_TITLES) {
    expect(screen.getByLabelText(new RegExp(`^${title}, 0 of [1-9]`))).toBeVisible();
    // Collapsing the phase brings the next one into the list's rendered window.
    await pressControl(new RegExp(`^${title}`));
  }
});

test('check 2: checking 2 of 4 tasks updates the phase and the overall completion', async () => {
  const immediateTasks = ['A', 'B', 'C', 'D'].map((title) => createTask({ title }));
  await launchApp({ tasks: [...immediateTasks, createTask({ phase: 'admin' })] });
  await openTab('Checklist');

  await pressControl('A', 'checkbox');
  await pressControl('C', 'checkbox');

  expect(screen.getByText('2 of 4')).toBeVisible();
  await openTab('Home');
  expect(screen.getByText('40%')).toBeVisible();
});

test('check 3: Undo returns a swiped task to the same position', async () => {
  const tasks = ['A', 'B', 'C'].map((title) => createTask({ title }));
  await launchApp({ tasks });
  await openTab('Checklist');

  await swipeTask(tasks[1]);
  expect(getLabels('checkbox')).toEqual(['A', 'C']);

  await pressControl('Undo');
  expect(getLabels('checkbox')).toEqual(['A', 'B', 'C']);
});
