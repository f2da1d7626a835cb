const {
  API_URL,
  createApiClient,
  demo,
  expect,
  fetchRecords,
  openTab,
  pressButton,
  runServerCode,
  scanWithReader,
  signIn,
  test,
} = require('./support');
const { fillVisitor } = require('./support/access');
const { disconnectApi, reconnectApi, signInAndFillCaches } = require('./support/offline');
const { takePhoto } = require('./support/photos');

const VISITOR_NAME = 'Olivia Quintero';

test.beforeEach(({ page }) => signInAndFillCaches(page));

async function saveVisitor(page) {
  await fillVisitor(page, { name: VISITOR_NAME });
  await pressButton(page, 'Save entry');
}

async function enterOnSingleUsePass(page) {
  await scanWithReader(page, demo.tokens.singleUse);
  await expect(page.getByText(/Offline check · list from/)).toBeVisible();
  await pressButton(page, 'Register entry');
  await pressButton(page, 'Save entry');
  await expect(page.getByText('Offline · 1 waiting to sync')).toBeVisible();
}

test('a visit registered offline is counted in the banner, then syncs into the Log', async ({ page, context }) => {
  // Unlike the phone app, the browser preview has to download its QR decoder.
  await page.waitForFunction(() => performance.getEntriesByType('resource').some(({ name }) => name.includes('.wasm')));
  await context.setOffline(true);
  await saveVisitor(page);
  await expect(page.getByText('Offline · 1 waiting to sync')).toBeVisible();
  await openTab(page, 'Log');
  const logRow = page.getByRole('button', { name: VISITOR_NAME });
  await expect(logRow).toContainText('Not synced');

  await context.setOffline(false);

  await expect(page.getByText(/waiting to sync/)).toBeHidden();
  await expect(logRow).not.toContainText('Not synced');
  expect(await fetchRecords('/visits', { q: VISITOR_NAME })).toMatchObject([{ status: 'open', conflictCodes: [] }]);
});

test('a queued visit and its photo survive a restart while offline', async ({ page }) => {
  await disconnectApi(page);
  await page.reload();
  await fillVisitor(page, { name: VISITOR_NAME, plate: 'OFF123' });
  await takePhoto(page, 'Plate');
  await pressButton(page, 'Save entry');
  await expect(page.getByText('Offline · 1 waiting to sync')).toBeVisible();

  await page.reload();
  await reconnectApi(page);

  await expect
    .poll(() => fetchRecords('/visits', { q: VISITOR_NAME }))
    .toMatchObject([{ photoKeys: { plate: expect.any(String) }, missingPhotos: [], conflictCodes: [] }]);
});

test('an entry and its exit, both offline, become one closed visit', async ({ page }) => {
  await disconnectApi(page);
  await saveVisitor(page);
  await openTab(page, 'Access');

  await pressButton(page, `Exit: ${VISITOR_NAME}`);
  await expect(page.getByText('Offline · 2 waiting to sync')).toBeVisible();
  await reconnectApi(page);

  expect(await fetchRecords('/visits', { q: VISITOR_NAME })).toMatchObject([{ status: 'closed' }]);
});

test('a parcel received offline is listed, then syncs with its photo', async ({ page }) => {
  await disconnectApi(page);
  await pressButton(page, 'Receive Parcel');
  await page.getByLabel('Tracking number', { exact: true }).fill('OFFLINE4471');
  await page.getByRole('radio', { name: 'DHL' }).click();
  await pressButton(page, /^Unit/);
  await page.getByLabel('Unit or resident name').fill('Ana Ruiz');
  await page.getByRole('radio', { name: /A-101/ }).click();
  await takePhoto(page, 'Package photo');
  await pressButton(page, 'Save and notify');
  await openTab(page, 'Parcels');
  await expect(page.getByRole('button', { name: /OFFLINE4471/ })).toContainText('Not synced');

  await reconnectApi(page);

  await expect
    .poll(() => fetchRecords('/parcels', { q: 'OFFLINE4471' }))
    .toMatchObject([{ status: 'pending', photoKey: expect.any(String), missingPhotos: [] }]);
});

test('a one-use pass reads as used after an offline entry and a restart', async ({ page }) => {
  await disconnectApi(page);
  await enterOnSingleUsePass(page);

  await page.reload();
  await scanWithReader(page, demo.tokens.singleUse);

  await expect(page.getByText('Used', { exact: true })).toBeVisible();
  await expect(page.getByText(/Offline check/)).toBeVisible();
});

test("a resident's QR is recognised offline, but a handover needs a connection", async ({ page }) => {
  await disconnectApi(page);
  await scanWithReader(page, demo.tokens.residentA101);

  await pressButton(page, 'Hand over parcels');

  await expect(page.getByText('Connection needed')).toBeVisible();
});

test('an offline entry on a revoked pass is kept, and the Log names the conflict', async ({ page }) => {
  await disconnectApi(page);
  await runServerCode(`from garita.passes.services import revoke_pass
revoke_pass(guest_pass=Pass.objects.get(token='${demo.tokens.singleUse}'))`);
  await enterOnSingleUsePass(page);

  await reconnectApi(page);
  await openTab(page, 'Log');
  await pressButton(page, /Camila Torres.*Conflict/);

  await expect(page.getByText('The pass had been revoked.')).toBeVisible();
});

test('a lost response to Save gives one visit, one use and no conflict', async ({ page }) => {
  async function dropResponse(route) {
    await route.fetch();
    await route.abort('connectionreset');
  }
  await page.route(`${API_URL}/visits`, dropResponse, { times: 1 });
  await scanWithReader(page, demo.tokens.singleUse);
  await pressButton(page, 'Register entry');
  const replayResponse = page.waitForResponse(`${API_URL}/visits`);

  await pressButton(page, 'Save entry');

  expect((await replayResponse).status()).toBe(200);
  const scan = await (await createApiClient()).post('/scans', { data: { token: demo.tokens.singleUse } });
  expect(await scan.json()).toMatchObject({ pass: { uses: 1 }, openVisit: { conflictCodes: [] } });
});

test("the next guard sends an unsent visit under its author's name", async ({ page }) => {
  await disconnectApi(page);
  await saveVisitor(page);
  await pressButton(page, /Profile/);
  await pressButton(page, 'Sign out');
  await expect(page.getByText(/1 record has not been sent yet/)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await page.unrouteAll();
  await signIn(page, demo.emails.senior);

  await expect
    .poll(() => fetchRecords('/visits', { q: VISITOR_NAME }))
    .toMatchObject([{ entryStaffName: 'Diego Ramos', entryGateName: 'North Gate', conflictCodes: [] }]);
});
