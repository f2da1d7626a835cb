const { captureScreen, expect, openTab, signIn, test } = require('../support');
const { setMinAppVersion } = require('../support/realtime');

test('Update Countdown', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Chat');
  await setMinAppVersion('99.0.0');
  await expect(page.getByText(/^Updating in/)).toBeVisible();
  await captureScreen(page, 'update-countdown');

  await page.waitForEvent('load', { timeout: 70_000 });
  await expect(page.getByText('It is not available yet.')).toBeVisible();
  await captureScreen(page, 'update-unavailable');
});
