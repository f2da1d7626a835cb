import { act } from '@testing-library/react-native';

const { resetServer, server } = require('socket.io-client');

beforeEach(resetServer);

function applyChange(change) {
  return act(async () => {
    change();
    await jest.advanceTimersByTimeAsync(1);
  });
}

/** The server's end of the app's socket. */
export const fakeSocket = {
  isConnected: () => server.socket.connected,
  getHandshakes: () => server.handshakes,
  getEmitted: (event) => server.packets.filter((packet) => packet.event === event).map(({ payload }) => payload),
  /** `buildAck(payload)` returns the ack for each `event`, or undefined for a lost ack. */
  acknowledge: (event, buildAck) => Object.assign(server.ackBuilders, { [event]: buildAck }),
  /** Refuses handshakes with `refusalCode`, or accepts them again when it is null. */
  setRefusalCode: (refusalCode) => Object.assign(server, { refusalCode }),
  receive: (event, payload) => applyChange(() => server.socket.emit('packet', event, payload)),
  drop() {
    server.isReachable = false;
    return applyChange(() => server.socket.closeTransport());
  },
  restore() {
    server.isReachable = true;
    return applyChange(() => server.socket.connect());
  },
};
