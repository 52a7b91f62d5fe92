import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '../system';

export function getDeviceLocale(): DeviceLocale {
  // Android omits a locale whose details it cannot read, so the list can be empty.
  const locale = getLocales().at(0);
  return {
    languageTag: locale?.languageTag ?? 'en-US',
    currencyCode: locale?.currencyCode ?? null,
    decimalSeparator: locale?.decimalSeparator ?? '.',
  };
}
