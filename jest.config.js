const baseConfig = require('./test/jest.base.config');

module.exports = {
  // The first test of a file also pays for transforming the modules that it loads lazily.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: ['ios', 'android'].map((platform) => ({
    ...baseConfig,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,dev,scripts,plugins}/**/*.test.{ts,tsx}'],
    moduleNameMapper: {
      ...baseConfig.moduleNameMapper,
      // Metro resolves to this source. In the CommonJS build that Jest would choose, some callbacks are not worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    // `afterEach` hooks run in the order of these files.
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpRendering.ts', '<rootDir>/test/support/setUpNativeMocks.ts'],
  })),
};
