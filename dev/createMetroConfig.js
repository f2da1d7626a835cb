const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Returns Expo's default configuration for `projectRoot`, extended to read the whole repository. */
module.exports = function createMetroConfig(projectRoot) {
  return { ...getDefaultConfig(projectRoot), watchFolders: [path.resolve(__dirname, '..')] };
};
