const { expect, signIn, test } = require('./support');
const { fillVisitor } = require('./support/access');
const { setMinAppVersion } = require('./support/realtime');

test('acceptance check 12: a raised minAppVersion reloads the app at zero, into the same form', async ({ page }) => {
  await signIn(page);
  await fillVisitor(page, { name: 'Nora Castillo', plate: 'JKL4821' });

  await setMinAppVersion('99.0.0');
  await expect(page.getByText(/^Updating in (60|5\d) s$/)).toBeVisible();
  await page.waitForEvent('load', { timeout: 70_000 });

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Nora Castillo');
  await expect(page.getByLabel('Plate', { exact: true })).toHaveValue('JKL4821');
  await expect(page.getByText('Version 99.0.0 is required')).toBeVisible();
});
