const { chooseUnit, pressButton, signIn } = require('./app');

async function openCallScreen(page, { unitLabel = 'A-101', email } = {}) {
  await signIn(page, email);
  await pressButton(page, 'Call Resident');
  await chooseUnit(page, unitLabel);
}

/** Serves WhatsApp links from the test itself. */
async function stubWhatsApp(context) {
  await context.route('https://wa.me/**', (route) => route.fulfill({ body: 'WhatsApp' }));
}

/** Keeps each page's latest peer connection for `countReceivedAudioPackets`. Call it before the pages load. */
async function trackPeerConnections(context) {
  await context.addInitScript(() => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.latestPeerConnection = this;
      }
    };
  });
}

function countReceivedAudioPackets(page) {
  return page.evaluate(async () => {
    const reports = [...(await window.latestPeerConnection.getStats()).values()];
    return reports.find(({ type, kind }) => type === 'inbound-rtp' && kind === 'audio')?.packetsReceived ?? 0;
  });
}

module.exports = {
  countReceivedAudioPackets,
  openCallScreen,
  stubWhatsApp,
  trackPeerConnections,
};
