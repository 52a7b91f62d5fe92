import { isDeepStrictEqual } from 'node:util';

import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

const PHONE_QUERIES = {
  intent: ['tel', 'sms'].map((scheme) => ({
    action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
    data: [{ $: { 'android:scheme': scheme } }],
  })),
};

/** Lets `canOpenURL` see the dialer and the messaging app, which Android 11 and later hide. */
export default function withPhoneQueries(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const otherQueries = manifest.queries.filter(
      (queries) => !isDeepStrictEqual(queries, PHONE_QUERIES),
    );
    manifest.queries = [...otherQueries, PHONE_QUERIES];
    return mod;
  });
}
