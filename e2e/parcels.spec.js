const {
  chooseUnit,
  demo,
  expect,
  fetchRecords,
  openTab,
  readMails,
  runManagementCommand,
  runServerCode,
  scanWithReader,
  signIn,
  test,
  VIEWPORTS,
} = require('./support');
const { disconnectApi } = require('./support/offline');
const { openParcel } = require('./support/parcels');
const { takePhoto } = require('./support/photos');

const A101_TRACKING = 'TBA300412978';
const COURIER_PASSWORD = 'tulipanazul';

/** Returns an array that collects everything that `page` sends over HTTP and WebSocket. */
function recordTraffic(page) {
  const traffic = [];
  page.on('request', (request) => traffic.push(request.url(), request.headers(), request.postData()));
  page.on('websocket', (socket) => socket.on('framesent', (frame) => traffic.push(frame.payload)));
  return traffic;
}

async function readDeviceStorage(page) {
  const sessionValues = await page.evaluate(() => ({ ...sessionStorage }));
  return JSON.stringify([await page.context().storageState({ indexedDB: true }), sessionValues]);
}

async function fillIntake(page, { label, recipient }) {
  await expect(page.getByLabel('Tracking number', { exact: true })).toBeFocused();
  await scanWithReader(page, label);
  await page.getByRole('radio', { name: 'Amazon' }).click();
  await chooseUnit(page, recipient);
}

test('a courier password is recorded as used, and is in no request, device storage or database row', async ({
  page,
}) => {
  await runServerCode('Parcel.objects.all().delete()');
  const traffic = recordTraffic(page);
  await signIn(page);
  await page.getByRole('button', { name: 'Receive Parcel' }).click();
  await fillIntake(page, { label: 'LOCAL-77', recipient: 'Ana Ruiz' });
  await page.getByLabel('Courier password').fill(COURIER_PASSWORD);
  const storageWithDraft = await readDeviceStorage(page);

  await page.getByRole('button', { name: 'Save and notify' }).click();

  await expect(page.getByRole('button', { name: 'Pending parcels: 1' })).toBeVisible();
  await expect
    .poll(() => fetchRecords('/parcels'))
    .toMatchObject([{ unitLabel: 'A-101', status: 'pending', courierPasswordUsed: true }]);
  const databaseRows = await runManagementCommand('dumpdata');
  for (const content of [JSON.stringify(traffic), storageWithDraft, await readDeviceStorage(page), databaseRows]) {
    expect(content).toContain('LOCAL-77');
    expect(content).not.toContain(COURIER_PASSWORD);
  }
});

test('consecutive intakes mail each recipient once', async ({ page }) => {
  await signIn(page);
  await page.getByRole('button', { name: 'Receive Parcel' }).click();

  await fillIntake(page, { label: '{"id":"40000000003","t":"lm"}', recipient: 'B-202' });
  await page.getByRole('button', { name: 'Save and receive another' }).click();
  await expect(page.getByLabel('Tracking number')).toBeEmpty();
  await fillIntake(page, { label: 'LOCAL-77', recipient: 'Luis Ruiz' });
  await page.getByRole('button', { name: 'Save and notify' }).click();

  await expect.poll(readMails).toMatchObject([
    { to: { text: 'priya.nair@example.com' }, text: expect.stringContaining('Tracking number: 40000000003\n') },
    { to: { text: 'luis.ruiz@example.com' }, text: expect.stringContaining('Tracking number: LOCAL-77\n') },
  ]);
});

test('a scanned barcode is found by its printed digits', async ({ page }) => {
  await signIn(page);
  await page.getByRole('button', { name: 'Receive Parcel' }).click();
  await fillIntake(page, { label: '1001921334250001000300123456789012', recipient: 'B-202' });
  await page.getByRole('button', { name: 'Save and notify' }).click();
  await openTab(page, 'Parcels');
  const searchResponse = page.waitForResponse(/q=1234/);

  await page.getByLabel('Unit or tracking number').fill('1234 5678 9012');
  await searchResponse;

  await expect(page.getByRole('button', { name: 'Amazon' })).toHaveText([/B-202/]);
});

test('an offline intake syncs with its photo after reconnecting', async ({ page }) => {
  await signIn(page);
  await page.getByRole('button', { name: 'Receive Parcel' }).click();
  await fillIntake(page, { label: 'LOCAL-77', recipient: 'B-202' });
  await disconnectApi(page);
  await takePhoto(page, 'Package photo');
  await page.getByRole('button', { name: 'Save and notify' }).click();
  await openTab(page, 'Parcels');
  await expect(page.getByRole('button', { name: 'LOCAL-77' })).toContainText('Not synced');

  await page.unrouteAll();

  await expect
    .poll(() => fetchRecords('/parcels', { q: 'LOCAL-77' }), { timeout: 30_000 })
    .toMatchObject([{ photoKey: expect.any(String), missingPhotos: [], conflictCodes: [] }]);
  await expect(page.getByRole('button', { name: 'LOCAL-77' })).not.toContainText(/Not synced|Photo missing/);
});

test("the QR of another unit's resident is refused, and the parcel stays pending", async ({ page }) => {
  await signIn(page);
  await openParcel(page, A101_TRACKING);
  await page.getByRole('button', { name: 'Hand over' }).click();

  await scanWithReader(page, demo.tokens.residentB202);

  await expect(page.getByText('QR does not match this unit')).toBeVisible();
  expect(await fetchRecords('/parcels', { q: A101_TRACKING })).toMatchObject([{ status: 'pending' }]);
});

test('a handover takes one scan and two taps, and the scanner is ready for the next resident', async ({ page }) => {
  await signIn(page);

  await scanWithReader(page, demo.tokens.residentA101);
  await page.getByRole('button', { name: 'Hand over parcels' }).click();
  await page.getByRole('button', { name: 'Hand over 4 packages' }).click();

  await expect(page.getByRole('button', { name: 'Pending parcels: 6' })).toBeVisible();
  expect(await fetchRecords('/parcels', { q: A101_TRACKING })).toMatchObject([
    { status: 'delivered', collectedByName: 'Ana Ruiz' },
  ]);
  await scanWithReader(page, demo.tokens.residentB202);
  await expect(page.getByRole('heading', { name: 'Priya Nair' })).toBeVisible();
});

test('a guard without the permission sees no Reassign button', async ({ page }) => {
  await signIn(page);

  await openParcel(page, A101_TRACKING);

  await expect(page.getByText('Received at North Gate')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reassign', exact: true })).toHaveCount(0);
});

test("an admin's reassignment adds a history entry, beside the updated list on a tablet", async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await signIn(page, demo.emails.admin);
  await openParcel(page, A101_TRACKING);

  await page.getByRole('button', { name: 'Reassign', exact: true }).click();
  await chooseUnit(page, 'B-202');
  await page.getByLabel('Reason').fill('Wrong tower on the label');
  await page.getByRole('button', { name: 'Reassign and notify' }).click();

  await expect(page.getByRole('listitem').last()).toContainText(/Reassigned to B-202.*Wrong tower on the label/);
  await expect(page.getByRole('button', { name: A101_TRACKING })).toContainText('B-202 · Priya Nair');
  expect(await fetchRecords('/parcels', { q: A101_TRACKING })).toMatchObject([
    { status: 'pending', history: [{ fromUnitLabel: 'A-101' }] },
  ]);
});
