const {
  captureScreen,
  chooseUnit,
  demo,
  expect,
  openTab,
  pressButton,
  readMails,
  runServerCode,
  scanWithReader,
  signIn,
  test,
  VIEWPORTS,
} = require('../support');
const { createDarkCamera } = require('../support/cameraVideo');
const { disconnectApi } = require('../support/offline');
const { openParcel } = require('../support/parcels');
const { captureListStates, captureWithText } = require('../support/screenStates');

const LONG_NAMES_CODE = `
Resident.objects.filter(name="Ana Ruiz").update(name="María de los Ángeles Fernández de Córdoba y Villaseñor")
Unit.objects.filter(label="A-101").update(label="Torre Jacarandas PH-1201")
Parcel.objects.filter(tracking="TBA300412978").update(courier="Transportes Castores del Bajío", tracking="1234567890" * 6)
`;

test.use({ launchOptions: createDarkCamera() });

test('parcel list and detail', async ({ page }) => {
  await signIn(page, demo.emails.admin);
  await openTab(page, 'Parcels');
  await captureWithText(page, 'parcels', 'TBA300412978');

  await pressButton(page, /TBA300412978/);
  await captureWithText(page, 'parcel-detail', 'History');
  await pressButton(page, 'Reassign');
  await pressButton(page, 'Reassign and notify');
  await captureWithText(page, 'parcel-reassign-errors', 'Give a reason');
  await chooseUnit(page, 'B-202');
  await page.getByLabel('Reason').fill('The label had the wrong tower');
  await captureScreen(page, 'parcel-reassign');

  await page.goto('/parcels');
  await pressButton(page, /771204558190/);
  await captureWithText(page, 'parcel-detail-reassigned', 'History');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Delivered' }).click();
  await page.getByRole('button', { name: 'Delivered' }).first().click();
  await captureWithText(page, 'parcel-detail-delivered', 'Collected by');
});

test('parcel list states', async ({ page }) => {
  await runServerCode('Parcel.objects.all().delete()');
  await signIn(page);

  await captureListStates(page, { name: 'parcels', apiPath: '/parcels', emptyTitle: 'No parcels waiting' });
});

test('parcel intake and its mail', async ({ page, context }) => {
  await signIn(page);
  await pressButton(page, 'Receive Parcel');
  await captureWithText(page, 'parcel-intake-empty', 'Courier password');
  await page.getByLabel('Packages', { exact: true }).fill('0');
  await pressButton(page, 'Save and notify');
  await captureWithText(page, 'parcel-intake-errors', 'Enter 1 to 99');

  await page.getByRole('radio', { name: 'Other…' }).click();
  await captureWithText(page, 'parcel-intake-courier', 'Courier name');
  await pressButton(page, 'Amazon');
  await pressButton(page, 'Scan the label');
  await captureWithText(page, 'parcel-intake-scan', 'Point at the barcode');
  await scanWithReader(page, 'TBA300412978');
  await chooseUnit(page, 'Ana Ruiz');
  await page.getByLabel('Packages', { exact: true }).fill('2');
  await page.getByLabel('Courier password').fill('482913');
  await captureWithText(page, 'parcel-intake-duplicate', 'already pending');
  await page.getByLabel('Tracking number').fill('TBA300415506');
  await captureScreen(page, 'parcel-intake');

  await pressButton(page, 'Save and notify');
  await expect.poll(readMails).toMatchObject([{ html: expect.any(String) }]);
  const [mail] = await readMails();
  const mailPage = await context.newPage();
  await mailPage.setContent(mail.html);
  await captureScreen(mailPage, 'mail-parcel');
});

test('parcel handover', async ({ page }) => {
  await signIn(page);
  await openParcel(page, 'TBA300412978');
  await pressButton(page, 'Hand over');
  await captureWithText(page, 'parcel-handover-scan', "Scan the resident's QR");
  await scanWithReader(page, demo.tokens.residentB202);
  await captureWithText(page, 'parcel-handover-mismatch', 'QR does not match this unit');

  await scanWithReader(page, demo.tokens.residentA101);
  await page.getByRole('checkbox', { name: 'Estafeta' }).click();
  await captureScreen(page, 'parcel-handover');
  const refusal = { code: 'parcel_not_pending', message: 'This parcel was already handed over' };
  await page.route('**/deliver', (route) => route.fulfill({ status: 409, json: refusal }), { times: 1 });
  await pressButton(page, 'Hand over 3 packages');
  await captureWithText(page, 'parcel-handover-partial', '1 of 2 parcels');

  await disconnectApi(page);
  await page.goto('/parcel-handover');
  await captureWithText(page, 'parcel-handover-offline', 'Connection needed');
});

test('parcels with long names, in Spanish', async ({ page }) => {
  await runServerCode(LONG_NAMES_CODE);
  await signIn(page, demo.emails.senior);
  await page.goto('/profile');
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.setViewportSize(VIEWPORTS.tabletLandscape);

  await page.goto('/parcels');
  await pressButton(page, /Transportes/);
  await captureWithText(page, 'parcels-long-names', 'Historial');
  await page.goto('/parcel-intake');
  await captureWithText(page, 'parcel-intake-spanish', 'Clave de entrega');
  await page.goto('/parcel-handover');
  await scanWithReader(page, demo.tokens.residentA101);
  await captureWithText(page, 'parcel-handover-long-names', 'Transportes');
});
