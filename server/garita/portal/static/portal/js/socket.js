import { io } from '../vendor/socket.io/socket.io.esm.min.js';
import { fetchDocument, reloadPage } from './refresh.js';

// With the default of 20 s, one stalled attempt keeps the page offline long after the network is back.
const CONNECTION_TIMEOUT_MS = 6000;
const HANDSHAKE_RETRY_DELAY_MS = 5000;

/** The page's one connection. Import this module: a script tag would load a second copy under its hashed name. */
export const socket = io({ transports: ['websocket'], timeout: CONNECTION_TIMEOUT_MS });

socket.on('session:ended', reloadPage);

socket.on('connect_error', (error) => {
  if (error.data?.code === 'not_authenticated') {
    // This reloads only if HTTP refuses the session too, so a fault of the socket alone cannot hide the QR code.
    fetchDocument(location.href);
  } else if (!socket.active) {
    // The client retries a lost connection by itself, but not a handshake that the server refused.
    setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
  }
});
