// Expo compiles only this file. tsx loads the TypeScript modules that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { PALETTES } from './src/lib/design/colors';
import { parseShareApiUrl } from './src/lib/shareLinks/parseShareApiUrl';

const APPLICATION_ID = 'app.rosemary.planner';
/** Raise it for every upload to a store. */
const BUILD_NUMBER = 1;

/** Apple's reason codes for the APIs that React Native and the Expo modules call. */
const REASONS_BY_API_CATEGORY = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

/** What the share server holds while a link that the user created is active. */
const SHARED_DATA_TYPES = [
  'NSPrivacyCollectedDataTypePhotosorVideos',
  'NSPrivacyCollectedDataTypeOtherUserContent',
];

/** Expo sets `NODE_ENV` to `production` when it bundles a release, so a bad address fails the build. */
function getShareApiUrl(): string | undefined {
  const text = process.env.SHARE_API_URL?.trim();
  if (!text) return undefined;
  const allowsHttp = process.env.NODE_ENV !== 'production';
  const shareApiUrl = parseShareApiUrl(text, { allowsHttp });
  if (!shareApiUrl) {
    throw new Error(
      `SHARE_API_URL must be an ${allowsHttp ? 'http or https' : 'https'} URL with no credentials, query or fragment`,
    );
  }
  return shareApiUrl;
}

export default function getAppConfig(): ExpoConfig {
  const shareApiUrl = getShareApiUrl();

  return {
    name: 'Rosemary',
    slug: 'rosemary',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: PALETTES.light.primary,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: true,
      icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        LSApplicationQueriesSchemes: ['tel', 'sms'],
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        // The share sheet's "Save Image" needs this text.
        NSPhotoLibraryAddUsageDescription:
          'Rosemary saves a picture to your photos only when you choose Save Image.',
      },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
          ([category, reasons]) => ({
            NSPrivacyAccessedAPIType: category,
            NSPrivacyAccessedAPITypeReasons: reasons,
          }),
        ),
        NSPrivacyCollectedDataTypes: (shareApiUrl ? SHARED_DATA_TYPES : []).map((dataType) => ({
          NSPrivacyCollectedDataType: dataType,
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        })),
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/icon-adaptive.png',
        monochromeImage: './assets/icon-monochrome.png',
        backgroundColor: PALETTES.light.surfaceMuted,
      },
      blockedPermissions: [
        'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.VIBRATE',
        'android.permission.WAKE_LOCK',
      ],
    },
    plugins: [
      // An app built with the iOS 27 SDK crashes at launch unless it uses the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Rosemary uses the camera when you photograph a document or a receipt.',
          photosPermission: 'Rosemary adds only the photos you choose, as documents or receipts.',
          microphonePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-light.png',
          imageWidth: 160,
          backgroundColor: PALETTES.light.background,
          dark: { image: './assets/splash-dark.png', backgroundColor: PALETTES.dark.background },
        },
      ],
      './plugins/withAccentColor.ts',
      './plugins/withCameraRequirements.ts',
      './plugins/withDataExtractionRules.ts',
      './plugins/withPhoneQueries.ts',
    ],
    extra: { shareApiUrl },
  };
}
