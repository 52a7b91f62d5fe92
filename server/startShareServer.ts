import { createApp } from './http/createApp';
import type { LogStream } from './http/createLoggerOptions';
import type { Settings } from './settings';
import { createShareService } from './shares/createShareService';
import type { ObjectStore } from './storage/ObjectStore';
import { openDirectoryStore } from './storage/openDirectoryStore';

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 25_000;

type ShareServerOptions = { getNowMs?: () => number; logStream?: LogStream };

export type ShareServer = {
  url: string;
  /** Stops listening, and gives the requests in progress `timeoutMs` to finish. */
  close(timeoutMs?: number): Promise<void>;
};

async function openStore(settings: Settings): Promise<ObjectStore> {
  if (!settings.s3) return openDirectoryStore(settings.dataDirectory);
  // Imported here, so that a server on a directory never loads the AWS SDK.
  const { createS3Store } = await import('./storage/createS3Store');
  return createS3Store(settings.s3);
}

/** Rejects if the store is unusable or the address is taken. */
export async function startShareServer(
  settings: Settings,
  { getNowMs = Date.now, logStream }: ShareServerOptions = {},
): Promise<ShareServer> {
  const { host, port, retentionMs, quotaBytes } = settings;
  const store = await openStore(settings);
  const shares = createShareService({ store, retentionMs, quotaBytes, getNowMs });
  await shares.cleanUpStore();

  const app = await createApp(shares, settings, logStream);
  const url = await app.listen({ host, port });
  const cleanupTimer = setInterval(() => {
    shares.cleanUpStore().catch((error) => app.log.error({ err: error }, 'cleanup failed'));
  }, CLEANUP_INTERVAL_MS);

  async function close(timeoutMs = SHUTDOWN_TIMEOUT_MS): Promise<void> {
    clearInterval(cleanupTimer);
    // A connection that is busy now would otherwise stay open, idle, after its response.
    app.server.keepAliveTimeout = 1;
    const shutdownTimer = setTimeout(() => app.server.closeAllConnections(), timeoutMs);
    await app.close();
    clearTimeout(shutdownTimer);
  }

  return { url, close };
}
