const fs = require('node:fs/promises');

const { demo, expect, scanWithReader, signIn, submitCredentials, test } = require('./support');
const {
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
} = require('./support/console');

const NEW_PASSWORD = 'orange tree lantern';

async function choosePassword(page, email) {
  await openPasswordLink(page, email);
  await submitNewPassword(page, NEW_PASSWORD);
  await expect(page.getByRole('heading', { name: 'Your password is saved' })).toBeVisible();
}

test('a new complex goes from a spreadsheet to a valid scan', async ({ context, page: appPage }) => {
  const page = await openConsole(context, demo.emails.operator);

  await test.step('the operator creates the complex, and its admin signs in', async () => {
    await createComplex(page, { name: 'Villa Naranjos', adminEmail: 'julia@example.com' });
    await choosePassword(page, 'julia@example.com');
    await signInToConsole(page, 'julia@example.com', NEW_PASSWORD);
  });

  await test.step('the admin imports the residents', async () => {
    await page.getByRole('link', { name: 'Import residents' }).click();
    await chooseRoster(page, ['Torre;Apartamento;Nombre;Celular', 'N;204;Íñigo Muñoz;222 123 4567']);
    await page.getByRole('button', { name: 'Confirm import' }).click();
    await expect(page.getByText('Residents imported. New: 1.')).toBeVisible();
  });

  await test.step('the admin adds a guard', async () => {
    await openSection(page, 'Dashboard');
    await page.getByRole('link', { name: 'Add a guard' }).click();
    await page.getByLabel('Name').fill('Tomás Vega');
    await page.getByLabel('Email').fill('tomas@example.com');
    await saveForm(page);
    await choosePassword(page, 'tomas@example.com');
  });

  const token = await test.step('the admin creates a pass', async () => {
    await page.goto(CONSOLE_URL);
    await page.getByRole('link', { name: 'Create a pass' }).click();
    await page.getByLabel('Guest name').fill('Paula Ríos');
    await page.getByRole('textbox', { name: 'Unit' }).click();
    await page.getByRole('option', { name: 'N-204' }).click();
    await saveForm(page);
    return page.getByText(/^(\d{4} ){4}\d{4}$/).innerText();
  });

  await appPage.bringToFront();
  await appPage.goto('/');
  await submitCredentials(appPage, 'tomas@example.com', NEW_PASSWORD);
  await expect(appPage.getByRole('textbox', { name: 'Reader input' })).toBeFocused();
  await scanWithReader(appPage, token);

  await expect(appPage.getByText('Valid pass', { exact: true })).toBeVisible();
  await expect(appPage.getByText('Paula Ríos', { exact: true })).toBeVisible();
});

test('pausing and resuming in the console reaches the app', async ({ context, page: appPage }) => {
  await signIn(appPage);
  const page = await openConsole(context);
  await openSection(page, 'Settings');

  await openDialog(page, 'Pause service');
  await page.getByLabel('Reason that guards will see').fill('Fire drill until noon');
  await page.getByRole('button', { name: 'Pause service' }).click();
  await expect(appPage.getByText('Fire drill until noon')).toBeVisible();

  await openDialog(page, 'Resume service');
  await page.getByRole('button', { name: 'Resume service' }).click();
  await expect(appPage.getByText('Fire drill until noon')).toBeHidden();
});

test('an export holds the rows of the current search and filters', async ({ context }) => {
  const page = await openConsole(context);
  await page.goto(`${CONSOLE_URL}visits/visit/?q=c305`);
  await page.getByRole('button', { name: 'Filters', exact: true }).click();
  await page.getByLabel('Supplier', { exact: true }).check();
  await page.getByLabel('Everybody inside').check();
  await page.getByRole('button', { name: 'Apply Filters' }).click();
  await page.waitForURL(/type=supplier/);

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Export to CSV' }).click();
  const text = await fs.readFile(await (await downloadPromise).path(), 'utf8');

  expect(text.trim().split('\n').slice(1)).toEqual([expect.stringContaining('Raúl Méndez')]);
});

test('a mistaken import of several pages can be deleted', async ({ context }) => {
  const page = await openConsole(context);
  await page.goto(`${CONSOLE_URL}complexes/resident/import/`);
  await chooseRoster(page, ['Unit,Name', ...Array.from({ length: 60 }, (_, index) => `Z-1,Mistake ${index}`)]);
  await page.getByRole('button', { name: 'Confirm import' }).click();
  await page.getByPlaceholder('Name or unit').fill('mistake');
  await page.keyboard.press('Enter');
  await page.waitForURL(/q=mistake/);

  await page.locator('#action-toggle').check();
  await page.getByRole('link', { name: 'Select all 60 residents' }).click();
  await page.getByLabel('Select action to run').selectOption('delete_selected');
  await page.getByRole('button', { name: 'Run' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Successfully deleted 60 residents.')).toBeVisible();
});

test('the account menu switches the language', async ({ context }) => {
  const page = await openConsole(context);

  await page.getByText('Marta Salinas').click();
  await page.getByRole('button', { name: 'español' }).click();

  await expect(page.getByRole('heading', { name: 'Entradas de hoy por hora' })).toBeVisible();
});

test('a roster preview that cannot be sent says so', async ({ context }) => {
  const page = await openConsole(context);
  await page.goto(`${CONSOLE_URL}complexes/resident/import/`);
  await page.route('**/import/preview/', (route) => route.fulfill({ status: 413 }));

  await chooseRoster(page, ['Unit,Name', 'A-101,Eva Gil']);

  await expect(page.getByRole('alert')).toContainText('The file could not be sent');
  await expect(page.getByRole('button', { name: 'Confirm import' })).toBeHidden();
});
