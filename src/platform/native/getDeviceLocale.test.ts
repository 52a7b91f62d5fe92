import nativeLocalization from 'expo-localization/build/ExpoLocalization';

import { getDeviceLocale } from './getDeviceLocale';

test('returns the first preferred locale', () => {
  const locale = { languageTag: 'fr-CA', currencyCode: 'CAD', decimalSeparator: ',' };
  nativeLocalization.getLocales.mockReturnValue([locale, { languageTag: 'en-US' }]);

  expect(getDeviceLocale()).toEqual(locale);
});

test('uses a point when decimalSeparator is null', () => {
  const locale = { languageTag: 'eo', currencyCode: null, decimalSeparator: null };
  nativeLocalization.getLocales.mockReturnValue([locale]);

  expect(getDeviceLocale()).toEqual({ ...locale, decimalSeparator: '.' });
});

test('uses en-US when the device reports no locale', () => {
  nativeLocalization.getLocales.mockReturnValue([]);

  expect(getDeviceLocale()).toEqual({
    languageTag: 'en-US',
    currencyCode: null,
    decimalSeparator: '.',
  });
});
