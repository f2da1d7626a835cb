import { io } from '../vendor/socket.io/socket.io.esm.min.js';

// With the default of 20 s, one stalled attempt keeps the page offline long after the network is back.
const CONNECTION_TIMEOUT_MS = 6000;
const HANDSHAKE_RETRY_DELAY_MS = 5000;
const SIGN_IN_PATH = '/portal/sign-in/';

/** The page's one connection. Import this module: a script tag would load a second copy under its hashed name. */
export const socket = io({ transports: ['websocket'], timeout: CONNECTION_TIMEOUT_MS });

function openSignIn() {
  location.replace(SIGN_IN_PATH);
}

socket.on('session:ended', openSignIn);

socket.on('connect_error', (error) => {
  if (error.data?.code === 'not_authenticated') {
    openSignIn();
  } else if (!socket.active) {
    // The client retries a lost connection by itself, but not a handshake that the server refused.
    setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
  }
});
