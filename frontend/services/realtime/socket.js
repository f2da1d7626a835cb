import { AxiosError, HttpStatusCode } from 'axios';
import { io } from 'socket.io-client';

import { useSocketStore } from '@/stores/socketStore';

const RESPONSE_TIMEOUT_MS = 8_000;
const MAX_RECONNECTION_DELAY_MS = 5_000;

// Kept outside the socket, because screens subscribe before it exists and outlive its replacement.
const subscriptions = new Set();
let currentSocket = null;

function dispatchEvent(event, payload) {
  for (const subscription of [...subscriptions]) {
    if (subscription.event === event) {
      subscription.handler(payload);
    }
  }
}

/** Calls `handler` with the payload of each `event`. Returns the function that unsubscribes. */
export function subscribeToEvent(event, handler) {
  const subscription = { event, handler };
  subscriptions.add(subscription);
  return () => subscriptions.delete(subscription);
}

/** Opens the app's one socket and keeps it connected. Returns the function that closes it. */
export function openSocket({ apiUrl, token, language }) {
  const socket = io(apiUrl, {
    auth: { token, language },
    // Long polling needs sticky sessions, which several Uvicorn workers on one port do not have.
    transports: ['websocket'],
    // A stalled attempt would otherwise block the next one for 20 s.
    timeout: RESPONSE_TIMEOUT_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  let reconnectionTimer;

  function handleConnect() {
    useSocketStore.setState({ isConnected: true });
    dispatchEvent('connect');
  }

  function handleDisconnect() {
    useSocketStore.setState({ isConnected: false });
    // The library reconnects after a lost link, but not after the server refuses or closes the socket.
    if (!socket.active) {
      reconnectionTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
    }
  }

  socket.on('connect', handleConnect);
  socket.on('connect_error', handleDisconnect);
  socket.on('disconnect', handleDisconnect);
  socket.onAny(dispatchEvent);
  currentSocket = socket;

  return () => {
    socket.disconnect();
    clearTimeout(reconnectionTimer);
  };
}

/**
 * Emits `event` and returns the server's ack. It rejects with the error that the same failure of an HTTP request
 * gives, so `getErrorCode`, `getErrorMessage` and `isConnectionError` serve both.
 */
export async function emitWithAck(event, payload) {
  if (!currentSocket?.connected) {
    throw new AxiosError(`Cannot emit ${event} while disconnected`, AxiosError.ERR_NETWORK);
  }
  const ack = await currentSocket
    .timeout(RESPONSE_TIMEOUT_MS)
    .emitWithAck(event, payload)
    .catch((error) => {
      throw AxiosError.from(error, AxiosError.ETIMEDOUT);
    });
  if (!ack.ok) {
    const response = { status: HttpStatusCode.BadRequest, data: ack };
    throw new AxiosError(`${event} failed with ${ack.code}`, AxiosError.ERR_BAD_REQUEST, null, null, response);
  }
  return ack;
}
