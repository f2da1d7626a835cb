const { createApiClient, demo, expect, getButton, pressButton, signIn, test, waitForMail } = require('./support');
const { fillVisitor } = require('./support/access');
const { countReceivedAudioPackets, openCallScreen, stubWhatsApp, trackPeerConnections } = require('./support/calls');
const { openPortal } = require('./support/portal');

// Every demo resident's number is +1 202 555 01xx.
const DEMO_NUMBER_PATTERN = /202\W{0,2}555\W?01\d\d/;

async function expectLatestCall(expectedFields) {
  const apiClient = await createApiClient();
  await expect
    .poll(async () => (await (await apiClient.get('/calls')).json()).results[0])
    .toMatchObject(expectedFields);
}

/** Starts an app call to Ana Ruiz, and returns her portal page once it rings. */
async function ringPortal(page, context) {
  const portalPage = await openPortal(context);
  await openCallScreen(page);
  await pressButton(page, 'App');
  await expect(page.getByText('Ringing…')).toBeVisible();
  return portalPage;
}

test('a plan with WhatsApp only shows that button, and no number anywhere', async ({ page, context }) => {
  await stubWhatsApp(context);
  const responseBodies = [];
  page.on('requestfinished', async (request) => {
    const response = await request.response();
    if (request.resourceType() === 'xhr' && response.status() !== 304) responseBodies.push(response.text());
  });
  await openCallScreen(page, { email: demo.emails.basic, unitLabel: '101' });
  await expect(page.getByRole('button', { name: /^(App|WhatsApp|Phone)$/ })).toHaveText([/WhatsApp/]);

  const whatsAppRequest = context.waitForEvent('request', (request) => request.isNavigationRequest());
  await pressButton(page, 'WhatsApp');
  await pressButton(page, 'Answered');

  await expect(getButton(page, 'Done')).toBeVisible();
  expect((await whatsAppRequest).url()).toBe('https://wa.me/renata.silva');
  await page.removeAllListeners('requestfinished', { behavior: 'wait' });
  const receivedText = [await page.content(), ...(await Promise.all(responseBodies))].join();
  expect(receivedText).toContain('whatsappUrl');
  expect(receivedText).not.toMatch(DEMO_NUMBER_PATTERN);
});

test('an app call carries audio both ways', async ({ page, context }) => {
  await trackPeerConnections(context);
  const portalPage = await ringPortal(page, context);

  await pressButton(portalPage, 'Answer');

  await expect(page.getByText('In call')).toBeVisible();
  await expect.poll(() => countReceivedAudioPackets(page)).toBeGreaterThan(20);
  await expect.poll(() => countReceivedAudioPackets(portalPage)).toBeGreaterThan(20);
  await pressButton(page, 'End');
  await expect(portalPage.getByText('Call ended')).toBeVisible();
  await expectLatestCall({ channel: 'app', outcome: 'answered' });
});

test('closing the portal ends the call for the guard', async ({ page, context }) => {
  const portalPage = await ringPortal(page, context);
  await pressButton(portalPage, 'Answer');
  await expect(page.getByText('In call')).toBeVisible();

  await portalPage.close();

  await expect(page.getByText(/The call lasted/)).toBeVisible({ timeout: 45_000 });
  await expectLatestCall({ channel: 'app', outcome: 'answered' });
});

test('a reloaded portal page rings again', async ({ page, context }) => {
  const portalPage = await ringPortal(page, context);

  await portalPage.reload();

  await expect(portalPage.getByRole('dialog', { name: 'North Gate' })).toBeVisible();
});

test('a declined app call is logged', async ({ page, context }) => {
  const portalPage = await ringPortal(page, context);

  await pressButton(portalPage, 'Decline');

  await expect(page.getByText('The resident declined the call.')).toBeVisible();
  await expectLatestCall({ outcome: 'no_answer', endReason: 'declined' });
});

test('an unanswered app call is logged and mailed, and the other channels are offered', async ({ page, context }) => {
  const portalPage = await ringPortal(page, context);

  await expect(page.getByText('Nobody picked up.')).toBeVisible({ timeout: 45_000 });

  await expect(getButton(page, 'Phone')).toBeEnabled();
  await expect(portalPage.getByText('Missed call')).toBeVisible();
  await expectLatestCall({ outcome: 'no_answer', endReason: 'not_answered' });
  expect((await waitForMail('Missed call from the gatehouse')).text).toContain('North Gate');
});

test('a phone call rings the gate, then connects the resident', async ({ page }) => {
  await openCallScreen(page);

  await pressButton(page, 'Phone');

  await expect(page.getByText('Pick up the gate phone')).toBeVisible();
  await expect(page.getByText('In call')).toBeVisible();
  await pressButton(page, 'End');
  await expectLatestCall({ residentName: 'Ana Ruiz', channel: 'phone', outcome: 'answered' });
});

test('a busy phone is logged as no answer', async ({ page }) => {
  await openCallScreen(page, { unitLabel: 'C-110' });
  await page.getByRole('radio', { name: /^Sofía Herrera/ }).click();

  await pressButton(page, 'Phone');

  await expect(page.getByText('The resident is on another call.')).toBeVisible();
  await expectLatestCall({ outcome: 'no_answer', endReason: 'busy' });
});

test('a call from the Access Form returns to the unsaved form', async ({ page, context }) => {
  await stubWhatsApp(context);
  await signIn(page);
  await fillVisitor(page, { name: 'Nora Castillo' });

  await page.getByRole('button', { name: /^Call/ }).click();
  await pressButton(page, 'WhatsApp');
  await pressButton(page, 'Answered');
  await pressButton(page, 'Done');

  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Nora Castillo');
});
