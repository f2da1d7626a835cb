const {
  demo,
  expect,
  fetchRecords,
  openTab,
  runServerCode,
  scanWithReader,
  signIn,
  test,
  VIEWPORTS,
} = require('./support');
const { fillVisitor } = require('./support/access');
const { takePhoto } = require('./support/photos');

test.beforeEach(({ page }) => signIn(page));

test('acceptance check 2: an entry spends a one-use pass', async ({ page }) => {
  await scanWithReader(page, demo.tokens.singleUse);
  await page.getByRole('button', { name: 'Register entry' }).click();
  await page.getByRole('button', { name: 'Save entry' }).click();
  await expect(page.getByText('Entry logged for Camila Torres')).toBeVisible();

  expect(await fetchRecords('/visits', { q: 'Camila Torres' })).toMatchObject([{ status: 'open' }]);
  expect(await runServerCode(`print(Pass.objects.get(token="${demo.tokens.singleUse}").status)`)).toBe('used');
  await expect(page.getByText('Entry logged for Camila Torres')).toBeHidden();
  await scanWithReader(page, demo.tokens.singleUse);
  await expect(page.getByRole('heading', { name: /used/i })).toBeVisible();
});

test('acceptance check 4: a plate without its photo blocks Save', async ({ page }) => {
  await fillVisitor(page, { name: 'Nora Castillo', plate: 'JKL4821' });

  await page.getByRole('button', { name: 'Save entry' }).click();

  await expect(page.getByText('Plate photo required')).toBeVisible();
  expect(await fetchRecords('/visits', { q: 'JKL4821' })).toEqual([]);
});

test('acceptance check 5: Exit closes the visit and drops it from the active Log', async ({ page }) => {
  await openTab(page, 'Access');

  await page.getByRole('button', { name: 'Exit: Hannah Lee' }).click();

  await expect(page.getByText('Exit logged for Hannah Lee')).toBeVisible();
  expect(await fetchRecords('/visits', { q: 'Hannah Lee' })).toMatchObject([
    { status: 'closed', exitAt: expect.any(String) },
  ]);
  await openTab(page, 'Log');
  await expect(page.getByRole('button', { name: /Hannah Lee.*Left/ })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Active only' }).click();
  await expect(page.getByRole('button', { name: /Hannah Lee/ })).toBeHidden();
  await expect(page.getByRole('button', { name: /Raúl Méndez.*Inside/ })).toBeVisible();
});

test('a form survives a restart, and the Log then finds the entry with its photo', async ({ page }) => {
  await fillVisitor(page, { name: 'María José de la Peña', plate: 'abc-123 d' });
  await takePhoto(page, 'Plate');

  await page.reload();
  await page.getByRole('button', { name: 'Save entry' }).click();

  await openTab(page, 'Log');
  await page.getByLabel('Name, unit or plate').fill('pena jose');
  await page.getByRole('button', { name: /María José de la Peña.*ABC123D/ }).click();
  await page.getByRole('button', { name: 'Open photo: Plate' }).click();
  await expect(page.getByRole('img', { name: 'Full-screen photo' })).not.toHaveJSProperty('naturalWidth', 0);
});

test('rotation keeps the search and the open detail', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await openTab(page, 'Log');
  await page.getByLabel('Name, unit or plate').fill('hannah');
  await page.getByRole('button', { name: /Hannah Lee.*Inside/ }).click();

  await page.setViewportSize(VIEWPORTS.tabletPortrait);

  await expect(page.getByLabel('Name, unit or plate')).toHaveValue('hannah');
  await expect(page.getByText('Birthday lunch, on foot')).toBeVisible();
});

test('the Log loads older pages as it scrolls', async ({ page }) => {
  await openTab(page, 'Log');
  await page.getByRole('button', { name: /Hannah Lee/ }).hover();
  const nextPageResponse = page.waitForResponse(
    (response) => response.request().method() === 'GET' && response.url().includes('cursor='),
  );

  await page.mouse.wheel(0, 5000);

  expect((await (await nextPageResponse).json()).results).not.toEqual([]);
});
