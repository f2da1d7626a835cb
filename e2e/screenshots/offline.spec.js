const { API_URL, captureScreen, demo, expect, openTab, signIn, test } = require('../support');
const { fillVisitor } = require('../support/access');
const { disconnectApi, reconnectApi, signInAndFillCaches } = require('../support/offline');
const { takePhoto } = require('../support/photos');

const LONG_NAME = 'María de los Ángeles Guadalupe Fernández de la Concepción y Villaseñor';
const REFUSAL = { code: 'validation_error', message: 'That unit no longer exists.' };

test('queue', async ({ page }) => {
  await signInAndFillCaches(page, demo.emails.admin);
  await disconnectApi(page);
  for (const name of [LONG_NAME, 'Camila Torres']) {
    await fillVisitor(page, { name });
    await page.getByRole('button', { name: 'Save entry' }).click();
  }
  await openTab(page, 'Access');
  await page.getByRole('button', { name: 'Exit: Raúl Méndez' }).click();
  await expect(page.getByText(/^Exit saved/)).toBeVisible();
  await page.reload();
  await expect(page.getByText('Offline · 3 waiting to sync')).toBeVisible();
  await captureScreen(page, 'queue-banner');

  await page.getByRole('button', { name: /waiting to sync/ }).click();
  await expect(page.getByRole('button', { name: 'Sync now' })).toBeVisible();
  await captureScreen(page, 'queue-waiting');

  await page.route(`${API_URL}/visits`, (route) => route.fulfill({ status: 400, json: REFUSAL }), { times: 1 });
  await reconnectApi(page);
  await expect(page.getByText('Waiting', { exact: true })).toHaveCount(0);
  await captureScreen(page, 'queue-rejected');

  await page.getByRole('button', { name: 'Discard' }).click();
  await captureScreen(page, 'queue-discard');

  await page.getByRole('button', { name: 'Discard for good' }).click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureScreen(page, 'queue-empty');
});

test('photos', async ({ page }) => {
  await signIn(page);
  await fillVisitor(page, { name: 'Camila Torres', plate: 'JKL4821' });
  await takePhoto(page, 'ID');
  await page.getByRole('button', { name: 'Save entry' }).click();
  await expect(page.getByText('Plate photo required')).toBeVisible();
  await captureScreen(page, 'photo-slots');

  await page.getByRole('button', { name: 'ID: photo taken' }).click();
  await captureScreen(page, 'photo-review');

  await page.getByRole('button', { name: 'Retake' }).click();
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await captureScreen(page, 'photo-camera');
});

test('photos without the camera permission', async ({ page, context }) => {
  await context.clearPermissions();
  await signIn(page);
  await page.getByRole('button', { name: 'New Access' }).click();
  await page.getByRole('button', { name: 'ID: add photo' }).click();
  await expect(page.getByText('Allow the camera in Settings to take photos.')).toBeVisible();
  await captureScreen(page, 'photo-camera-denied');
});
