const { withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's Android limit of 6 MB, which 700 protocols exceed. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
    return gradleConfig;
  });
};
