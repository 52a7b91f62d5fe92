import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

/** expo-image-picker's camera needs this permission on Android 9 (API 28) and earlier only. */
const STORAGE_PERMISSION = {
  'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
  'android:maxSdkVersion': '28',
  'tools:replace': 'android:maxSdkVersion',
};

/** The camera permission implies these, and Google Play hides the app from a device without them. */
const OPTIONAL_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/** Limits what the camera demands of an Android device. */
export default function withCameraRequirements(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== STORAGE_PERMISSION['android:name'],
    );
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      (feature) => !OPTIONAL_FEATURES.includes(feature.$['android:name']),
    );
    manifest['uses-permission'] = [...otherPermissions, { $: STORAGE_PERMISSION }];
    manifest['uses-feature'] = otherFeatures.concat(
      OPTIONAL_FEATURES.map((name) => ({
        $: { 'android:name': name, 'android:required': 'false' },
      })),
    );
    return mod;
  });
}
