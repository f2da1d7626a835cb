const { randomUUID } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { expect } = require('@playwright/test');
const { prepareZXingModule, readBarcodes } = require('zxing-wasm/reader');

const demo = require('../../dev/demo.json');
const { createApiClient } = require('./app');
const { submitMessage } = require('./chat');
const { API_URL } = require('./environment');
const { runServerCode } = require('./server');

const PORTAL_URL = `${API_URL}/portal/`;

// Without a local binary the decoder downloads one.
prepareZXingModule({ overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) } });

async function waitForSocket(page) {
  await expect(page.locator('body')).toHaveAttribute('data-connection', 'online');
}

/** Returns a new page on the portal's home, signed in as the resident who holds `qrToken`. */
async function openPortal(context, qrToken = demo.tokens.residentA101) {
  const link = await runServerCode(`
from garita.portal.services.sign_in import SIGN_IN_LINK, create_link
print(create_link(resident=Resident.objects.get(qr_token="${qrToken}"), link_type=SIGN_IN_LINK))`);
  const page = await context.newPage();
  await page.goto(link);
  await page.getByRole('button', { name: /^(Continue|Continuar)$/ }).click();
  await waitForSocket(page);
  return page;
}

async function openPortalPage(page, path) {
  await page.goto(PORTAL_URL + path);
  await waitForSocket(page);
}

function getPortalMessage(page, text) {
  return page.getByRole('log').getByRole('listitem').filter({ hasText: text });
}

/** Opens the chat, sends `text` and waits until the server has stored it. */
async function sendPortalMessage(page, text) {
  await openPortalPage(page, 'chat/');
  await submitMessage(page, text);
  await expect(getPortalMessage(page, text).last()).toContainText(/· (Sent|Read)/);
}

/** Sends each of `texts` to unit A-101 as the demo guard. */
function sendGateMessages(texts) {
  return runServerCode(`
from uuid import uuid4
from garita.chat.services import get_or_create_thread, send_message
thread = get_or_create_thread(unit=Unit.objects.get(label="A-101"))
guard = Staff.objects.get(user__email="${demo.emails.guard}")
for text in ${JSON.stringify(texts)}:
    send_message(message_id=uuid4(), thread_id=thread.id, author=guard, text=text)`);
}

/** Creates a pass for the next four hours and returns the address of its guest's page. */
async function createPortalPass(page, guestName) {
  await openPortalPage(page, '');
  await page.getByRole('link', { name: 'Invite a guest' }).click();
  await page.getByLabel("Guest's name").fill(guestName);
  await page.getByLabel('Next 4 hours').check();
  await page.getByRole('button', { name: 'Create pass' }).click();
  await page.waitForURL(/passes\/[0-9a-f-]{36}\/$/);
  return page.getByLabel('Link for your guest').inputValue();
}

/** Logs the entry of the guest who holds the pass `token`, through the API. */
async function registerEntry(token) {
  const apiClient = await createApiClient(demo.emails.guard);
  const { pass } = await (await apiClient.post('/scans', { data: { token } })).json();
  const data = { id: randomUUID(), personType: 'visitor', name: pass.guestName, unitId: pass.unitId, passId: pass.id };
  await expect(await apiClient.post('/visits', { data })).toBeOK();
}

async function requestSignInLink(page, email) {
  await page.goto(PORTAL_URL);
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Email me a link' }).click();
}

async function decodeQrCode(image) {
  const [barcode] = await readBarcodes(image, { formats: ['QRCode'] });
  return barcode.text;
}

module.exports = {
  createPortalPass,
  decodeQrCode,
  getPortalMessage,
  openPortal,
  openPortalPage,
  PORTAL_URL,
  registerEntry,
  requestSignInLink,
  sendGateMessages,
  sendPortalMessage,
};
