const {
  API_URL,
  captureScreen,
  demo,
  expect,
  runServerCode,
  scanWithReader,
  signIn,
  submitCredentials,
  test,
} = require('../support');
const { createDarkCamera } = require('../support/cameraVideo');
const { disconnectApi } = require('../support/offline');

const LONG_NAME = 'María de los Ángeles Fernández de Córdoba y Villaseñor Montenegro';

test.use({ launchOptions: createDarkCamera() });

async function captureScan(page, token, name) {
  await scanWithReader(page, token);
  await expect(page).toHaveURL(/scan-result/);
  await captureScreen(page, `scan-${name}`);
  await page.getByRole('button', { name: /^(Back|Atrás)$/ }).click();
  await expect(page.getByRole('tablist')).toBeVisible();
}

test('Sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Garita' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await submitCredentials(page, demo.emails.guard, 'wrong password');
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await captureScreen(page, 'sign-in-error');

  await page.route(`${API_URL}/auth/login`, () => {});
  await submitCredentials(page);
  await captureScreen(page, 'sign-in-loading');
});

test('Home and Profile', async ({ page }) => {
  await signIn(page);
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 640);
  await captureScreen(page, 'home');

  await page.getByRole('button', { name: 'Type code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill('4821 0937');
  await page.getByRole('button', { name: 'Use code' }).click();
  await captureScreen(page, 'home-manual-entry');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Profile' }).click();
  await captureScreen(page, 'profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'profile-sign-out');
});

test('Scan Result', async ({ page }) => {
  await signIn(page);
  await captureScan(page, demo.tokens.singleUse, 'valid');
  await captureScan(page, demo.tokens.revoked, 'revoked');
  await captureScan(page, demo.tokens.notYetValid, 'not-yet-valid');
  await captureScan(page, demo.tokens.otherComplex, 'wrong-complex');
  await captureScan(page, 'HELLO', 'unknown');
  await captureScan(page, demo.tokens.residentA101, 'resident');

  await scanWithReader(page, demo.tokens.singleUse);
  await page.getByRole('button', { name: 'Register entry' }).click();
  await page.getByRole('button', { name: 'Save entry' }).click();
  await expect(page.getByRole('tablist')).toBeVisible();
  await captureScan(page, demo.tokens.singleUse, 'used-inside');

  await disconnectApi(page);
  await captureScan(page, demo.tokens.expired, 'expired-offline');
  await captureScan(page, demo.tokens.otherComplex, 'not-in-saved-list');
  await captureScreen(page, 'home-offline');
});

test('long names in Spanish', async ({ page }) => {
  await runServerCode(
    `Pass.objects.update(guest_name="${LONG_NAME}"); Resident.objects.update(name="${LONG_NAME}"); Staff.objects.update(name="${LONG_NAME}")`,
  );
  await signIn(page);
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await captureScreen(page, 'profile-spanish');
  await page.getByRole('button', { name: 'Atrás' }).click();
  await captureScreen(page, 'home-spanish');
  await captureScan(page, demo.tokens.singleUse, 'valid-spanish');
  await captureScan(page, demo.tokens.residentA101, 'resident-spanish');
});

test('crash recovery', async ({ page }) => {
  await signIn(page);
  await page.route(`${API_URL}/scans`, (route) =>
    route.fulfill({ json: { state: 'valid', pass: { validFrom: 'not a date' } } }),
  );
  // React logs the error that this test causes.
  await page.evaluate(() => (console.error = () => {}));

  await scanWithReader(page, demo.tokens.singleUse);

  await expect(page.getByRole('button', { name: 'Restart Garita' })).toBeVisible();
  await captureScreen(page, 'crash');
});

test.describe('without the camera permission', () => {
  test.use({ permissions: [] });

  test('Home', async ({ page }) => {
    await signIn(page);
    await expect(page.getByText('Camera is off')).toBeVisible();
    await captureScreen(page, 'home-camera-denied');
  });
});
