import { act, screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { restartApp } from '@tests/support/launchApp';
import { launchAtDocument, openDocument, waitForText } from '@tests/support/shareLinkActions';
import {
  createShareContext,
  deferUploadReply,
  shareDocument,
} from '@tests/support/shareLinkContext';
import { pressControl } from '@tests/support/userActions';
import { AppState } from 'react-native';

beforeEach(() => {
  AppState.currentState = 'active';
});

async function launchWithSwitches(switches = {}) {
  const context = await createShareContext();
  Object.assign(context.server.switches, switches);
  await launchAtDocument(context);
  return context;
}

test.each([
  [{ refusalStatus: 413 }, 'This file is too large for a link'],
  [{ refusalStatus: 429 }, 'Too many links were made in a short time'],
  [{ refusalStatus: 500 }, 'The link service is having trouble'],
  [{ refusalStatus: 507 }, 'The link service is full'],
  [{ refusalStatus: 403 }, 'The link service did not accept this file'],
  [{ refusalStatus: 200 }, 'No link came back'],
  [{ isOffline: true }, 'The link service could not be reached'],
])('a server with %j fails the link with "%s" and Retry', async (switches, expectedMessage) => {
  const context = await launchWithSwitches(switches);

  await pressControl('Create link');

  await waitForText(expectedMessage);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(readRows(context, 'shareLinks')).toMatchObject([{ status: 'failed' }]);
});

test('fails the link after 15 seconds without progress', async () => {
  const context = await launchWithSwitches({ delayMs: 3_600_000 });
  await pressControl('Create link');
  await waitForText('Creating your link, 100%');

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByText('The upload took too long')).toBeOnTheScreen();
  expect(readRows(context, 'shareLinks')).toMatchObject([{ status: 'failed' }]);
});

test('Retry creates the link, also after a restart', async () => {
  const context = await launchWithSwitches({ refusalStatus: 500 });
  await pressControl('Create link');
  await waitForText('Retry');
  context.server.switches.refusalStatus = null;
  await restartApp(context);
  await openDocument(context.document);

  await pressControl('Retry');

  await waitForText('Link copied');
  expect(readRows(context, 'shareLinks')).toMatchObject([{ status: 'active' }]);
});

test('Cancel ends the upload and records nothing', async () => {
  const context = await launchWithSwitches({ delayMs: 3_600_000 });
  await pressControl('Create link');

  await pressControl('Cancel');

  expect(screen.getByRole('button', { name: 'Create link' })).toBeOnTheScreen();
  expect(readRows(context, 'shareLinks')).toEqual([]);
});

test('shows the running upload after leaving the screen and returning', async () => {
  const context = await launchWithSwitches({ delayMs: 3_600_000 });
  await pressControl('Create link');

  await pressControl('Back');
  await openDocument(context.document);

  expect(screen.getByText(/^Creating your link/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create link' })).toBeNull();
});

test('records a link that finishes off screen and leaves the clipboard unchanged', async () => {
  const context = await launchWithSwitches();
  const upload = deferUploadReply(context);
  await pressControl('Create link');
  await pressControl('Back');

  upload.releaseReply();

  await waitForText(/^Your link is ready/);
  expect(readRows(context, 'shareLinks')).toMatchObject([{ status: 'active' }]);
  expect(context.platform.clipboard.text).toBeNull();
});

test('leaves the clipboard unchanged when the upload finishes in the background', async () => {
  const context = await launchWithSwitches();
  const upload = deferUploadReply(context);
  await pressControl('Create link');
  AppState.currentState = 'background';

  upload.releaseReply();
  await waitForText('Revoke link');

  expect(context.platform.clipboard.text).toBeNull();
});

test('reports an upload that fails off screen', async () => {
  await launchWithSwitches({ delayMs: 3_600_000 });
  await pressControl('Create link');
  await waitForText('Creating your link, 100%');
  await pressControl('Back');

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByText(/^Your link was not created/)).toBeOnTheScreen();
});

test('offers Create link again once the link has expired', async () => {
  const context = await createShareContext();
  await shareDocument(context);
  context.platform.clock.now = new Date(readRows(context, 'shareLinks')[0].expiresAt);

  await launchAtDocument(context);

  expect(screen.getByText('The last link has expired')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create link' })).toBeOnTheScreen();
});

test('offers only the file itself when the build has no server address', async () => {
  const context = await createShareContext();
  context.platform.config.shareApiUrl = null;

  await launchAtDocument(context);

  expect(screen.getByText(/^Links are unavailable/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send file' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create link' })).toBeNull();
});
