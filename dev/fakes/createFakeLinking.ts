import type { Linking } from '@/platform/system';

export type FakeLinking = Linking & {
  openedUrls: string[];
  /** Schemes that no app opens, such as `tel` on a tablet. */
  unsupportedSchemes: string[];
};

export function createFakeLinking(): FakeLinking {
  const linking: FakeLinking = {
    openedUrls: [],
    unsupportedSchemes: [],
    canOpenUrl: async (url) =>
      !linking.unsupportedSchemes.some((scheme) => url.startsWith(`${scheme}:`)),
    async openUrl(url) {
      if (linking.unsupportedSchemes.some((scheme) => url.startsWith(`${scheme}:`))) {
        throw new Error(`no app opens url ${url}`);
      }
      linking.openedUrls.push(url);
    },
    openAppSettings: () => linking.openUrl('app-settings:'),
  };
  return linking;
}
