const { expect, signIn, test } = require('./support');

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await page.getByRole('button', { name: 'New Access' }).click();
});

test('a refused form scrolls to an error on a field that takes no focus', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 360 });
  await page.getByRole('textbox', { name: 'Name' }).fill('Camila Torres');
  await page.getByRole('textbox', { name: 'Note' }).fill('Delivery van');
  const unitField = page.getByRole('button', { name: 'Unit', exact: true });
  await expect(unitField).not.toBeInViewport({ ratio: 1 });

  await page.getByRole('button', { name: 'Save entry' }).click();

  await expect(unitField).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('alert').first()).toBeInViewport();
});

test('the unit picker is ready to search by resident name when it opens', async ({ page }) => {
  await page.getByRole('button', { name: 'Unit', exact: true }).click();
  await expect(page.getByRole('searchbox', { name: 'Unit or resident name' })).toBeFocused();

  await page.keyboard.type('priya');

  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/B-202/]);
});
