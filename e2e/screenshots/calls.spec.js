const { API_URL, chooseUnit, pressButton, runServerCode, signIn, test } = require('../support');
const { openCallScreen, stubWhatsApp } = require('../support/calls');
const { openPortal } = require('../support/portal');
const { captureWithText } = require('../support/screenStates');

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
  await pressButton(page, 'Call Resident');
  await captureWithText(page, 'call-recent', 'Leila Haddad');
  await chooseUnit(page, 'A-101');
  await captureWithText(page, 'call-setup', /Answered \w+ at/);
  await denyMicrophoneOnce(page);
  await pressButton(page, 'App');
  await captureWithText(page, 'call-microphone-denied', 'Microphone is off');
  await pressButton(page, 'Cancel');
  await page.getByRole('radio', { name: /^Luis Ruiz/ }).click();
  await captureWithText(page, 'call-channels-unavailable', 'no username on file');
  await chooseUnit(page, 'C-209');
  await captureWithText(page, 'call-no-contact', 'No contact on file');
  await chooseUnit(page, 'C-312');
  await captureWithText(page, 'call-no-residents', 'Nobody is registered');
  await chooseUnit(page, 'B-202');
  await pressButton(page, 'WhatsApp');
  await captureWithText(page, 'call-whatsapp-long-name', 'How did the call go?');
  await pressButton(page, 'Back');
  await captureWithText(page, 'call-unreported-long-name', 'Log result');
  await context.setOffline(true);
  await chooseUnit(page, 'A-103');
  await captureWithText(page, 'call-offline', 'Connection needed');
});

test('recent calls while loading, failing and empty', async ({ page }) => {
  await signIn(page);
  const firstRoute = new Promise((resolve) => page.route(`${API_URL}/calls`, resolve, { times: 1 }));
  await pressButton(page, 'Call Resident');
  await captureWithText(page, 'call-recent-loading', 'Recent calls');
  await (await firstRoute).fulfill({ status: 500, json: {} });
  await captureWithText(page, 'call-recent-error', 'Retry');
  await runServerCode('CallRecord.objects.all().delete()');
  await pressButton(page, 'Retry');
  await captureWithText(page, 'call-recent-empty', 'No calls yet');
});

test('an app call, in the app and in the portal', async ({ page, context }) => {
  const portalPage = await openPortal(context);
  await openCallScreen(page);
  await pressButton(page, 'App');
  await captureWithText(page, 'call-ringing', 'Ringing…');
  await captureWithText(portalPage, 'portal-call-ringing', 'Incoming call');
  await pressButton(page, 'End');
  await captureWithText(page, 'call-no-answer', 'You hung up');
  await captureWithText(portalPage, 'portal-call-missed', 'Missed call');
  await pressButton(page, 'App');
  await denyMicrophoneOnce(portalPage);
  await pressButton(portalPage, 'Answer');
  await captureWithText(portalPage, 'portal-call-microphone-denied', 'Allow the microphone');
  await pressButton(portalPage, 'Answer');
  await page.getByRole('switch', { name: 'Mute' }).click();
  await captureWithText(page, 'call-connected', 'In call');
  await captureWithText(portalPage, 'portal-call-connected', 'In call');
  await pressButton(portalPage, 'Hang up');
  await captureWithText(page, 'call-answered', 'The call lasted');
});

test('a phone call', async ({ page }) => {
  await openCallScreen(page, { unitLabel: 'A-102' });
  await pressButton(page, 'Phone');
  await captureWithText(page, 'call-phone-gate', 'Pick up the gate phone');
  await captureWithText(page, 'call-failed', 'The phone company');
});

test('in Spanish', async ({ page }) => {
  await signIn(page);
  await pressButton(page, 'Profile');
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.goto('/call');
  await page
    .getByRole('button', { name: /Tomás Vega/ })
    .first()
    .click();
  await captureWithText(page, 'call-setup-spanish', 'sin nombre de usuario');
  await pressButton(page, 'App');
  await captureWithText(page, 'call-dialing-spanish', 'Llamando…');
  await captureWithText(page, 'call-portal-closed-spanish', 'no tiene abierto el portal');
});
