import { setTimeout as waitRealTime } from 'node:timers/promises';

import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { App } from '@/App';

import { createTestContext } from './createTestContext';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

const POLL_INTERVAL_MS = 10;
const MAX_POLL_COUNT = 400;

/** Lets pending promises and the renders that they cause finish. */
export function flushUpdates() {
  return act(async () => undefined);
}

/**
 * Retries `assertion` while real time passes and the fake timers follow it. Use it where the app
 * waits for a real HTTP server: `waitFor` and `findBy` advance only the fake timers.
 */
export async function waitUntil(assertion) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    try {
      return assertion();
    } catch {
      await act(() => waitRealTime(POLL_INTERVAL_MS));
      await act(() => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS));
    }
  }
  return assertion();
}

/** Renders the real `<App>`, with its real styles and fake timers, on `platform`. */
export async function renderApp(platform) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  setupAllComponents();
  registerCSS(process.env.COMPILED_APP_CSS, { inlineRem: 16 });

  render(<App platform={platform} />);
  await flushUpdates();
}

/** Launches the app on a database that holds `rows`. Returns the context of `createTestContext`. */
export async function launchApp(rows, platformOptions) {
  const context = await createTestContext(rows, platformOptions);
  await renderApp(context.platform);
  return context;
}

export async function restartApp(context) {
  screen.unmount();
  await renderApp(context.platform);
}
