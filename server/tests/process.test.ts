import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { createShare, startPartialUpload } from './support/shareRequests';
import { spawnServer } from './support/spawnServer';
import {
  createTemporaryDirectory,
  getDirectorySizeBytes,
  runCleanups,
} from './support/testResources';
import { waitForListeningUrl } from './support/waitForListeningUrl';
import { waitUntil } from './support/waitUntil';

let workingDirectory;
let dataDirectory;

beforeEach(() => {
  workingDirectory = createTemporaryDirectory();
  dataDirectory = join(workingDirectory, 'shares');
});
afterEach(runCleanups);

function isRefusingRequests(url) {
  return fetch(`${url}/health`).then(
    (response) => !response.ok,
    () => true,
  );
}

test('resolves a relative SHARE_DATA_DIRECTORY from where the command was run', async () => {
  await createShare(await waitForListeningUrl(spawnServer(workingDirectory).npm));
  expect(readdirSync(dataDirectory)).toHaveLength(1);
});

test('exits with code 1 and names an invalid setting', async () => {
  const { npm, exitCode } = spawnServer(workingDirectory, { PORT: 'eighty' });
  expect(await text(npm.stderr)).toContain('PORT must be an integer');
  expect(await exitCode).toBe(1);
});

test.each(['SIGTERM', 'SIGINT'])(
  'on %s, finishes an upload in progress and exits with code 0',
  async (signal) => {
    const { npm, exitCode } = spawnServer(workingDirectory);
    const url = await waitForListeningUrl(npm);
    const upload = startPartialUpload(url);
    await waitUntil(() => getDirectorySizeBytes(dataDirectory) > 0);

    npm.kill(signal);
    await waitUntil(() => isRefusingRequests(url));

    expect(await upload.finish()).toBe(201);
    expect(await exitCode).toBe(0);
  },
);

test('at start-up, removes the upload that a killed process left', async () => {
  const { npm, killGroup } = spawnServer(workingDirectory);
  startPartialUpload(await waitForListeningUrl(npm));
  await waitUntil(() => getDirectorySizeBytes(dataDirectory) > 0);
  await killGroup();
  expect(readdirSync(dataDirectory)).toEqual([expect.stringMatching(/\.tmp$/)]);

  await waitForListeningUrl(spawnServer(workingDirectory).npm);

  expect(readdirSync(dataDirectory)).toEqual([]);
});
