// Tests run on both sides of UTC, where a calendar date mistaken for an instant shifts by a day.
const WEST_OF_UTC = 'America/Los_Angeles';
const EAST_OF_UTC = 'Pacific/Auckland';

const NATIVE_ADAPTER_TESTS = '<rootDir>/src/platform/native/';
/** These are slow and do not depend on the time zone, so one project runs them. */
const FAULT_TESTS = '<rootDir>/tests/faults/';

/** Name prefixes of the packages that publish JSX, Flow or ES modules. */
const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'nativewind',
  'standard-navigation',
  '@zip.js',
];

const baseProject = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@tests/(.*)$': '<rootDir>/tests/$1',
    // The package exports this entry point for `import` only, and Jest resolves with `require`.
    '^@zip.js/zip.js/(lib/.*)$': '<rootDir>/node_modules/@zip.js/zip.js/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  testEnvironment: '<rootDir>/tests/support/TimeZoneEnvironment.js',
};

/** Runs the rendered app (`*.test.tsx`) and the native adapters under a phone's preset. */
function createPhoneProject(platform, timeZone) {
  return {
    ...baseProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/**/*.test.tsx', `${NATIVE_ADAPTER_TESTS}**/*.test.ts`],
    testEnvironmentOptions: { timeZone, customExportConditions: ['require', 'react-native'] },
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/restrictIntlToHermes.ts',
      '<rootDir>/tests/support/mockNativeLibraries.ts',
    ],
  };
}

/** Runs rules, storage and services (`*.test.ts`), which need no renderer. */
function createLogicProject(displayName, timeZone, ignoredPaths = []) {
  return {
    ...baseProject,
    displayName,
    testMatch: ['<rootDir>/{src,dev,tests}/**/*.test.ts'],
    testPathIgnorePatterns: [NATIVE_ADAPTER_TESTS, ...ignoredPaths],
    testEnvironmentOptions: { timeZone },
    setupFilesAfterEnv: ['<rootDir>/tests/support/restrictIntlToHermes.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  globalSetup: '<rootDir>/tests/support/compileStyles.js',
  projects: [
    createPhoneProject('ios', WEST_OF_UTC),
    createPhoneProject('android', EAST_OF_UTC),
    createLogicProject('logic-west', WEST_OF_UTC),
    createLogicProject('logic-east', EAST_OF_UTC, [FAULT_TESTS]),
    { ...baseProject, displayName: 'server', testMatch: ['<rootDir>/server/**/*.test.ts'] },
  ],
};
