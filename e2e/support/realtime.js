const { expect } = require('@playwright/test');

const { API_URL } = require('./environment');
const { runServerCode } = require('./server');

const CONNECT_PACKET_PREFIX = '40';
// The product's limit for a live notice. It is also shorter than the poll, so only the socket can meet it.
const LIVE_TIMEOUT = { timeout: 5000 };

function setComplexStatus(status, reason = '') {
  return runServerCode(`
complex = Complex.objects.get(name="Los Olivos")
complex.status, complex.pause_reason = ${JSON.stringify([status, reason])}
complex.save()`);
}

/**
 * Routes the requests and sockets of `page` through the returned link. Call it before the page loads.
 * While `link.dropsFrame(frame)` is true, that frame from the server is lost.
 */
async function interceptLink(page) {
  let isDown = false;
  let connectedSocket = null;
  const link = {
    dropsFrame: () => false,
    waitForSocket: () => expect.poll(() => connectedSocket !== null, { timeout: 30_000 }).toBe(true),
    async disconnect() {
      isDown = true;
      await connectedSocket.close();
      connectedSocket = null;
    },
    restore() {
      isDown = false;
    },
  };

  await page.route(`${API_URL}/**`, (route) => (isDown ? route.abort() : route.fallback()));
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (isDown) return socket.close();
    socket.connectToServer().onMessage((frame) => {
      if (frame.startsWith(CONNECT_PACKET_PREFIX)) connectedSocket = socket;
      if (!link.dropsFrame(frame)) socket.send(frame);
    });
  });
  return link;
}

async function openThread(page, unitLabel) {
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: `${unitLabel},` }).click();
  await expect(page.getByRole('log')).toBeVisible();
}

async function sendGateMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

module.exports = { interceptLink, LIVE_TIMEOUT, openThread, sendGateMessage, setComplexStatus };
