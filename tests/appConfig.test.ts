import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { PALETTES } from '@/lib/design/colors';

import { dependencies } from '../package.json';

const PROJECT_ROOT = path.join(__dirname, '..');

/** Runs every config plugin and returns the result, without writing a native project. */
function introspectConfig(environment) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...environment,
      },
      stdio: 'pipe',
    },
  );
  return JSON.parse(output);
}

/** Returns the permissions that Gradle merges in from the libraries' own manifests. */
async function readLibraryPermissions() {
  const manifestPaths = Object.keys(dependencies)
    .map((name) =>
      path.join(PROJECT_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);
  const documents = await Promise.all(
    manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  return documents.flatMap((document) => document.manifest['uses-permission'] ?? []);
}

function getPermissionName(element) {
  return element.$['android:name'].replace('android.permission.', '');
}

const config = introspectConfig({
  NODE_ENV: 'production',
  SHARE_API_URL: 'https://share.example.org/',
});
const { android, ios } = config._internal.modResults;

describe('SHARE_API_URL', () => {
  test('reaches the app through extra', () => {
    expect(config.extra.shareApiUrl).toBe('https://share.example.org');
  });

  test('fails a production build when it is http', () => {
    expect(() =>
      introspectConfig({ NODE_ENV: 'production', SHARE_API_URL: 'http://share.example.org' }),
    ).toThrow('SHARE_API_URL must be an https URL');
  });

  test('may be http in development', () => {
    const { extra } = introspectConfig({
      NODE_ENV: 'development',
      SHARE_API_URL: 'http://192.168.1.20:4000',
    });

    expect(extra.shareApiUrl).toBe('http://192.168.1.20:4000');
  });

  test('is optional', () => {
    expect(introspectConfig({ NODE_ENV: 'production', SHARE_API_URL: '' }).extra).toEqual({});
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const applicationAttributes = manifest.application[0].$;

  test('turns backup off', () => {
    expect(applicationAttributes['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all data from %s', async (section) => {
    const resourceName = applicationAttributes['android:dataExtractionRules'].replace('@xml/', '');
    const rules = await XML.readXMLAsync({
      path: path.join(PROJECT_ROOT, 'plugins', `${resourceName}.xml`),
    });

    const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    }));
    expect(rules['data-extraction-rules'][section]).toEqual([{ exclude }]);
  });

  test('requests only what the camera and the network need, libraries included', async () => {
    const permissions = [...manifest['uses-permission'], ...(await readLibraryPermissions())];
    const blockedNames = permissions
      .filter((element) => element.$['tools:node'] === 'remove')
      .map(getPermissionName);

    const requestedNames = permissions
      .map(getPermissionName)
      .filter((name) => !blockedNames.includes(name));

    expect(new Set(requestedNames)).toEqual(
      new Set([
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'CAMERA',
        'INTERNET',
        'WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  test('caps WRITE_EXTERNAL_STORAGE at Android 9', () => {
    const elements = manifest['uses-permission'].filter(
      (element) => getPermissionName(element) === 'WRITE_EXTERNAL_STORAGE',
    );

    expect(elements).toMatchObject([
      { $: { 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' } },
    ]);
  });

  test('does not require a camera', () => {
    expect(manifest['uses-feature']).toContainEqual({
      $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    });
  });

  test('can query the browser, the dialer and the messaging app', () => {
    const intents = manifest.queries.flatMap((queries) => queries.intent);

    expect(intents.map((intent) => intent.data[0].$['android:scheme'])).toEqual([
      'https',
      'tel',
      'sms',
    ]);
  });

  test.each([
    ['colors', PALETTES.light],
    ['colorsNight', PALETTES.dark],
  ])('takes %s from the palette', (resourceName, palette) => {
    const colors = android[resourceName].resources.color.map((color) => [color.$.name, color._]);

    expect(Object.fromEntries(colors)).toMatchObject({
      colorAccent: palette.primary,
      splashscreen_background: palette.background,
    });
  });
});

describe('iOS', () => {
  const { infoPlist } = ios;

  test('uses the scene life cycle, which the iOS 27 SDK requires', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  test("explains the camera and photo permissions in the app's words, and asks for no others", () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('Rosemary'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('Rosemary'),
      NSPhotoLibraryAddUsageDescription: expect.stringContaining('Rosemary'),
      // A build phase of expo-dev-client removes this key from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('can query the dialer and the messaging app', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['tel', 'sms']);
  });

  test('refuses plain HTTP outside the local network', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('hides the document directory from the Files app', () => {
    expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  });

  test('declares no tracking', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  test('declares shared files as data that is not linked to the user', () => {
    expect(config.ios.privacyManifests.NSPrivacyCollectedDataTypes).toMatchObject(
      ['PhotosorVideos', 'OtherUserContent'].map((name) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
        NSPrivacyCollectedDataTypeLinked: false,
      })),
    );
  });
});

test('every image that the configuration names exists', () => {
  const imagePaths = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g);

  expect(imagePaths.filter((imagePath) => !existsSync(path.join(PROJECT_ROOT, imagePath)))).toEqual(
    [],
  );
});
