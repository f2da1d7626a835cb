const { API_URL, captureScreen, expect, runServerCode, signIn, test } = require('../support');
const { getButton, openCallScreen, stubWhatsApp } = require('../support/calls');
const { chooseUnit } = require('../support/parcels');
const { openPortal } = require('../support/portal');

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, name);
}

/** Makes the page's next request for the microphone fail. */
function denyMicrophoneOnce(page) {
  return page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      delete navigator.mediaDevices.getUserMedia;
      throw new DOMException('Permission denied', 'NotAllowedError');
    };
  });
}

test('choosing a resident', async ({ page, context }) => {
  await runServerCode(
    'Resident.objects.filter(name="Priya Nair").update(name="María de los Ángeles Fernández de Córdoba y Villaseñor Echeverría")',
  );
  await stubWhatsApp(context);
  await signIn(page);
  await getButton(page, 'Call Resident').click();
  await captureWithText(page, 'Leila Haddad', 'call-recent');
  await chooseUnit(page, 'A-101');
  await captureWithText(page, /Answered \w+ at/, 'call-setup');
  await denyMicrophoneOnce(page);
  await getButton(page, 'App').click();
  await captureWithText(page, 'Microphone is off', 'call-microphone-denied');
  await getButton(page, 'Cancel').click();
  await page.getByRole('radio', { name: /^Luis Ruiz/ }).click();
  await captureWithText(page, 'no username on file', 'call-channels-unavailable');
  await chooseUnit(page, 'C-209');
  await captureWithText(page, 'No contact on file', 'call-no-contact');
  await chooseUnit(page, 'C-312');
  await captureWithText(page, 'Nobody is registered', 'call-no-residents');
  await chooseUnit(page, 'B-202');
  await getButton(page, 'WhatsApp').click();
  await captureWithText(page, 'How did the call go?', 'call-whatsapp-long-name');
  await getButton(page, 'Back').click();
  await captureWithText(page, 'Log result', 'call-unreported-long-name');
  await context.setOffline(true);
  await chooseUnit(page, 'A-103');
  await captureWithText(page, 'Connection needed', 'call-offline');
});

test('recent calls while loading, failing and empty', async ({ page }) => {
  await signIn(page);
  const firstRoute = new Promise((resolve) => page.route(`${API_URL}/calls`, resolve, { times: 1 }));
  await getButton(page, 'Call Resident').click();
  await captureWithText(page, 'Recent calls', 'call-recent-loading');
  await (await firstRoute).fulfill({ status: 500, json: {} });
  await captureWithText(page, 'Retry', 'call-recent-error');
  await runServerCode('CallRecord.objects.all().delete()');
  await getButton(page, 'Retry').click();
  await captureWithText(page, 'No calls yet', 'call-recent-empty');
});

test('an app call, in the app and in the portal', async ({ page, context }) => {
  const portalPage = await openPortal(context);
  await openCallScreen(page);
  await getButton(page, 'App').click();
  await captureWithText(page, 'Ringing…', 'call-ringing');
  await captureWithText(portalPage, 'Incoming call', 'portal-call-ringing');
  await getButton(page, 'End').click();
  await captureWithText(page, 'You hung up', 'call-no-answer');
  await captureWithText(portalPage, 'Missed call', 'portal-call-missed');
  await getButton(page, 'App').click();
  await denyMicrophoneOnce(portalPage);
  await getButton(portalPage, 'Answer').click();
  await captureWithText(portalPage, 'Allow the microphone', 'portal-call-microphone-denied');
  await getButton(portalPage, 'Answer').click();
  await page.getByRole('switch', { name: 'Mute' }).click();
  await captureWithText(page, 'In call', 'call-connected');
  await captureWithText(portalPage, 'In call', 'portal-call-connected');
  await getButton(portalPage, 'Hang up').click();
  await captureWithText(page, 'The call lasted', 'call-answered');
});

test('a phone call', async ({ page }) => {
  await openCallScreen(page, { unitLabel: 'A-102' });
  await getButton(page, 'Phone').click();
  await captureWithText(page, 'Pick up the gate phone', 'call-phone-gate');
  await captureWithText(page, 'The phone company', 'call-failed');
});

test('in Spanish', async ({ page }) => {
  await signIn(page);
  await getButton(page, 'Profile').click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.goto('/call');
  await page
    .getByRole('button', { name: /Tomás Vega/ })
    .first()
    .click();
  await captureWithText(page, 'sin nombre de usuario', 'call-setup-spanish');
  await getButton(page, 'App').click();
  await captureWithText(page, 'Llamando…', 'call-dialing-spanish');
  await captureWithText(page, 'no tiene abierto el portal', 'call-portal-closed-spanish');
});
