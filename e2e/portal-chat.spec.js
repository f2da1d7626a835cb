const { expect, runServerCode, test } = require('./support');
const { submitMessage } = require('./support/chat');
const { interceptSockets } = require('./support/network');
const { getPortalMessage, openPortal, openPortalPage, sendGateMessages } = require('./support/portal');

async function openChat(context) {
  const socketProxy = await interceptSockets(context);
  const page = await openPortal(context);
  await openPortalPage(page, 'chat/');
  return { page, socketProxy };
}

test('shows a message of the gate on the home page until the chat is opened', async ({ context }) => {
  const page = await openPortal(context);
  const chatLink = page.getByRole('link', { name: /Message the gatehouse/ });

  await sendGateMessages(['Your taxi is here']);
  await expect(chatLink).toContainText(/Your taxi is here\s+\d+ unread/);

  await openPortalPage(await context.newPage(), 'chat/');
  await expect(chatLink).not.toContainText('unread');
});

test('stores one message when its acknowledgement is lost and the resident retries', async ({ context }) => {
  const { page, socketProxy } = await openChat(context);
  socketProxy.dropsFrame = (frame) => frame.includes('Leave it at the gate');
  await page.route('**/chat/messages/', (route) => route.abort());
  await submitMessage(page, 'Leave it at the gate');
  await expect(page.getByText('Not sent')).toBeVisible();

  socketProxy.dropsFrame = () => false;
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getPortalMessage(page, 'Leave it at the gate').getByText('Sent', { exact: true })).toBeVisible();
  expect(await runServerCode('print(Message.objects.filter(text="Leave it at the gate").count())')).toBe('1');
});

test('offers Retry for a message that was unsent when the page closed', async ({ context }) => {
  const { page } = await openChat(context);
  await page.route('**/chat/messages/', (route) => route.abort());
  await runServerCode('Complex.objects.update(plan_chat=False)');
  await submitMessage(page, 'Leave it at the gate');
  await expect(page.getByText('Not sent')).toBeVisible();
  await runServerCode('Complex.objects.update(plan_chat=True)');
  await page.unrouteAll();

  await openPortalPage(page, 'chat/');
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getPortalMessage(page, 'Leave it at the gate')).toContainText('· Sent');
});

test('shows the messages that arrived while the connection was down', async ({ context }) => {
  const { page, socketProxy } = await openChat(context);
  await socketProxy.disconnect();
  await expect(page.getByText('Connection needed')).toBeVisible();
  await sendGateMessages(['Your taxi is here']);

  socketProxy.restore();

  await expect(getPortalMessage(page, 'Your taxi is here')).toBeInViewport();
  await expect(page.getByText('Connection needed')).toBeHidden();
});

test('loads older messages in order', async ({ context }) => {
  const texts = Array.from({ length: 65 }, (_, index) => `Notice ${index}`);
  await sendGateMessages(texts);
  const { page } = await openChat(context);
  await expect(page.getByText(/^Notice/)).toHaveCount(30);

  await page.getByRole('button', { name: 'Show earlier' }).click();
  await page.getByRole('button', { name: 'Show earlier' }).click();

  await expect(page.getByText(/^Notice/)).toHaveText(texts);
  await expect(page.getByRole('button', { name: 'Show earlier' })).toBeHidden();
});

test('sends a PNG image as a downscaled photo', async ({ context }) => {
  const { page } = await openChat(context);
  await page.setViewportSize({ width: 2000, height: 1000 });
  const file = { name: 'screen.png', mimeType: 'image/png', buffer: await page.screenshot() };

  await page.getByLabel('Attach a photo').setInputFiles(file);
  await expect(page.getByText('Photo attached')).toBeVisible();
  await submitMessage(page, 'This is the van');

  const photo = getPortalMessage(page, 'This is the van').getByRole('img');
  await expect(photo).toHaveAttribute('src', /^\/portal\/chat\/photos\//);
  await expect(photo).toHaveJSProperty('naturalWidth', 1600);
});

test('keeps the draft across a reload', async ({ context }) => {
  const { page } = await openChat(context);
  await page.getByRole('textbox', { name: 'Message' }).fill('My plumber arrives at');

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('My plumber arrives at');
});

test('shows markup in sent and received messages as text', async ({ context }) => {
  const markup = '<script>console.error(1)</script><img src=x onerror=console.error(2)>';
  const { page } = await openChat(context);

  await submitMessage(page, markup);
  await sendGateMessages([markup]);

  await expect(page.getByText(markup, { exact: true })).toHaveCount(2);
  await expect(page.locator('main script, img[src=x]')).toHaveCount(0);
});
