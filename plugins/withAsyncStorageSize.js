const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Equals MAX_STORAGE_BYTES in src/constants/limits.ts. The default of 6 MB cannot hold the reference. */
const DATABASE_SIZE_MEGABYTES = '256';

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MEGABYTES,
    );
    return gradleConfig;
  });
};
