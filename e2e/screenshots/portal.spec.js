const { captureScreen, demo, expect, runServerCode, test, waitForMail } = require('../support');
const { openPortal, PORTAL_URL, registerEntry, requestSignInLink, sendGateMessages } = require('../support/portal');

const PAGE_PATHS = {
  home: '',
  parcels: 'parcels/',
  passes: 'passes/',
  'pass-form': 'passes/new/',
  chat: 'chat/',
  settings: 'settings/',
};

async function capturePages(page, variant, names = Object.keys(PAGE_PATHS)) {
  for (const name of names) {
    await page.goto(PORTAL_URL + PAGE_PATHS[name]);
    await captureScreen(page, `portal-${name}-${variant}`);
  }
}

test('portal sign-in', async ({ page }) => {
  await page.goto(PORTAL_URL);
  await captureScreen(page, 'portal-sign-in');
  await requestSignInLink(page, 'ana.ruiz');
  await expect(page.getByText('Enter a valid email address.')).toBeVisible();
  await captureScreen(page, 'portal-sign-in-invalid');
  for (let requestCount = 0; requestCount < 5; requestCount += 1) {
    await requestSignInLink(page, 'ana.ruiz@example.com');
    await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  }
  await captureScreen(page, 'portal-sign-in-sent');
  await requestSignInLink(page, 'ana.ruiz@example.com');
  await expect(page.getByText('Too many attempts')).toBeVisible();
  await captureScreen(page, 'portal-sign-in-throttled');
  await page.goto(`${PORTAL_URL}sign-in/confirm/#expired`);
  await captureScreen(page, 'portal-sign-in-confirm');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('already used or has expired')).toBeVisible();
  await captureScreen(page, 'portal-sign-in-expired');
});

test('portal pages', async ({ context }) => {
  await sendGateMessages(['Your taxi is here']);
  const page = await openPortal(context);
  await capturePages(page, 'default');

  await page.getByLabel('WhatsApp username').fill('ana.2025550100');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('fewer than 7 digits')).toBeVisible();
  await captureScreen(page, 'portal-settings-invalid');
  await page.getByRole('button', { name: 'Replace my QR' }).click();
  await captureScreen(page, 'portal-settings-replace-qr');
  await page.goto(PORTAL_URL + PAGE_PATHS.parcels);
  await page.getByRole('button', { name: 'Show my QR to collect' }).click();
  await captureScreen(page, 'portal-parcels-qr');

  await runServerCode('Complex.objects.update(language="es")');
  await capturePages(page, 'spanish');
});

test('portal pages with long names and 130% text', async ({ context }) => {
  const page = await openPortal(context);
  await sendGateMessages([`Tracking ${'0123456789'.repeat(8)} is here`]);
  await runServerCode(`
name = "Maximiliana-Guadalupe de la Santísima Trinidad Fernández de Córdoba y Villaseñor"
Resident.objects.filter(unit__label="A-101").update(name=name)
Pass.objects.filter(token="${demo.tokens.singleUse}").update(guest_name=name)
Unit.objects.filter(label="A-101").update(label="Torre Jacarandas Poniente, Penthouse 2401")
Complex.objects.update(name="Conjunto Residencial Hacienda de los Olivos del Pedregal")`);
  const devToolsSession = await context.newCDPSession(page);
  await devToolsSession.send('Page.setFontSizes', { fontSizes: { standard: 21 } });
  await capturePages(page, 'long');
});

test('portal pages that are empty, outside the plan or paused', async ({ context }) => {
  const qrToken = await runServerCode(`
unit = Unit.objects.get(label="C-312")
print(Resident.objects.create(unit=unit, name="Nora Beltrán", email="nora@example.com").qr_token)`);
  const page = await openPortal(context, qrToken);
  await capturePages(page, 'empty', ['home', 'parcels', 'passes', 'chat']);
  await runServerCode('Complex.objects.update(plan_parcels=False, plan_chat=False)');
  await capturePages(page, 'limited-plan', ['home', 'chat']);
  await runServerCode(`
Complex.objects.update(status="paused", pause_reason="Contract renewal in progress. Please call the office.")`);
  await capturePages(page, 'paused', ['home']);
});

test('error pages', async ({ page }) => {
  // The development server answers with Django's debug pages, so the templates are rendered directly.
  for (const name of ['400', '403', '403_csrf', '404', '500']) {
    const body = await runServerCode(`
from django.template.loader import render_to_string
print(render_to_string("${name}.html"))`);
    await page.goto(PORTAL_URL);
    await page.setContent(body);
    await captureScreen(page, `portal-error-${name}`);
  }
});

test('portal mails', async ({ page }) => {
  await runServerCode(`
from garita.portal.services.sign_in import invite_resident, send_sign_in_links
invite_resident(resident=Resident.objects.get(name="Ana Ruiz"))
send_sign_in_links(email="ana.ruiz@example.com")`);
  await registerEntry(demo.tokens.singleUse);
  const subjects = {
    invitation: 'Welcome to the resident portal of Los Olivos',
    'sign-in': 'Your sign-in link for A-101',
    arrival: 'Camila Torres has arrived',
  };
  for (const [name, subject] of Object.entries(subjects)) {
    await page.setContent((await waitForMail(subject)).html);
    await captureScreen(page, `mail-${name}`);
  }
});
