const { captureScreen, demo, expect, openTab, signIn, test, VIEWPORTS } = require('../support');
const { captureListStates } = require('../support/screenStates');

test('Log', async ({ page }) => {
  await signIn(page, demo.emails.admin);
  await openTab(page, 'Log');
  await expect(page.getByText('Hannah Lee')).toBeVisible();
  await captureScreen(page, 'log');

  await page.getByRole('button', { name: 'Last 7 days' }).click();
  await captureScreen(page, 'log-dates');
  await page.getByRole('radio', { name: 'Any date' }).click();

  await page.getByLabel('Name, unit or plate').fill('felipe');
  await page.getByRole('button', { name: /Felipe Navarro/ }).click();
  await expect(page.getByText('The pass was already used.')).toBeVisible();
  await captureScreen(page, 'visit-conflict');

  await page.goto('/log');
  await page.getByRole('button', { name: /Raúl Méndez/ }).click();
  await expect(page.getByRole('button', { name: 'Open photo: Plate' }).locator('img')).toBeVisible();
  await captureScreen(page, 'visit-photos');

  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await page.goto('/log');
  await page.getByRole('button', { name: /Raúl Méndez/ }).click();
  await expect(page.getByText('Let in by')).toBeVisible();
  await captureScreen(page, 'log-selected');
});

test('Log without rows', async ({ page }) => {
  await signIn(page);
  await captureListStates(page, { name: 'log', apiPath: '/visits', emptyTitle: 'No visits on these dates' });
});
