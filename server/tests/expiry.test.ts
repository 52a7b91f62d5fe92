import { readdirSync } from 'node:fs';

import { createShare } from './support/shareRequests';
import { MS_PER_DAY, startTestServer } from './support/startTestServer';
import { runCleanups } from './support/testResources';
import { waitUntil } from './support/waitUntil';

afterEach(() => jest.restoreAllMocks());
afterEach(runCleanups);

async function createAgedShare(ageDays, environment) {
  const server = await startTestServer(environment);
  const share = await createShare(server.url);
  server.clock.offsetMs = ageDays * MS_PER_DAY;
  return { server, share };
}

test('serves a link on its last day', async () => {
  const { share } = await createAgedShare(29.9);
  expect((await fetch(share.url)).status).toBe(200);
});

test('answers an expired link with the 404 page of an unknown link', async () => {
  const { server, share } = await createAgedShare(30);
  const response = await fetch(share.url);
  expect(response.status).toBe(404);
  expect(await response.text()).toBe(await (await fetch(`${server.url}/s/unknown`)).text());
});

test('expires a link after SHARE_RETENTION_DAYS', async () => {
  const { share } = await createAgedShare(7, { SHARE_RETENTION_DAYS: '7' });
  expect((await fetch(share.url)).status).toBe(404);
});

test('does not extend a link when SHARE_RETENTION_DAYS is raised', async () => {
  const { server, share } = await createAgedShare(8, { SHARE_RETENTION_DAYS: '7' });
  await server.close();
  const { url } = await startTestServer(
    { SHARE_DATA_DIRECTORY: server.dataDirectory },
    server.clock,
  );
  expect((await fetch(`${url}/s/${share.token}`)).status).toBe(404);
});

test('removes an expired file when its link is opened', async () => {
  const { server, share } = await createAgedShare(30);
  await fetch(share.url);
  expect(readdirSync(server.dataDirectory)).toEqual([]);
});

test.each([
  [29, 1],
  [31, 0],
])('at start-up after %i days, keeps %i files', async (ageDays, expectedFileCount) => {
  const { server } = await createAgedShare(ageDays);
  await server.close();
  await startTestServer({ SHARE_DATA_DIRECTORY: server.dataDirectory }, server.clock);
  expect(readdirSync(server.dataDirectory)).toHaveLength(expectedFileCount);
});

test('removes an expired file that nobody opens at the next 10-minute cleanup', async () => {
  const setIntervalSpy = jest.spyOn(global, 'setInterval');
  const { server } = await createAgedShare(31);
  const [runCleanup] = setIntervalSpy.mock.calls.find(([, intervalMs]) => intervalMs === 600_000);
  expect(readdirSync(server.dataDirectory)).toHaveLength(1);

  runCleanup();

  await waitUntil(() => readdirSync(server.dataDirectory).length === 0);
});
