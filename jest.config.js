const { node, phone } = require('./test/support/presets');

const withFirestore = ['<rootDir>/test/support/timers.ts'];
const withEmulators = [...withFirestore, '<rootDir>/test/support/each-file.ts'];

module.exports = {
  // One file at a time, because each ends by emptying the emulators.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1GB',
  testTimeout: 120_000,
  projects: [
    { ...node, displayName: 'unit', testMatch: ['<rootDir>/{apps,packages,dev}/**/*.test.ts'] },
    {
      ...node,
      displayName: 'rules',
      testMatch: ['<rootDir>/test/rules/*.test.ts'],
      setupFilesAfterEnv: withFirestore,
    },
    {
      ...node,
      displayName: 'backend',
      testMatch: ['<rootDir>/test/!(rules)/*.test.ts'],
      setupFilesAfterEnv: withEmulators,
    },
    {
      ...phone,
      displayName: 'screens',
      testMatch: ['<rootDir>/{apps,test}/**/*.test.tsx'],
      setupFilesAfterEnv: [...withEmulators, ...phone.setupFilesAfterEnv],
    },
  ],
};
