const { expect } = require('@playwright/test');

const { API_URL } = require('./environment');
const { disconnectApi } = require('./offline');
const { captureScreen } = require('./screenshots');

/** Captures the screen as `name` once it shows `text`. */
async function captureWithText(page, name, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, name);
}

/** Captures the tab `name` while `apiPath` is loading, failing, unreachable and empty, then with no search match. */
async function captureListStates(page, { name, apiPath, emptyTitle }) {
  const states = {
    loading: [() => {}, page.getByLabel('Loading')],
    error: [(route) => route.fulfill({ status: 500, json: {} }), page.getByText('Could not load this')],
    empty: [(route) => route.fulfill({ json: { results: [], next: null } }), page.getByText(emptyTitle)],
  };
  for (const [stateName, [handleRoute, marker]] of Object.entries(states)) {
    await page.route(`${API_URL}${apiPath}*`, handleRoute);
    await page.goto(`/${name}`);
    await expect(marker).toBeVisible();
    await captureScreen(page, `${name}-${stateName}`);
  }

  await page.locator('input').fill('zzz');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, `${name}-no-match`);

  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText('Connection needed')).toBeVisible();
  await captureScreen(page, `${name}-offline`);
}

module.exports = { captureListStates, captureWithText };
