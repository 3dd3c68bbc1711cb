const baseConfig = require('./test/jest.base.config');

module.exports = {
  testTimeout: 30_000,
  workerIdleMemoryLimit: '1GB',
  projects: ['ios', 'android'].map((platform) => ({
    ...baseConfig,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,dev,scripts,plugins}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.ts'],
  })),
};
