const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@noble',
  '@scure',
  'lucide-react-native',
  'uqr',
];

const commonOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  modulePathIgnorePatterns: ['<rootDir>/test/interop/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Rendered tests (*.test.tsx) and adapter tests run once for each platform. */
function createPlatformProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/services/native/**/*.test.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/test/utils/setUpNativeMocks.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker's heap grows with each rendered test file, which slows its tests and its exit.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/services/native/'],
      transform: { '\\.(tsx?|m?js)$': 'babel-jest' },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
