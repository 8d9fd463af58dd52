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
];

function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test'],
    // Vitest runs these, since they need the server in the same process and no React Native.
    testPathIgnorePatterns: ['<rootDir>/test/outbox/'],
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
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/start-server.js',
  globalTeardown: '<rootDir>/test/support/stop-server.js',
  // More workers would each compile React Native for themselves on a cold cache.
  maxWorkers: 2,
  testTimeout: 240_000,
};
