const { expect } = require('@playwright/test');

const demo = require('../../dev/demo.json');
const { API_URL } = require('./environment');
const { readMails, runServerCode } = require('./server');

const PORTAL_URL = `${API_URL}/portal/`;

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

async function submitPortalMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

function getPortalMessage(page, text) {
  return page.getByRole('log').getByRole('listitem').filter({ hasText: text });
}

/** Opens the chat, sends `text` and waits until the server has stored it. */
async function sendPortalMessage(page, text) {
  await openPortalPage(page, 'chat/');
  await submitPortalMessage(page, text);
  await expect(getPortalMessage(page, text).last()).toContainText(/· (Sent|Read)/);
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

async function requestSignInLink(page, email) {
  await page.goto(PORTAL_URL);
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Email me a link' }).click();
}

async function waitForMail(subject) {
  const findMail = async () => (await readMails()).find((mail) => mail.subject === subject);
  await expect.poll(findMail).toBeDefined();
  return findMail();
}

module.exports = {
  createPortalPass,
  getPortalMessage,
  openPortal,
  openPortalPage,
  PORTAL_URL,
  requestSignInLink,
  sendPortalMessage,
  submitPortalMessage,
  waitForMail,
};
