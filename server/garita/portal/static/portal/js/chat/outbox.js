import { socket } from '../socket.js';
import { appendMessage, loadLatestMessages } from './messageList.js';
import { uploadPhoto } from './photos.js';
import { residentId, threadId } from './thread.js';

const ACK_TIMEOUT_MS = 8000;
const STORAGE_KEY_PREFIX = `chat-unsent:${residentId}:`;

/** Unlike crypto.randomUUID, this also works on a page that is served without TLS. */
function createUuid() {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  const digits = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return digits.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

function showState(element, state, errorMessage = '') {
  element.toggleAttribute('data-unsent', state !== 'sent');
  element.querySelectorAll('[data-state]').forEach((child) => (child.hidden = child.dataset.state !== state));
  element.querySelector('.message-error').textContent = errorMessage;
}

/** Resolves with the server's acknowledgement. A retry reuses `id` and `photoKey`, so nothing is stored twice. */
async function deliverMessage(message) {
  if (message.photo && !message.photoKey) {
    const upload = await uploadPhoto(message.photo);
    if (!upload.key) return { ok: false, message: upload.message };
    message.photoKey = upload.key;
  }
  const { id, text, photoKey } = message;
  return socket.timeout(ACK_TIMEOUT_MS).emitWithAck('message:send', { id, threadId, text, photoKey });
}

async function attemptDelivery(message, element) {
  showState(element, 'sending');
  const acknowledgement = await deliverMessage(message).catch(() => ({ ok: false }));
  if (acknowledgement.ok) {
    sessionStorage.removeItem(STORAGE_KEY_PREFIX + message.id);
    showState(element, 'sent');
  } else {
    showState(element, 'failed', acknowledgement.message);
  }
  await loadLatestMessages();
}

function showUnsentMessage(message) {
  const element = document.importNode(document.getElementById('pending-message').content.firstElementChild, true);
  element.id = message.id;
  element.querySelector('.message-text').textContent = message.text;
  if (message.photo) element.querySelector('img').src = URL.createObjectURL(message.photo);
  else element.querySelector('[data-opens-photo]').remove();
  element.querySelector('.message-retry').addEventListener('click', () => attemptDelivery(message, element));
  appendMessage(element);
  return element;
}

/** Shows the message at once, sends it, and offers Retry if that fails. */
export function sendMessage({ text, photo }) {
  const message = { id: createUuid(), text, photo };
  if (text) sessionStorage.setItem(STORAGE_KEY_PREFIX + message.id, text);
  attemptDelivery(message, showUnsentMessage(message));
}

/** Offers Retry for each text that was unsent when the page was last closed. */
export function restoreUnsentMessages() {
  for (const key of Object.keys(sessionStorage).filter((key) => key.startsWith(STORAGE_KEY_PREFIX))) {
    const id = key.slice(STORAGE_KEY_PREFIX.length);
    if (document.getElementById(id)) sessionStorage.removeItem(key);
    else showState(showUnsentMessage({ id, text: sessionStorage.getItem(key) }), 'failed');
  }
}

// A photo does not outlive the page, so leaving needs a confirmation.
window.addEventListener('beforeunload', (event) => {
  if (document.querySelector('[data-unsent] img')) event.preventDefault();
});
