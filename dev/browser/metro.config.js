const config = require('../createMetroConfig')(__dirname);

config.resolver.assetExts.push('wasm');

module.exports = config;
