const { API_URL, captureScreen, expect, openTab, runServerCode, signIn, test, VIEWPORTS } = require('../support');
const { openThread, submitMessage } = require('../support/chat');
const { interceptNetwork } = require('../support/network');
const { pressShutter } = require('../support/photos');
const { setComplexStatus } = require('../support/realtime');
const { captureListStates } = require('../support/screenStates');

const LONG_UNIT_LABEL = 'Torre Jacarandas Norte, Penthouse 1204-B (segunda sección)';
const LONG_NAME = 'María Guadalupe de los Ángeles Fernández de Córdoba y Villaseñor';
const LONG_TEXT = 'The movers come on Saturday with two trucks and will need the service lift all morning. '.repeat(11);

test('Chat', async ({ page }) => {
  const proxy = await interceptNetwork(page);
  await signIn(page);
  await openTab(page, 'Chat');
  await expect(page.getByText('Thank you!')).toBeVisible();
  await captureScreen(page, 'chat');

  await openThread(page, 'B-202');
  await captureScreen(page, 'chat-thread');

  await page.getByRole('button', { name: 'Back' }).click();
  await openThread(page, 'C-305');
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await pressShutter(page);
  await expect(page.getByText('Photo attached')).toBeVisible();
  await captureScreen(page, 'chat-thread-photo');

  await page.route(`${API_URL}/chat/**`, () => {});
  proxy.dropsFrame = (frame) => frame.includes('Is this the car?');
  await submitMessage(page, 'Is this the car?');
  await expect(page.getByText(/· Sending…$/)).toBeVisible();
  await captureScreen(page, 'chat-thread-sending');

  await proxy.disconnect();
  await expect(page.getByText(/· Not sent$/)).toBeVisible();
  await expect(page.getByText(/Try again\.$/i)).toBeHidden();
  await captureScreen(page, 'chat-thread-offline');
});

test('Chat on a tablet, and a new thread', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Chat');
  await page.getByRole('button', { name: 'New Chat' }).click();
  await page.getByRole('radio', { name: /A-102/ }).click();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'chat-thread-empty');

  await page.route(`${API_URL}/chat/threads/*/messages`, (route) => route.fulfill({ status: 500, json: {} }));
  await page.reload();
  await expect(page.getByText('Could not load this')).toBeVisible();
  await captureScreen(page, 'chat-thread-error');

  await page.unrouteAll();
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await page.goto('/chat');
  await openThread(page, 'A-101');
  await captureScreen(page, 'chat-selected');
});

test('Chat with long names and messages', async ({ page }) => {
  await runServerCode(`
Unit.objects.filter(label="B-202").update(label="${LONG_UNIT_LABEL}")
Resident.objects.filter(name="Priya Nair").update(name="${LONG_NAME}")
Message.objects.filter(text__startswith="My plumber").update(text="${LONG_TEXT.slice(0, 176)}${'W'.repeat(60)}")`);
  await signIn(page);
  await openTab(page, 'Chat');
  await expect(page.getByText('Thank you!')).toBeVisible();
  await captureScreen(page, 'chat-long');

  await openThread(page, LONG_UNIT_LABEL);
  await page.getByRole('textbox', { name: 'Message' }).fill(LONG_TEXT);
  await captureScreen(page, 'chat-thread-long');
});

test('Chat without rows', async ({ page }) => {
  await signIn(page);
  await captureListStates(page, { name: 'chat', apiPath: '/chat/threads', emptyTitle: 'No conversations yet' });
});

test('Service Paused', async ({ page }) => {
  await signIn(page);
  await setComplexStatus('paused', 'Contract renewal in progress. Please call the administration office.');
  await expect(page.getByRole('heading', { name: 'Service paused' })).toBeVisible();
  await captureScreen(page, 'service-paused');
});

test('Chat and Service Paused in Spanish', async ({ page }) => {
  await signIn(page);
  await page.goto('/profile');
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.goto('/chat');
  await expect(page.getByText('Tú: Your parcel is at the gate')).toBeVisible();
  await captureScreen(page, 'chat-spanish');

  await openThread(page, 'A-101');
  await captureScreen(page, 'chat-thread-spanish');

  await setComplexStatus('paused');
  await expect(page.getByRole('heading', { name: 'Servicio en pausa' })).toBeVisible();
  await captureScreen(page, 'service-paused-spanish');
});
