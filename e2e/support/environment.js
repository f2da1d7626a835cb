const path = require('node:path');

const { PREVIEW_PORT_OFFSET } = require('../../dev/ports');
const { rootDirectory, serverEnvironment } = require('../../dev/scripts/environment');

// Separate ports and a separate database let the tests run beside `npm run dev`.
const API_PORT = Number(serverEnvironment.API_PORT) + 10;
const APP_PORT = API_PORT + PREVIEW_PORT_OFFSET;
const MAIL_DIRECTORY = path.join(rootDirectory, 'output/e2e/mail');

const databaseUrl = new URL(serverEnvironment.DATABASE_URL);
databaseUrl.pathname += '_e2e';

const testEnvironment = {
  ...serverEnvironment,
  API_PORT: String(API_PORT),
  DATABASE_URL: databaseUrl.href,
  EMAIL_URL: `filemail:///${MAIL_DIRECTORY}`,
  MEDIA_ROOT: path.join(rootDirectory, 'output/e2e/media'),
};

module.exports = {
  API_URL: `http://localhost:${API_PORT}`,
  APP_PORT,
  APP_URL: `http://localhost:${APP_PORT}`,
  MAIL_DIRECTORY,
  testEnvironment,
};
