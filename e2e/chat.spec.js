const { demo, expect, openTab, runServerCode, signIn, test, VIEWPORTS } = require('./support');
const { openThread, submitMessage } = require('./support/chat');
const { interceptNetwork } = require('./support/network');
const { pressShutter } = require('./support/photos');
const { getPortalMessage, openPortal, openPortalPage, sendPortalMessage } = require('./support/portal');
const { LIVE_TIMEOUT } = require('./support/realtime');

test("a resident's message shows the Home banner and badge, and opening the thread clears them", async ({
  context,
  page,
}) => {
  await signIn(page);
  await page.getByRole('button', { name: 'B-202 · 2 new messages' }).click();
  await expect(page.getByRole('log')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
  const banner = page.getByRole('button', { name: 'A-101 · 1 new message' });

  await sendPortalMessage(await openPortal(context), 'A taxi is coming for me');

  await expect(banner).toContainText('A taxi is coming for me', LIVE_TIMEOUT);
  await expect(page.getByRole('tab', { name: 'Chat, 1 unread message' })).toBeVisible(LIVE_TIMEOUT);

  await banner.click();
  await expect(page.getByRole('log')).toContainText('A taxi is coming for me');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
  await expect(banner).toBeHidden();
});

test('opening a thread clears the badge at the other gate', async ({ browser, page }) => {
  const southGatePage = await browser.newPage();
  await signIn(southGatePage, demo.emails.senior);
  await expect(southGatePage.getByRole('tab', { name: 'Chat, 2 unread messages' })).toBeVisible();
  await signIn(page);

  await openThread(page, 'B-202');

  await expect(southGatePage.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible(LIVE_TIMEOUT);
  await southGatePage.close();
});

test("a guard's photo message reaches the portal and is then marked as read", async ({ context, page }) => {
  const portalPage = await openPortal(context, demo.tokens.residentB202);
  await signIn(page);
  await openThread(page, 'B-202');
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await pressShutter(page);
  await expect(page.getByText('Photo attached')).toBeVisible();

  await submitMessage(page, 'Is this your plumber?');
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await openPortalPage(portalPage, 'chat/');

  const photo = getPortalMessage(portalPage, 'Is this your plumber?').locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  await expect(page.getByText(/· Read$/)).toHaveCount(2);
});

test('a message whose ack is lost is sent again and stored once', async ({ page }) => {
  const proxy = await interceptNetwork(page);
  await signIn(page);
  await openThread(page, 'A-207');
  const replyFrames = [];
  // The first attempt is answered by an ack and by a message:new event.
  proxy.dropsFrame = (frame) => frame.includes('You are welcome') && replyFrames.push(frame) <= 2;

  await submitMessage(page, 'You are welcome');

  await expect.poll(() => replyFrames).toHaveLength(3);
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await expect(page.getByRole('log').getByText('You are welcome')).toHaveCount(1);
  expect(await runServerCode('print(Message.objects.filter(text="You are welcome").count())')).toBe('1');
});

test("markup in a resident's name and message stays text in the app", async ({ context, page }) => {
  const markup = '<script>alert(1)</script>';
  await runServerCode(`Resident.objects.filter(name="Ana Ruiz").update(name="${markup}")`);
  await sendPortalMessage(await openPortal(context), `${markup} hello`);

  await signIn(page);
  await openThread(page, 'A-101');

  await expect(page.getByRole('log').getByText(`${markup} hello`)).toBeVisible();
  await expect(page.getByRole('log').getByText(`${markup} ·`)).toBeVisible();
});

test('on a tablet, a guard starts a thread beside the list and keeps its draft through a rotation', async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await signIn(page);
  await openTab(page, 'Chat');
  await page.getByRole('button', { name: 'New Chat' }).click();
  await page.getByRole('radio', { name: /A-102/ }).click();
  await page.getByRole('button', { name: 'Your visitor is here' }).click();

  await page.setViewportSize(VIEWPORTS.tabletPortrait);
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByRole('button', { name: 'A-102, You: Your visitor is here' })).toBeVisible();
  await expect(page.getByRole('log')).toContainText('Your visitor is here');
});

test('scrolling up loads earlier messages', async ({ page }) => {
  await runServerCode(`
from uuid import uuid4
from garita.chat.services import send_message
resident = Resident.objects.get(name="Priya Nair")
for index in range(70):
    send_message(message_id=uuid4(), thread_id=resident.unit.chat_thread.id, author=resident, text=f"Note {index}")`);
  await signIn(page);
  await openThread(page, 'B-202');
  await expect(page.getByRole('log').getByText('Note 69')).toBeInViewport();

  await page.getByRole('log').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(page.getByText('Has anything come for me?')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
