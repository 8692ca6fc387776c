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

const shared = {
  moduleNameMapper: {'^@/(.*)$': '<rootDir>/$1'},
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  projects: [
    {
      ...shared,
      displayName: 'rules',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/__tests__/{utils,constants,types}/**/*.test.ts'],
    },
  ],
};
