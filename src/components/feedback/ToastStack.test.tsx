import { screen } from '@testing-library/react-native';
import { launchApp } from '@tests/support/launchApp';
import { fillField, openTab, pressControl } from '@tests/support/userActions';

async function addTask(phaseTitle) {
  await pressControl('Add task');
  await fillField('Title', 'Feed the cat');
  await pressControl(phaseTitle, 'radio');
  await pressControl('Save');
}

test('a new toast replaces one that has no Undo', async () => {
  await launchApp();
  await openTab('Checklist');

  await addTask('Arrangements');
  await addTask('Ceremony Details');

  expect(screen.getByText(/^Added to/)).toHaveTextContent('Added to Ceremony Details');
});
