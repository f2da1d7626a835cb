const { expect } = require('@playwright/test');

const demo = require('../../dev/demo.json');
const { API_URL } = require('./environment');
const { waitForMailTo } = require('./server');

const CONSOLE_URL = `${API_URL}/admin/`;

async function signInToConsole(page, email, password = demo.password) {
  await page.context().clearCookies();
  await page.goto(CONSOLE_URL);
  await page.locator('[name=username]').fill(email);
  await page.locator('[name=password]').fill(password);
  await page.keyboard.press('Enter');
  await page.waitForURL(CONSOLE_URL);
}

/** Returns a new page on the dashboard, at a desktop's size, signed in as `email`. */
async function openConsole(context, email = demo.emails.admin) {
  const page = await context.newPage();
  await page.setViewportSize({ width: 1440, height: 900 });
  await signInToConsole(page, email);
  return page;
}

async function openSection(page, name) {
  await page.locator('#nav-sidebar').getByRole('link', { name }).click();
}

async function saveForm(page) {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

async function openDialog(page, name) {
  await page.locator('#header-inner').getByRole('link', { name }).click();
  await expect(page.getByRole('button', { name })).toBeVisible();
}

/** Creates a complex as the operator who is signed in on `page`. */
async function createComplex(page, { name, adminEmail }) {
  await page.goto(`${CONSOLE_URL}complexes/complex/add/`);
  await page.getByLabel(/^Name/).fill(name);
  await page.getByLabel("Administrator's name").fill('Julia Prado');
  await page.getByLabel("Administrator's email").fill(adminEmail);
  await saveForm(page);
  await expect(page.getByRole('row', { name })).toBeVisible();
}

async function chooseRoster(page, lines) {
  const file = { name: 'residents.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
  await page.locator('[name=file]').setInputFiles(file);
}

async function openPasswordLink(page, email) {
  const mail = await waitForMailTo(email);
  await page.goto(mail.text.match(/^http\S+/m)[0]);
}

async function submitNewPassword(page, password) {
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Repeat the password').fill(password);
  await page.getByRole('button', { name: 'Save password' }).click();
}

module.exports = {
  chooseRoster,
  CONSOLE_URL,
  createComplex,
  openConsole,
  openDialog,
  openPasswordLink,
  openSection,
  saveForm,
  signInToConsole,
  submitNewPassword,
};
