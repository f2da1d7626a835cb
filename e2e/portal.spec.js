const fs = require('node:fs/promises');

const { demo, expect, runServerCode, scanWithReader, signIn, test, waitForMail } = require('./support');
const {
  createPortalPass,
  decodeQrCode,
  openPortal,
  openPortalPage,
  PORTAL_URL,
  requestSignInLink,
} = require('./support/portal');

async function readQrCode(page, name) {
  return decodeQrCode(await page.getByRole('img', { name }).screenshot());
}

test('signs in with a mailed link that a mail scanner has already opened', async ({ page, browser }) => {
  await requestSignInLink(page, 'ana.ruiz@example.com');
  const [link] = (await waitForMail('Your sign-in link for A-101')).text.match(/http\S+#\S+/);
  const scannerPage = await browser.newPage();
  await scannerPage.goto(link);
  await scannerPage.close();

  await page.goto(link);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('heading', { name: 'Hello, Ana' })).toBeVisible();
  expect(await readQrCode(page, 'Your QR code')).toBe(demo.tokens.residentA101);
});

test("follows a pass from the portal through the guest's page and a scan to the arrival mail", async ({
  page,
  context,
  browser,
}) => {
  const portalPage = await openPortal(context);
  const guestPage = await browser.newPage();
  await guestPage.goto(await createPortalPass(portalPage, 'Julieta Ríos'));
  await expect(guestPage.getByText('Valid now')).toBeVisible();
  const token = await readQrCode(guestPage, 'QR code of the pass');
  expect(guestPage.url()).not.toContain(token);

  await signIn(page);
  await scanWithReader(page, token);
  await page.getByRole('button', { name: 'Register entry' }).click();
  await page.getByRole('button', { name: 'Save entry' }).click();

  const mail = await waitForMail('Julieta Ríos has arrived');
  expect(mail.to.text).toBe('ana.ruiz@example.com');
  expect(mail.text).toContain('North Gate');
  await portalPage.goto(PORTAL_URL);
  await expect(portalPage.getByText(/Julieta Ríos arrived at/)).toBeVisible();
  await guestPage.reload();
  await expect(guestPage.getByText('Used', { exact: true })).toBeVisible();
  await guestPage.close();
});

test('copies the link of a pass', async ({ context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const page = await openPortal(context);
  const guestUrl = await createPortalPass(page, 'Julieta Ríos');

  await page.getByRole('button', { name: 'Share pass' }).click();
  await page.getByRole('button', { name: 'Copy link' }).click();

  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(guestUrl);
});

test('saves a pass as an image that scans', async ({ page, context }) => {
  await page.goto(await createPortalPass(await openPortal(context), 'Julieta Ríos'));

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save image' }).click();

  const image = await fs.readFile(await (await downloadPromise).path());
  expect(await decodeQrCode(image)).toBe(await readQrCode(page, 'QR code of the pass'));
});

test('removes the code of a revoked pass when the guest returns to its page', async ({ page, context }) => {
  const portalPage = await openPortal(context);
  await page.goto(await createPortalPass(portalPage, 'Julieta Ríos'));

  await portalPage.getByRole('button', { name: 'Revoke' }).click();
  await portalPage.getByRole('button', { name: 'Revoke pass' }).click();
  await expect(portalPage.getByText('Pass revoked')).toBeVisible();
  await page.dispatchEvent('html', 'visibilitychange');

  await expect(page.getByRole('heading', { name: 'Revoked' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'QR code of the pass' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Save image' })).toBeHidden();
});

test('replaces the QR code after a confirmation', async ({ context }) => {
  const page = await openPortal(context);

  await page.getByRole('link', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Replace my QR' }).click();
  await page.getByRole('button', { name: 'Replace QR' }).click();

  const token = await readQrCode(page, 'Your QR code');
  expect(token).not.toBe(demo.tokens.residentA101);
  expect(await runServerCode(`print(Resident.objects.get(qr_token="${token}"))`)).toBe('Ana Ruiz');
});

test('signs out', async ({ context }) => {
  const page = await openPortal(context);
  await openPortalPage(page, 'settings/');

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Email me a link' })).toBeVisible();
});

test('closes an open portal page when the resident moves out', async ({ context }) => {
  const page = await openPortal(context);

  await runServerCode(`
from garita.complexes.services import move_out_resident
move_out_resident(resident=Resident.objects.get(name="Ana Ruiz"))`);

  await expect(page.getByRole('button', { name: 'Email me a link' })).toBeVisible();
});
