// Packages that publish untranspiled source or ES modules only.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@gorhom',
  '@shopify/flash-list',
  'fast-check',
  'pure-rand',
  'pitchy',
];

const SHARED_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
};

function createPlatformProject(platform) {
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeModules.js'],
    testMatch: ['<rootDir>/test/{acceptance,screens,services}/**/*.test.js'],
  };
}

module.exports = {
  // The first test of a file transforms the whole app when the Babel cache is empty.
  testTimeout: 180_000,
  // Each screen suite loads the whole app, and a worker with a large heap is slow to exit.
  workerIdleMemoryLimit: '700MB',
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'lib',
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpPropertyTests.js'],
      testMatch: ['<rootDir>/test/lib/**/*.test.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
