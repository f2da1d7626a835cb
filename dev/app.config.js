const { name, slug, version, scheme, userInterfaceStyle, experiments } = require('../app.json').expo;

// Icons and config plugins belong to the native build, which uses the root configuration.
module.exports = { name, slug, version, scheme, userInterfaceStyle, experiments, platforms: ['android', 'ios'] };
