const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(path.dirname(require.resolve('./package.json')));

// The fonts of the reference pages.
config.resolver.assetExts.push('woff2');
// Metro's cache is shared by all checkouts, and a DOM component's entry is cached with its absolute path.
config.cacheVersion = config.projectRoot;

module.exports = config;
