import { fireEvent, screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { createPerson, createTask } from '@tests/support/factories';
import { launchApp } from '@tests/support/launchApp';
import { fillField, getLabels, openTab, pressControl } from '@tests/support/userActions';

async function assignTask(title, name) {
  await pressControl(title);
  await pressControl(/^Assigned to/);
  await fillField('Type a name', name);
  fireEvent(screen.getByLabelText('Type a name'), 'submitEditing');
  await pressControl('Save');
}

test('the filter shows only the tasks assigned to a newly named person', async () => {
  await launchApp({ tasks: [createTask({ title: 'A' }), createTask({ title: 'B' })] });
  await openTab('Checklist');

  await assignTask('B', 'Maria');
  await pressControl('Maria', 'radio');

  expect(getLabels('checkbox')).toEqual(['B']);
});

test('a name typed in another case or without its accent is the same person', async () => {
  const maria = createPerson({ name: 'María' });
  const context = await launchApp({ people: [maria], tasks: [createTask({ title: 'A' })] });
  await openTab('Checklist');

  await assignTask('A', ' maria ');

  expect(readRows(context, 'tasks')).toMatchObject([{ assigneeId: maria.id }]);
});

test('sends a person their open tasks as plain text, without notes', async () => {
  const maria = createPerson({ name: 'Maria' });
  const assigneeId = maria.id;
  const { platform } = await launchApp({
    people: [maria],
    tasks: [
      createTask({ title: 'Order flowers', phase: 'ceremony', dueDate: '2027-01-09', assigneeId }),
      createTask({ title: 'Feed the cat', notes: 'Key is under the mat', assigneeId }),
      createTask({ title: 'Already done', done: true, assigneeId }),
      createTask({ title: 'Not assigned' }),
    ],
  });
  await openTab('Checklist');

  await pressControl('Maria', 'radio');
  await pressControl('Send open tasks to Maria');

  expect(platform.sharing.sharedTexts).toEqual([
    'Plan for Dad: tasks for Maria\n\n- Feed the cat\n- Order flowers (due Jan 9, 2027)',
  ]);
});
