const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Without `navigation` in `configChanges`, Android recreates the activity when a Bluetooth reader connects. */
module.exports = function withReaderConfigChanges(expoConfig) {
  return withAndroidManifest(expoConfig, (config) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults).$;
    const configChanges = new Set(attributes['android:configChanges'].split('|')).add('navigation');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return config;
  });
};
