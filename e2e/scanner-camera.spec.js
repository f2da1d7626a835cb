const { demo, expect, submitCredentials, test } = require('./support');
const { createQrCamera } = require('./support/cameraVideo');

test.use({ launchOptions: createQrCamera(demo.tokens.singleUse) });

test('a pass is decoded from the camera video', async ({ page }) => {
  await page.goto('/');

  await submitCredentials(page);

  await expect(page.getByRole('heading', { name: 'Valid pass' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Register entry' })).toBeVisible();
});
