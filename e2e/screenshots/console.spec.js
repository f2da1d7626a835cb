const { captureScreen, demo, expect, runServerCode, test, waitForMailTo } = require('../support');
const {
  chooseRoster,
  CONSOLE_URL,
  createComplex,
  openConsole,
  openDialog,
  openPasswordLink,
  openSection,
  saveForm,
  submitNewPassword,
} = require('../support/console');

const LIST_PATHS = {
  residents: 'complexes/resident/',
  units: 'complexes/unit/',
  gates: 'complexes/gate/',
  staff: 'accounts/staff/',
  passes: 'passes/pass/',
  visits: 'visits/visit/',
  parcels: 'parcels/parcel/',
  calls: 'calls/callrecord/',
};
const ROSTER_LINES = [
  'Unit,Name,Email,Phone,Parking',
  'A-101,Ana Ruiz,ana.new@example.com,,12',
  'A-101,Luis Ruiz,,,12',
  'D-401,Íñigo Muñoz,inigo@example.com,+1 202 555 0150,31',
  'D-402,María José de la Peña,,+1 202 555 0151,32',
];

/** Also saves the page at its own desktop size, where most administrators work. */
async function captureConsole(page, name) {
  await page.waitForLoadState();
  await page.screenshot({ path: `output/screenshots/console-${name}-desktop.png`, animations: 'disabled' });
  await captureScreen(page, `console-${name}`);
}

async function capturePath(page, name, path) {
  await page.goto(CONSOLE_URL + path);
  await captureConsole(page, name);
}

async function captureFirstRecord(page, name, listPath) {
  await page.goto(CONSOLE_URL + listPath);
  await page.locator('#result_list tbody a').first().click();
  await page.waitForURL(/change/);
  await captureConsole(page, name);
}

async function captureRosterPreview(page, name, lines) {
  await page.goto(`${CONSOLE_URL}complexes/resident/import/`);
  await chooseRoster(page, lines);
  await expect(page.locator('#roster-result')).not.toBeEmpty();
  await captureConsole(page, name);
}

async function captureMail(page, name, email) {
  await page.goto('about:blank');
  await page.setContent((await waitForMailTo(email)).html);
  await captureScreen(page, `mail-${name}`);
}

test('dashboard and lists', async ({ context }) => {
  const page = await openConsole(context);
  await captureConsole(page, 'dashboard');
  for (const [name, path] of Object.entries(LIST_PATHS)) {
    await capturePath(page, name, path);
  }
  await capturePath(page, 'no-match', `${LIST_PATHS.visits}?q=nobody`);
  await page.getByRole('button', { name: 'Filters', exact: true }).click();
  await captureConsole(page, 'filters');
});

test('details and forms', async ({ context }) => {
  await runServerCode('Visit.objects.filter(name="Raúl Méndez", status="open").get().id_photo.file.delete()');
  const page = await openConsole(context);
  await captureFirstRecord(page, 'visit', `${LIST_PATHS.visits}?q=raul+mendez`);
  await captureFirstRecord(page, 'visit-conflict', `${LIST_PATHS.visits}?conflict=yes`);
  const parcelId = await runServerCode('print(Reassignment.objects.first().parcel_id)');
  await capturePath(page, 'parcel', `${LIST_PATHS.parcels}${parcelId}/change/`);
  await captureFirstRecord(page, 'call', LIST_PATHS.calls);
  await captureFirstRecord(page, 'pass', `${LIST_PATHS.passes}?q=camila`);
  await capturePath(page, 'pass-form', `${LIST_PATHS.passes}add/`);
  await saveForm(page);
  await expect(page.getByText('This field is required').first()).toBeVisible();
  await captureConsole(page, 'form-errors');
  await captureFirstRecord(page, 'staff-form', LIST_PATHS.staff);
  await captureFirstRecord(page, 'resident', LIST_PATHS.residents);
  await openDialog(page, 'Move out');
  await captureConsole(page, 'move-out');
  await page.goto(page.url().replace('/change/', '/delete/'));
  await captureConsole(page, 'delete-refused');
  await capturePath(page, 'password-change', 'password_change/');
});

test('roster, cards and settings', async ({ context }) => {
  await runServerCode(
    'Resident.objects.filter(name="Carlos Ibáñez").update(name="María Guadalupe de los Ángeles " * 3)',
  );
  const page = await openConsole(context);
  await capturePath(page, 'import', 'complexes/resident/import/');
  await captureRosterPreview(page, 'import-preview', ROSTER_LINES);
  await captureRosterPreview(page, 'import-errors', [...ROSTER_LINES, ',Eva Gil', 'D-403,Leo Paz,leo@,555']);
  await capturePath(page, 'long-names', LIST_PATHS.residents);
  await page.locator('input.action-select[name=_selected_action]').first().check();
  await page.getByText('Marta Salinas').click();
  await captureConsole(page, 'selection-and-account-menu');
  await capturePath(page, 'qr-cards', 'complexes/resident/print_all/');
  await page.pdf({ path: 'output/screenshots/console-qr-cards.pdf', format: 'Letter' });
  await page.emulateMedia({ media: 'print' });
  await page.locator('main').screenshot({ path: 'output/screenshots/console-qr-cards-print.png' });
  await page.emulateMedia({ media: 'screen' });
  await page.goto(CONSOLE_URL);
  await openSection(page, 'Settings');
  await captureConsole(page, 'settings');
  await openDialog(page, 'Pause service');
  await page.getByLabel('Reason that guards will see').fill('Fire drill until noon');
  await captureConsole(page, 'pause');
  await page.getByRole('button', { name: 'Pause service' }).click();
  await expect(page.getByText('The service is paused')).toBeVisible();
  await captureConsole(page, 'paused');
});

test('a new complex and its passwords', async ({ context }) => {
  const page = await openConsole(context, demo.emails.operator);
  await capturePath(page, 'complex-form', 'complexes/complex/add/');
  await createComplex(page, { name: 'Villa Naranjos', adminEmail: 'julia@example.com' });
  await captureConsole(page, 'complexes');
  await capturePath(page, 'dashboard-new', '');
  await capturePath(page, 'residents-empty', LIST_PATHS.residents);
  await captureFirstRecord(page, 'complex-settings', 'complexes/complex/');
  await context.clearCookies();
  await capturePath(page, 'sign-in', '');
  await captureMail(page, 'staff-welcome', 'julia@example.com');
  await openPasswordLink(page, 'julia@example.com');
  await captureConsole(page, 'password-form');
  await submitNewPassword(page, 'orange tree lantern');
  await expect(page.getByText('Your password is saved')).toBeVisible();
  await captureConsole(page, 'password-saved');
  await openPasswordLink(page, 'julia@example.com');
  await captureConsole(page, 'password-link-expired');
  await capturePath(page, 'password-request', 'password/');
  await page.getByLabel('Email').fill(demo.emails.guard);
  await page.getByRole('button', { name: 'Send me a link' }).click();
  await captureMail(page, 'password-reset', demo.emails.guard);
});

test.describe('Spanish', () => {
  test.use({ locale: 'es-MX' });

  test('console', async ({ context }) => {
    const page = await openConsole(context);
    await captureConsole(page, 'es-dashboard');
    await capturePath(page, 'es-visits', LIST_PATHS.visits);
    await captureFirstRecord(page, 'es-resident', LIST_PATHS.residents);
    await captureRosterPreview(page, 'es-import-preview', ROSTER_LINES);
  });
});
