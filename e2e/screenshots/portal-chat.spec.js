const { captureScreen, expect, runServerCode, test } = require('../support');
const { submitMessage } = require('../support/chat');
const { interceptSockets } = require('../support/network');
const { getPortalMessage, openPortal, openPortalPage, sendGateMessages } = require('../support/portal');

test('portal chat', async ({ context }) => {
  const photoPath = await runServerCode(
    'print(Visit.objects.exclude(vehicle_photo=None).first().vehicle_photo.file.path)',
  );
  const socketProxy = await interceptSockets(context);
  const page = await openPortal(context);
  await openPortalPage(page, 'chat/');
  const message = getPortalMessage(page, 'My plumber drives this car');

  await page.getByLabel('Attach a photo').setInputFiles(__filename);
  await expect(page.getByText('That file is not a photo')).toBeVisible();
  await captureScreen(page, 'portal-chat-invalid-photo');
  await page.getByLabel('Attach a photo').setInputFiles(photoPath);
  await expect(page.getByText('Photo attached')).toBeVisible();
  await captureScreen(page, 'portal-chat-attachment');

  const uploadRoutePromise = new Promise((resolve) => page.route('**/chat/photos/', resolve));
  await submitMessage(page, 'My plumber drives this car');
  await captureScreen(page, 'portal-chat-sending');
  await (await uploadRoutePromise).abort();
  await expect(page.getByText('Not sent')).toBeVisible();
  await captureScreen(page, 'portal-chat-failed');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(message).toContainText('· Sent');
  await message.getByRole('button', { name: 'Photo' }).click();
  await captureScreen(page, 'portal-chat-photo');
  await page.getByRole('button', { name: 'Close' }).click();

  await socketProxy.disconnect();
  await expect(page.getByText('Connection needed')).toBeVisible();
  await captureScreen(page, 'portal-chat-offline');

  await sendGateMessages(Array.from({ length: 31 }, (_, index) => `Reminder ${index + 1}`));
  socketProxy.restore();
  await page.route('**/before/**', (route) => route.abort());
  await page.getByRole('button', { name: 'Show earlier' }).click();
  await page.getByText('Could not load earlier messages').scrollIntoViewIfNeeded();
  await captureScreen(page, 'portal-chat-older-error');
});
