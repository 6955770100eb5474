const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'd3-',
  'internmap',
];

const sharedOptions = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};

/** Screens and adapters run on the phone's component tree, once per platform preset. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.wav$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      // The action sheet calls SharedValue.removeListener, which Reanimated's mock lacks.
      '^react-native-reanimated/mock$': '<rootDir>/test/actualReanimated.js',
    },
    sandboxInjectedGlobals: ['Array', 'Math', 'Object', 'Symbol'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      // The simulations run millions of steps. Babel's React Native output and global lookups
      // through Jest's sandbox would each make them several times slower.
      transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      sandboxInjectedGlobals: ['Array', 'Date', 'Infinity', 'Math', 'Number', 'Object'],
      testMatch: ['<rootDir>/{src,test,scripts,dev}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
