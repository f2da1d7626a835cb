import { io } from '../vendor/socket.io/socket.io.esm.min.js';

const HANDSHAKE_RETRY_DELAY_MS = 5000;

/** The page's one connection. Import this module: a script tag would load a second copy under its hashed name. */
export const socket = io({ transports: ['websocket'] });

socket.on('session:ended', () => location.reload());

socket.on('connect_error', (error) => {
  if (error.data?.code === 'not_authenticated') {
    location.reload();
  } else if (!socket.active) {
    // The client retries a lost connection by itself, but not a handshake that the server refused.
    setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
  }
});
