const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { serveDevConfiguration } = require('./servers/serveDevConfiguration');

const config = getDefaultConfig(path.dirname(require.resolve('./package.json')));

// These two settings are explained in ../metro.config.js.
config.resolver.assetExts.push('woff2');
config.cacheVersion = config.projectRoot;
config.watchFolders = [path.dirname(require.resolve('../package.json'))];
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  serveDevConfiguration(process.env.POSHDECK_DEV_CONFIGURATION, request, response) ||
  metroMiddleware(request, response, next);

module.exports = config;
