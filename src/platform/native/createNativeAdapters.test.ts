import '@tests/support/nativeModules/reactNativeModules';

import { nativeSplashScreen } from '@tests/support/nativeModules/expoModules';
import { openNativeDatabase } from '@tests/support/nativeModules/sqliteModule';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { createNativeAdapters } from './createNativeAdapters';
import { IosDatePicker } from './IosDatePicker';

beforeEach(() => jest.clearAllMocks());

test('touches neither the disk nor the database', () => {
  createNativeAdapters();

  expect([...Paths.document.list(), ...Paths.cache.list()]).toEqual([]);
  expect(openNativeDatabase).not.toHaveBeenCalled();
});

test('holds the splash screen', () => {
  createNativeAdapters();

  expect(nativeSplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(nativeSplashScreen.hide).not.toHaveBeenCalled();
});

test('hideSplashScreen hides the splash screen', () => {
  createNativeAdapters().hideSplashScreen();

  expect(nativeSplashScreen.hide).toHaveBeenCalled();
});

test("uses the platform's date picker", () => {
  expect(createNativeAdapters().DatePicker).toBe(
    Platform.select({ ios: IosDatePicker, android: AndroidDatePicker }),
  );
});
