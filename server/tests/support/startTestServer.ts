import { parseSettings } from '../../settings';
import { type ShareServer, startShareServer } from '../../startShareServer';
import { createTemporaryDirectory, registerCleanup } from './testResources';

export const MS_PER_DAY = 86_400_000;

type TestServer = ShareServer & {
  dataDirectory: string;
  logLines: string[];
  /** The server's time is the real time plus `offsetMs`. */
  clock: { offsetMs: number };
};

/** Starts the production server on a free loopback port, with `environment` over the defaults. */
export async function startTestServer(
  environment: Record<string, string> = {},
  clock = { offsetMs: 0 },
): Promise<TestServer> {
  const settings = parseSettings({
    PORT: '0',
    SHARE_DATA_DIRECTORY: createTemporaryDirectory(),
    ...environment,
  });
  const logLines: string[] = [];
  const server = await startShareServer(settings, {
    getNowMs: () => Date.now() + clock.offsetMs,
    logStream: { write: (line) => logLines.push(line) },
  });
  registerCleanup(() => server.close(0));
  return { ...server, dataDirectory: settings.dataDirectory, logLines, clock };
}
