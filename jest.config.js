const { availableParallelism } = require('node:os');

const SETUP_DIRECTORY = '<rootDir>/__tests__/support/setup';

/** Name prefixes of the packages that ship only ES modules, JSX or TypeScript. */
const UNCOMPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@gorhom',
  '@react-navigation',
  '@rnmapbox',
  'standard-navigation',
];

function createProject(displayName, platform, directoryPattern) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/__tests__', '<rootDir>/src'],
    testMatch: [`<rootDir>/__tests__/${directoryPattern}/**/*.test.{ts,tsx}`],
    resolver: `${SETUP_DIRECTORY}/resolver.js`,
    setupFiles: [`${SETUP_DIRECTORY}/nativeFetch.js`, `${SETUP_DIRECTORY}/renderOverhead.js`],
    setupFilesAfterEnv: [`${SETUP_DIRECTORY}/nativeModules.js`],
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    clearMocks: true,
  };
}

module.exports = {
  projects: [
    createProject('unit', 'ios', 'unit'),
    createProject('ios', 'ios', '!(unit|browser)'),
    createProject('android', 'android', '!(unit|browser)'),
  ],
  globalSetup: `${SETUP_DIRECTORY}/globalSetup.js`,
  globalTeardown: `${SETUP_DIRECTORY}/globalTeardown.js`,
  // Each worker has a server with its own pools, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(availableParallelism(), 6),
  // A worker's heap grows with each file, and a large one outlasts Jest's 500 ms exit timeout.
  workerIdleMemoryLimit: '600MB',
  // With an empty cache, a file's first test also pays for compiling what it renders.
  testTimeout: 90_000,
};
