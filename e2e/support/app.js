const { expect, request } = require('@playwright/test');

const demo = require('../../dev/demo.json');
const { API_URL } = require('./environment');

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function pressButton(page, name) {
  return getButton(page, name).click();
}

async function submitCredentials(page, email = demo.emails.guard, password = demo.password) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function signIn(page, email) {
  await page.goto('/');
  await submitCredentials(page, email);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Types `token` and Enter into the focused field, as a physical reader does. */
async function scanWithReader(page, token) {
  await expect(page.locator('input:focus')).toBeAttached();
  await page.keyboard.type(token);
  await page.keyboard.press('Enter');
}

async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

async function chooseUnit(page, searchText) {
  await page.getByRole('button', { name: /^Unit/ }).click();
  await page.getByLabel('Unit or resident name').fill(searchText);
  await page.getByRole('radio', { name: searchText }).click();
}

/** Returns an HTTP client that is signed in to the API as `email`. */
async function createApiClient(email = demo.emails.admin) {
  const anonymousClient = await request.newContext({ baseURL: API_URL });
  const response = await anonymousClient.post('/auth/login', { data: { email, password: demo.password } });
  const { token } = await response.json();
  return request.newContext({ baseURL: API_URL, extraHTTPHeaders: { Authorization: `Bearer ${token}` } });
}

/** Returns the first page of the list at `path`, as the admin sees it. */
async function fetchRecords(path, params) {
  const apiClient = await createApiClient();
  const response = await apiClient.get(path, { params });
  return (await response.json()).results;
}

module.exports = {
  chooseUnit,
  createApiClient,
  fetchRecords,
  getButton,
  openTab,
  pressButton,
  scanWithReader,
  signIn,
  submitCredentials,
};
