import { mkdtempSync, readdirSync, statSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const cleanups: (() => unknown)[] = [];

export function registerCleanup(cleanup: () => unknown): void {
  cleanups.unshift(cleanup);
}

/** Runs the registered cleanups, newest first. Pass it to `afterEach`. */
export async function runCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0)) await cleanup();
}

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'rosemary-test-'));
  registerCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

export function listFilePaths(directory: string): string[] {
  return readdirSync(directory).map((name) => join(directory, name));
}

export function getDirectorySizeBytes(directory: string): number {
  return listFilePaths(directory).reduce((total, path) => total + statSync(path).size, 0);
}
