const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/scripts'],
  testMatch: ['**/*.test.ts?(x)'],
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

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
  })),
};
