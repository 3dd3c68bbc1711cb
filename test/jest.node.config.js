const baseConfig = require('./jest.base.config');

process.env.POWERSHELL_TELEMETRY_OPTOUT = '1';
process.env.POWERSHELL_UPDATECHECK = 'Off';

/** Suites that run in plain Node: integration, corpus and fuzz. */
module.exports = {
  ...baseConfig,
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{integration,corpus,fuzz}/**/*.test.ts'],
  // Much of an integration test is spent waiting for sshd and PowerShell. Jest's default is one worker on two cores.
  maxWorkers: '100%',
  testTimeout: 60_000,
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }] },
};
