import { EventEmitter } from 'node:events';

/** The state of the fake server. Tests change it through `fakeSocket` in tests/support/socket.js. */
export const server = {};

export function resetServer() {
  Object.assign(server, { isReachable: true, refusalCode: null, handshakes: [], packets: [], ackBuilders: {} });
}

resetServer();

/** The part of socket.io-client's Socket that the app uses. */
class ClientSocket extends EventEmitter {
  connected = false;
  active = false;

  constructor(options) {
    super();
    this.auth = options.auth;
    this.connect();
  }

  async connect() {
    this.active = true;
    // Listeners are added after the constructor returns.
    await Promise.resolve();
    if (!server.isReachable || !this.active) return;
    server.handshakes.push(this.auth);
    if (server.refusalCode) {
      this.active = false;
      this.emit('connect_error', { data: { code: server.refusalCode } });
    } else {
      this.connected = true;
      this.emit('connect');
    }
  }

  disconnect() {
    this.active = false;
    this.closeTransport();
  }

  closeTransport() {
    if (!this.connected) return;
    this.connected = false;
    this.emit('disconnect');
  }

  onAny(listener) {
    this.on('packet', listener);
  }

  timeout(timeoutMs) {
    return {
      emitWithAck(event, payload) {
        server.packets.push({ event, payload });
        const ack = event in server.ackBuilders ? server.ackBuilders[event](payload) : { ok: true };
        return new Promise((resolve, reject) =>
          ack ? resolve(ack) : setTimeout(reject, timeoutMs, new Error('operation has timed out')),
        );
      },
    };
  }
}

export function io(url, options) {
  server.socket = new ClientSocket(options);
  return server.socket;
}
