const { demo, expect, signIn, test } = require('./support');

test('a guard signs in to Home with the scanner and every feature of the plan', async ({ page }) => {
  await signIn(page);

  await expect(page.getByRole('heading', { name: 'North Gate' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Reader input' })).toBeFocused();
  await expect(page.locator('video')).toBeVisible();
  await expect(page.getByRole('tab')).toContainText(['Home', 'Access', 'Parcels', 'Chat', 'Log']);
});

test('features outside the plan do not appear', async ({ page }) => {
  await signIn(page, demo.emails.basic);

  await expect(page.getByRole('tab')).toHaveText([/Home/, /Access/, /Log/]);
  await expect(page.getByRole('button', { name: /parcel/i })).toHaveCount(0);
});

test('the session and the chosen language survive a restart', async ({ page }) => {
  await signIn(page);
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();

  await page.goto('/');

  await expect(page.getByRole('tab', { name: 'Inicio' })).toBeVisible();
});
