const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp: appConfig } = getConfig(path.dirname(require.resolve('../package.json')), { skipPlugins: true });

/** The native project is built from the repository root, so this root needs only what Metro serves. */
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  version: appConfig.version,
  extra: appConfig.extra,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/icon.png' },
};
