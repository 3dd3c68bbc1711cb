module.exports = {
  ...require('./jest.node.config'),
  testMatch: ['<rootDir>/test/release/*.test.ts'],
  globalSetup: '<rootDir>/test/release/globalSetup.ts',
};
