const path = require('node:path');

/** Packages that publish only ES modules or untranspiled source. A name also matches as a prefix. */
const TRANSFORMED_PACKAGES = [
  '@exodus',
  '@expo',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'entities',
  'expo',
  'jest-expo',
  'markdown-it',
  'micro-',
  'p-limit',
  'pako',
  'react-native',
  'standard-navigation',
  'uuid',
  'yaml',
  'yocto-queue',
];

module.exports = {
  rootDir: path.dirname(require.resolve('../package.json')),
  moduleNameMapper: {
    '\\.woff2$': '<rootDir>/test/support/assetStub.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};
