export default {
  roots: ['<rootDir>/tests'],
  restoreMocks: true,
  // Some tests start a process, which is slow on a busy machine.
  testTimeout: 30_000,
};
