/** Packages that publish untranspiled or ECMAScript-module code. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@noble',
  '@reduxjs',
  '@shopify',
  'escape-string-regexp',
  'immer',
  'pretty-bytes',
  'react-error-boundary',
  'react-redux',
];

const commonConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
};

function createPlatformProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,test}/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeModules.ts'],
  };
}

/**
 * `*.test.ts` runs once, on Node. `*.test.tsx` runs under the iOS and Android presets, and
 * `*.android.test.tsx` under the Android preset only.
 */
module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...commonConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,test}/**/*.test.ts'],
    },
    {
      ...createPlatformProject('ios'),
      testPathIgnorePatterns: ['/node_modules/', '.android.test.tsx$'],
    },
    createPlatformProject('android'),
  ],
};
