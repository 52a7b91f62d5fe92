// The native halves of the Expo modules that jest-expo leaves out or cannot control.
// Import this file before the adapter under test, whose libraries read them as they load.

export const nativeImagePicker = {
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
};
export const nativeDocumentPicker = { getDocumentAsync: jest.fn() };
export const nativeImage = { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() };
export const nativeImageManipulator = { manipulate: jest.fn() };
export const nativePrint = { printToFileAsync: jest.fn() };
export const nativeSharing = { shareAsync: jest.fn() };
export const nativeSplashScreen = { preventAutoHideAsync: jest.fn(), hide: jest.fn() };

Object.assign(globalThis.expo.modules, {
  ExponentImagePicker: nativeImagePicker,
  ExpoDocumentPicker: nativeDocumentPicker,
  ExpoImage: nativeImage,
  ExpoImageManipulator: nativeImageManipulator,
  ExpoPrint: nativePrint,
  ExpoSharing: nativeSharing,
  ExpoSplashScreen: nativeSplashScreen,
});
