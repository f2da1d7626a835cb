const { captureScreen, demo, expect, openTab, scanWithReader, signIn, test } = require('../support');
const { fillVisitor } = require('../support/access');
const { takePhoto } = require('../support/photos');
const { captureListStates } = require('../support/screenStates');

const LONG_NAME = 'María Guadalupe de los Ángeles Fernández de Córdoba y Villaseñor Etxeberria-Goikoetxea';

test('Access Form', async ({ page }) => {
  await signIn(page);
  await scanWithReader(page, demo.tokens.singleUse);
  await page.getByRole('button', { name: 'Register entry' }).click();
  await page.getByLabel('Plate', { exact: true }).fill('JKL4821');
  await takePhoto(page, 'ID');
  await page.getByRole('button', { name: 'Save entry' }).click();
  await expect(page.getByText('Plate photo required')).toBeVisible();
  await captureScreen(page, 'access-form-photo-required');

  await page.route('**/visits', (route) =>
    route.fulfill({ status: 409, json: { code: 'pass_used', message: 'This pass was already used.' } }),
  );
  await page.reload();
  await page.getByRole('radio', { name: 'Supplier' }).click();
  await page.getByLabel('Plate', { exact: true }).clear();
  await page.getByRole('button', { name: 'Save entry' }).click();
  await expect(page.getByText('Not saved')).toBeVisible();
  await captureScreen(page, 'access-form-restored-refused');

  await page.goto('/access-form');
  await page.getByRole('radio', { name: 'Resident' }).click();
  await page.getByRole('button', { name: 'Save entry' }).click();
  await captureScreen(page, 'access-form-resident-errors');
});

test('Access', async ({ context, page }) => {
  await signIn(page);
  await openTab(page, 'Access');
  await expect(page.getByText('Hannah Lee')).toBeVisible();
  await captureScreen(page, 'access');

  await context.setOffline(true);
  await fillVisitor(page, { name: LONG_NAME });
  await page.getByRole('button', { name: 'Save entry' }).click();
  await expect(page.getByText('Not synced')).toBeVisible();
  await captureScreen(page, 'access-offline-long-name');
});

test('Access without rows', async ({ page }) => {
  await signIn(page);
  await captureListStates(page, { name: 'access', apiPath: '/visits', emptyTitle: 'Nobody is inside' });
});
