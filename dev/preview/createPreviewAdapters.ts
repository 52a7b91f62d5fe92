import { createFakePrinting } from '@dev/fakes/createFakePrinting';
import { createFetchTransport } from '@dev/fakes/createFetchTransport';
import { insertSamplePlan } from '@dev/sampleData/insertSamplePlan';

import type { NetworkMonitor } from '@/platform/network';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';

import { version } from '../../package.json';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserPdfViewer } from './createBrowserPdfViewer';
import { createBrowserPickers } from './createBrowserPickers';
import { createBrowserSharing } from './createBrowserSharing';
import { createCanvasImageProcessor } from './createCanvasImageProcessor';
import { openBenchmarkStorage } from './openBenchmarkStorage';
import { openPreviewStorage } from './openPreviewStorage';
import { showBrowserDialog, showPhoneAction } from './showBrowserDialog';

const browserNetwork: NetworkMonitor = {
  isOffline: async () => !navigator.onLine,
  addReconnectListener(listener) {
    window.addEventListener('online', listener);
    return () => window.removeEventListener('online', listener);
  },
};

/** Reads the optional query parameters `sample`, `benchmarkPlan` and `shareApiUrl`. */
export async function createPreviewAdapters(query: URLSearchParams): Promise<PlatformAdapters> {
  const sampleName = query.get('sample');
  const shareApiUrl = query.get('shareApiUrl') ?? process.env.EXPO_PUBLIC_SHARE_API_URL ?? null;
  const benchmarkPlanName = query.get('benchmarkPlan');
  const { database, files, isNew, adapters } = benchmarkPlanName
    ? await openBenchmarkStorage(benchmarkPlanName)
    : await openPreviewStorage(sampleName ?? 'default');

  const platform: PlatformAdapters = {
    connectDatabase: async () => database,
    generateId: () => crypto.randomUUID(),
    hideSplashScreen: () => undefined,
    config: { appVersion: version, shareApiUrl },
    clock: { getNow: () => new Date() },
    locale: {
      languageTag: navigator.language,
      currencyCode: null,
      decimalSeparator: (1.5).toLocaleString(navigator.language).charAt(1),
    },
    files,
    pickers: createBrowserPickers(files),
    images: createCanvasImageProcessor(files),
    linking: {
      canOpenUrl: async () => true,
      openUrl: (url) => showPhoneAction('A phone opens', url),
      openAppSettings: () => showPhoneAction('A phone opens', 'Settings'),
    },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    sharing: createBrowserSharing(files),
    printing: createFakePrinting(files),
    dialogs: { showDialog: showBrowserDialog },
    network: browserNetwork,
    http: createFetchTransport(files, browserNetwork),
    DatePicker: BrowserDatePicker,
    PdfViewer: createBrowserPdfViewer(files),
    ...adapters,
  };

  if (isNew && sampleName !== null) await insertSamplePlan(platform, sampleName);
  return platform;
}
