import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';

import type { PlatformAdapters } from '../PlatformAdapters';
import { AndroidDatePicker } from './AndroidDatePicker';
import { clipboard } from './clipboard';
import { connectDatabase } from './connectDatabase';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createPickers } from './createPickers';
import { createSharing } from './createSharing';
import { dialogs } from './dialogs';
import { fileStore } from './fileStore';
import { getBuildConfig } from './getBuildConfig';
import { getDeviceLocale } from './getDeviceLocale';
import { httpTransport } from './httpTransport';
import { imageProcessor } from './imageProcessor';
import { IosDatePicker } from './IosDatePicker';
import { linking } from './linking';
import { PdfViewer } from './PdfViewer';
import { printing } from './printing';

/**
 * Call once, before the first render: it holds the splash screen until `hideSplashScreen`.
 * It touches neither the disk nor the database, so 988 stays reachable when they fail.
 */
export function createNativeAdapters(): PlatformAdapters {
  // A failure only hides the splash screen early.
  SplashScreen.preventAutoHideAsync().catch(() => undefined);

  return {
    connectDatabase,
    generateId: randomUUID,
    hideSplashScreen: SplashScreen.hide,
    config: getBuildConfig(),
    clock: { getNow: () => new Date() },
    locale: getDeviceLocale(),
    files: fileStore,
    pickers: createPickers(),
    images: imageProcessor,
    linking,
    clipboard,
    sharing: createSharing(),
    printing,
    dialogs,
    network: createNetworkMonitor(),
    http: httpTransport,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    PdfViewer,
  };
}
