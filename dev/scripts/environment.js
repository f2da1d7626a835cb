const path = require('node:path');

const rootDirectory = path.resolve(__dirname, '../..');
const serverDirectory = path.join(rootDirectory, 'server');

const serverEnvironment = {
  DATABASE_URL: 'postgres:///garita',
  REDIS_URL: 'redis://127.0.0.1:6379/0',
  API_PORT: '8000',
  ...process.env,
  DJANGO_SETTINGS_MODULE: 'garita_dev.settings',
  PYTHONPATH: path.join(rootDirectory, 'dev/server'),
  PYTHONUNBUFFERED: '1',
};

// Garita uses no Expo account or service, so the Expo CLI never needs the internet.
const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

module.exports = { expoEnvironment, rootDirectory, serverDirectory, serverEnvironment };
