const { createApiClient, demo, expect, openTab, runServerCode, scanWithReader, signIn, test } = require('./support');
const { fillVisitor } = require('./support/access');
const { interceptNetwork } = require('./support/network');
const { openPortal, sendPortalMessage } = require('./support/portal');
const { LIVE_TIMEOUT, setComplexStatus } = require('./support/realtime');

async function signInWithSocket(page) {
  const proxy = await interceptNetwork(page);
  await signIn(page);
  await proxy.waitForSocket();
  return proxy;
}

test('a pause shows Service Paused, and the half-filled form survives it', async ({ page }) => {
  await signInWithSocket(page);
  await fillVisitor(page, { name: 'Nadia Karim' });

  await setComplexStatus('paused', 'Contract renewal in progress.');

  await expect(page.getByRole('heading', { name: 'Service paused' })).toBeVisible(LIVE_TIMEOUT);
  await expect(page.getByText('Contract renewal in progress.')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText([/Retry/, /Sign out/]);

  await setComplexStatus('active');

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Nadia Karim', LIVE_TIMEOUT);
  await page.getByRole('button', { name: 'Save entry' }).click();
  await openTab(page, 'Access');
  await expect(page.getByRole('button', { name: /Nadia Karim/ }).first()).toBeVisible();
});

test('a record queued before a pause is sent when service resumes', async ({ page }) => {
  const proxy = await signInWithSocket(page);
  await fillVisitor(page, { name: 'Nadia Karim' });
  await proxy.disconnect();
  await page.getByRole('button', { name: 'Save entry' }).click();
  await setComplexStatus('paused');
  proxy.restore();
  await expect(page.getByText('1 unsent record are kept on this device')).toBeVisible();

  await setComplexStatus('active');

  const apiClient = await createApiClient();
  await expect.poll(async () => (await (await apiClient.get('/visits?q=nadia')).json()).results).toHaveLength(1);
});

test("a revoked pass reaches a connected device's offline list", async ({ page }) => {
  const proxy = await signInWithSocket(page);
  const revocationResponse = page.waitForResponse(async (response) => {
    if (!response.url().includes('/passes')) return false;
    const { results } = await response.json();
    return results.some(({ guestName, status }) => guestName === 'Camila Torres' && status === 'revoked');
  });

  await runServerCode(`
from garita.passes.services import revoke_pass
revoke_pass(guest_pass=Pass.objects.get(token="${demo.tokens.singleUse}"))`);
  await revocationResponse;
  await proxy.disconnect();
  await scanWithReader(page, demo.tokens.singleUse);

  await expect(page.getByRole('heading', { name: 'Revoked' })).toBeVisible();
  await expect(page.getByText('Offline check')).toBeVisible();
});

test('the app reconnects after a server outage, and shows the message that arrived meanwhile', async ({
  context,
  page,
}) => {
  const proxy = await signInWithSocket(page);
  await proxy.disconnect();
  await expect(page.getByText('Offline', { exact: true }).first()).toBeVisible();
  await sendPortalMessage(await openPortal(context), 'A taxi is coming for me');

  proxy.restore();

  await proxy.waitForSocket();
  await expect(page.getByRole('tab', { name: 'Chat, 3 unread messages' })).toBeVisible();
  await expect(page.getByText('Online', { exact: true })).toBeVisible();
});

test('disabling the account signs a connected guard out', async ({ page }) => {
  await signInWithSocket(page);

  await runServerCode(`
staff = Staff.objects.get(user__email="${demo.emails.guard}")
staff.active = False
staff.save()`);

  await expect(page.getByText('Your session ended')).toBeVisible(LIVE_TIMEOUT);
});

test('the fake PushService emits a test notification', async ({ page }) => {
  await signIn(page);

  await page.evaluate(() => globalThis.emitTestNotification());

  await expect(page.getByText('This is a test notification')).toBeVisible();
});
