const { captureScreen, demo, expect, runServerCode, test } = require('../support');
const { createPortalPass, openPortal, openPortalPage, PORTAL_URL, registerEntry } = require('../support/portal');

async function openGuestPage(page, token) {
  const shareId = await runServerCode(`print(Pass.objects.get(token="${token}").share_id)`);
  await page.goto(`${PORTAL_URL}guest/${shareId}/`);
}

test('passes of a host', async ({ context }) => {
  await registerEntry(demo.tokens.singleUse);
  const page = await openPortal(context);
  await captureScreen(page, 'portal-home-arrival');

  await page.getByRole('link', { name: 'Invite a guest' }).click();
  await page.getByLabel('Choose dates').check();
  await page.getByLabel('Valid until').fill('2020-01-01T10:00');
  await page.getByRole('button', { name: 'One more' }).click();
  await page.getByRole('button', { name: 'Create pass' }).click();
  await expect(page.getByText('Choose a time in the future.')).toBeVisible();
  await expect(page.getByLabel('Entries')).toHaveValue('2');
  await captureScreen(page, 'portal-pass-form-invalid');

  await createPortalPass(page, 'Julieta Ríos');
  await captureScreen(page, 'portal-pass-created');
  await page.getByRole('button', { name: 'Share pass' }).click();
  await captureScreen(page, 'portal-pass-share');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Revoke' }).click();
  await captureScreen(page, 'portal-pass-revoke');
  await page.getByRole('button', { name: 'Revoke pass' }).click();
  await expect(page.getByText('Pass revoked')).toBeVisible();
  await captureScreen(page, 'portal-passes-revoked');

  await openPortalPage(page, 'passes/');
  await page.getByRole('link', { name: /Camila Torres/ }).click();
  await expect(page.getByText('Arrivals')).toBeVisible();
  await captureScreen(page, 'portal-pass-used');
});

test("guest's page", async ({ page }) => {
  for (const [name, token] of [
    ['expired', demo.tokens.expired],
    ['revoked', demo.tokens.revoked],
    ['not-yet-valid', demo.tokens.notYetValid],
    ['valid', demo.tokens.singleUse],
  ]) {
    await openGuestPage(page, token);
    await captureScreen(page, `portal-guest-${name}`);
  }

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save image' }).click();
  await (await downloadPromise).saveAs('output/screenshots/portal-guest-saved-image.png');

  await runServerCode(`
Complex.objects.update(status="paused")
Pass.objects.update(guest_name="María Guadalupe Fernández de Córdoba y Villaseñor")`);
  await page.reload();
  await captureScreen(page, 'portal-guest-paused');
});
