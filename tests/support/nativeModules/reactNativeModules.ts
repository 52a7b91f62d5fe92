// The native halves of the React Native community libraries.
// Import this file before the adapter under test, whose libraries read them as they load.
import { NativeModules } from 'react-native';

const eventMethods = { addListener: jest.fn(), removeListeners: jest.fn() };

export const nativeBlobUtil = {
  ...eventMethods,
  getConstants: () => ({ CacheDir: '/mock/cache' }),
  fetchBlob: jest.fn(),
  fetchBlobForm: jest.fn(),
  unlink: jest.fn(),
  excludeFromBackupKey: jest.fn(),
  presentPreview: jest.fn(),
  actionViewIntent: jest.fn(),
};
export const nativeNetInfo = { ...eventMethods, configure: jest.fn(), getCurrentState: jest.fn() };
export const nativeDateDialog = { open: jest.fn(), dismiss: jest.fn() };
export const nativeTimeDialog = { open: jest.fn(), dismiss: jest.fn() };

const modulesByName = {
  ReactNativeBlobUtil: nativeBlobUtil,
  RNCNetInfo: nativeNetInfo,
  RNCDatePicker: nativeDateDialog,
  RNCTimePicker: nativeTimeDialog,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};

for (const [name, value] of Object.entries(modulesByName)) {
  Object.defineProperty(NativeModules, name, { value });
}
