const presets = [
  ['@babel/preset-env', {targets: {node: 'current'}}],
  '@babel/preset-typescript',
];

export default {
  roots: ['<rootDir>/tests'],
  transform: {'\\.ts$': ['babel-jest', {presets}]},
  restoreMocks: true,
  // Some tests start a process, which is slow on a busy machine.
  testTimeout: 30_000,
};
