const { availableParallelism } = require('node:os');

// Packages that ship only ES modules or uncompiled source.
const COMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  'standard-navigation',
  '@noble',
  'uuid',
  'temporal-',
];

// Every test runs as iOS. These run again as Android, since they reach code that differs by platform.
const ALSO_ON_ANDROID = ['native/*', 'common/fields', 'report/report', 'session/sign-in'];

function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test'],
    // Vitest runs these, since they need the server in the same process and no React Native.
    testPathIgnorePatterns: ['<rootDir>/test/(outbox|notices)/'],
    testEnvironment: '<rootDir>/test/support/environment.js',
    resolver: '<rootDir>/test/support/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/set-up.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${COMPILED.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [
    project('ios'),
    { ...project('android'), testMatch: ALSO_ON_ANDROID.map((name) => `<rootDir>/test/${name}.test.ts?(x)`) },
  ],
  globalSetup: '<rootDir>/test/support/start-server.js',
  globalTeardown: '<rootDir>/test/support/stop-server.js',
  // On a cold cache each worker compiles React Native for itself, hence the limit.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 240_000,
};
