const { expect } = require('@playwright/test');

const { signIn } = require('./app');
const { API_URL } = require('./environment');

const API_PATTERN = `${API_URL}/**`;
const CACHE_KEY_SUFFIXES = [':passSync', ':units:000', ':visits:000', ':parcels:000'];

/** Signs in and waits until the device holds everything that offline work needs. */
async function signInAndFillCaches(page, email) {
  await signIn(page, email);
  await page.waitForFunction(
    (suffixes) => suffixes.every((suffix) => Object.keys(localStorage).some((key) => key.endsWith(suffix))),
    CACHE_KEY_SUFFIXES,
  );
}

/** Unlike `context.setOffline`, this lets the page reload, as a phone starts the app without a network. */
function disconnectApi(page) {
  return page.route(API_PATTERN, (route) => route.abort('internetdisconnected'));
}

/** Resolves once the app has noticed the connection and sent its records. */
async function reconnectApi(page) {
  await expect(page.getByText(/^Offline( · \d+ waiting to sync)?$/).first()).toBeVisible();
  await page.unroute(API_PATTERN);
  await expect(page.getByText(/waiting to sync/)).toBeHidden();
}

module.exports = { disconnectApi, reconnectApi, signInAndFillCaches };
