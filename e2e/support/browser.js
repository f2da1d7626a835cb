const which = require('which');

const VIEWPORTS = {
  smallPhone: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tabletPortrait: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
};

const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--use-fake-device-for-media-stream', '--disable-quic', '--disable-gpu'],
};

module.exports = { launchOptions, VIEWPORTS };
