import { screen } from '@testing-library/react-native';
import { createTestContext, readRows } from '@tests/support/createTestContext';
import { createTask } from '@tests/support/factories';
import { launchApp, renderApp } from '@tests/support/launchApp';
import { pressControl } from '@tests/support/userActions';

async function launchWithFailingConnection() {
  const context = await createTestContext();
  jest.spyOn(context.platform, 'connectDatabase').mockRejectedValueOnce(new Error('I/O error'));
  await renderApp(context.platform);
  return context;
}

test('Retry opens the plan after the database failed to open', async () => {
  await launchWithFailingConnection();
  expect(screen.getByText('Your plan could not be opened')).toBeVisible();

  await pressControl('Retry');

  expect(screen.getByText('Plan for Dad')).toBeVisible();
});

test('988 works without a database', async () => {
  const { platform } = await launchWithFailingConnection();

  await pressControl('988 crisis line');
  await pressControl('Call 988');

  expect(platform.linking.openedUrls).toEqual(['tel:988']);
});

test('a database from a newer release asks for an update and keeps its rows', async () => {
  const context = await createTestContext({ tasks: [createTask()] });
  context.platform.sqlite.run("INSERT INTO __drizzle_migrations VALUES (2, '', 9999999999999)");

  await renderApp(context.platform);

  expect(screen.getByText('Rosemary needs an update')).toBeVisible();
  expect(readRows(context, 'tasks')).toHaveLength(1);
});

test('a render error shows the error screen', async () => {
  jest.spyOn(console, 'error').mockImplementation();

  await launchApp({ tasks: [createTask({ dueDate: 'not a date' })] });

  expect(screen.getByText('Something went wrong')).toBeVisible();
});

test('an error in the first render still hides the splash screen', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const hideSplashScreen = jest.fn();

  await launchApp({ tasks: [createTask({ dueDate: 'not a date' })] }, { hideSplashScreen });

  expect(hideSplashScreen).toHaveBeenCalled();
});
