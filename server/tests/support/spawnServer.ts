import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { registerCleanup } from './testResources';

const REPOSITORY_DIRECTORY = join(__dirname, '../../..');

type SpawnedServer = {
  npm: ChildProcess;
  exitCode: Promise<number | null>;
  killGroup(): Promise<void>;
};

/** Runs `npm run server` in its own process group, with its data in `workingDirectory`/shares. */
export function spawnServer(
  workingDirectory: string,
  environment: Record<string, string> = {},
): SpawnedServer {
  const npm = spawn('npm', ['run', 'server', '--prefix', REPOSITORY_DIRECTORY], {
    cwd: workingDirectory,
    detached: true,
    env: {
      PATH: process.env.PATH,
      NODE_ENV: 'production',
      npm_config_update_notifier: 'false',
      PORT: '0',
      SHARE_DATA_DIRECTORY: 'shares',
      ...environment,
    },
  });
  const exitCode = once(npm, 'close').then(([code]) => code);

  async function killGroup(): Promise<void> {
    const isRunning = npm.exitCode === null && npm.signalCode === null;
    if (isRunning && npm.pid) process.kill(-npm.pid, 'SIGKILL');
    await exitCode;
  }

  registerCleanup(killGroup);
  return { npm, exitCode, killGroup };
}
