const { expect } = require('@playwright/test');

const { API_URL } = require('./environment');

const CONNECT_PACKET_PREFIX = '40';

/**
 * Routes the sockets of `target`, a page or a context, through the returned proxy. Call it before a page loads.
 * A frame from the server is lost while `proxy.dropsFrame(frame)` is true.
 */
async function interceptSockets(target) {
  const connectedSockets = [];
  const proxy = {
    isReachable: true,
    dropsFrame: () => false,
    waitForSocket: () => expect.poll(() => connectedSockets.length, { timeout: 30_000 }).toBeGreaterThan(0),
    async disconnect() {
      proxy.isReachable = false;
      await Promise.all(connectedSockets.splice(0).map((socket) => socket.close()));
    },
    restore() {
      proxy.isReachable = true;
    },
  };

  await target.routeWebSocket(/socket\.io/, (socket) => {
    if (!proxy.isReachable) return socket.close();
    socket.connectToServer().onMessage((frame) => {
      if (frame.startsWith(CONNECT_PACKET_PREFIX)) connectedSockets.push(socket);
      if (!proxy.dropsFrame(frame)) socket.send(frame);
    });
  });
  return proxy;
}

/** Like `interceptSockets`, but a disconnected proxy also fails the HTTP requests of `page`. */
async function interceptNetwork(page) {
  const proxy = await interceptSockets(page);
  await page.route(`${API_URL}/**`, (route) => (proxy.isReachable ? route.fallback() : route.abort()));
  return proxy;
}

module.exports = { interceptNetwork, interceptSockets };
