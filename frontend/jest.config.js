const {availableParallelism} = require('node:os');

// A zone with clock changes, west of UTC, so that date mistakes show.
process.env.TZ = 'America/New_York';

const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@gorhom',
  'nativewind',
  'standard-navigation',
];

const RULE_TESTS = '<rootDir>/__tests__/(utils|constants|plugins)/';

const common = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/fakes/stylesheet.ts',
    '^@/(.*)$': '<rootDir>/$1',
    // Its worklets need Babel, as they get in Metro.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

function phoneProject(platform) {
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
    testPathIgnorePatterns: [RULE_TESTS],
  };
}

module.exports = {
  // With a cold cache, the first test also compiles React Native.
  testTimeout: 240_000,
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      ...common,
      displayName: 'rules',
      preset: 'jest-expo/ios',
      testMatch: [`${RULE_TESTS}**/*.test.ts`],
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
