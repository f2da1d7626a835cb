const { demo, expect, scanWithReader, signIn, test } = require('./support');

test.beforeEach(({ page }) => signIn(page));

test('an expired pass typed by a reader shows Expired and no way to save', async ({ page }) => {
  await scanWithReader(page, demo.tokens.expired);

  await expect(page.getByRole('heading', { name: 'Expired' })).toBeVisible();
  await expect(page.getByRole('button', { name: /entry|save/i })).toHaveCount(0);
});

test('a reader scan replaces the result that is open', async ({ page }) => {
  await scanWithReader(page, demo.tokens.singleUse);
  await expect(page.getByRole('heading', { name: 'Valid pass' })).toBeVisible();

  await scanWithReader(page, demo.tokens.revoked);

  await expect(page.getByRole('heading', { name: 'Revoked' })).toBeVisible();
});

test('Scan another returns to an empty, focused reader field', async ({ page }) => {
  await scanWithReader(page, demo.tokens.revoked);

  await page.getByRole('button', { name: 'Scan another' }).click();

  await expect(page.getByPlaceholder('Reader ready')).toBeFocused();
  await expect(page.getByPlaceholder('Reader ready')).toBeEmpty();
});

test('the reader field takes the focus back after a tap elsewhere', async ({ page }) => {
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByPlaceholder('Reader ready')).toBeFocused();
});

test("a reader's Enter does not press a focused confirmation button", async ({ page }) => {
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await page.getByRole('button', { name: 'Sign out now' }).pressSequentially(`${demo.tokens.singleUse}\n`);

  await expect(page.getByRole('button', { name: 'Sign out now' })).toBeEnabled();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
});
