const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/scripts'],
  testEnvironment: '<rootDir>/test/environment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '\\.svg$': '<rootDir>/test/svg-stub.tsx',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
};

/** Only screens and adapters differ between the platforms, so the other tests run once. */
const TEST_PATTERNS_BY_PLATFORM = {
  ios: ['**/*.test.tsx', '**/src/platform/**/*.test.ts'],
  android: ['**/*.test.ts?(x)'],
};

module.exports = {
  // Jest's default leaves one core unused, which is half of a two-core machine.
  maxWorkers: '100%',
  // With a cold cache, the first test that renders also compiles every route.
  testTimeout: 180_000,
  projects: Object.entries(TEST_PATTERNS_BY_PLATFORM).map(([platform, testMatch]) => ({
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
  })),
};
