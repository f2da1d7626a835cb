const { withGradleProperties } = require('expo/config-plugins');

const STORAGE_LIMIT = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' };

/** Android limits AsyncStorage to 6 MB by default, which a large complex's caches and queue can exceed. */
module.exports = function withStorageLimit(expoConfig) {
  return withGradleProperties(expoConfig, (config) => {
    config.modResults = [...config.modResults.filter(({ key }) => key !== STORAGE_LIMIT.key), STORAGE_LIMIT];
    return config;
  });
};
