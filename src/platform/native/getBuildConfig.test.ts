import Constants from 'expo-constants';

import { getBuildConfig } from './getBuildConfig';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

afterEach(() => jest.restoreAllMocks());

test('returns the version of the app', () => {
  expect(getBuildConfig().appVersion).toBe('1.2.3');
});

test.each([
  ['release', 'https://share.example.org/', 'https://share.example.org'],
  ['release', 'http://192.168.1.20:4000', null],
  ['release', undefined, null],
  ['development', 'http://192.168.1.20:4000', 'http://192.168.1.20:4000'],
])('in a %s build shareApiUrl %j becomes %j', (buildType, shareApiUrl, expectedUrl) => {
  jest.replaceProperty(globalThis, '__DEV__', buildType === 'development');
  Constants.expoConfig.extra = { shareApiUrl };

  expect(getBuildConfig().shareApiUrl).toBe(expectedUrl);
});
