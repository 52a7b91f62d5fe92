import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 20_000;

export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (performance.now() > deadlineMs)
      throw new Error(`condition was false after ${TIMEOUT_MS} ms`);
    await setTimeout(10);
  }
}
