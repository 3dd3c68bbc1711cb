const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(path.dirname(require.resolve('./package.json')));

// The fonts of the reference pages.
config.resolver.assetExts.push('woff2');

module.exports = config;
