import { socket } from '../socket.js';
import { appendMessage, loadLatestMessages } from './messageList.js';
import { uploadPhoto } from './photos.js';

const ACK_TIMEOUT_MS = 8000;

function createMessageElement({ id, text, photo }) {
  const element = document.importNode(document.getElementById('pending-message').content.firstElementChild, true);
  element.id = id;
  element.querySelector('.message-text').textContent = text;
  if (photo) element.querySelector('img').src = URL.createObjectURL(photo);
  else element.querySelector('[data-opens-photo]').remove();
  return element;
}

function showState(element, state, errorMessage = '') {
  element.toggleAttribute('data-unsent', state !== 'sent');
  element.querySelectorAll('[data-state]').forEach((child) => (child.hidden = child.dataset.state !== state));
  element.querySelector('.message-error').textContent = errorMessage;
}

/** Resolves with the server's acknowledgement. A retry reuses `id` and `photoKey`, so nothing is stored twice. */
async function deliverMessage(message, uploadOptions) {
  if (message.photo && !message.photoKey) {
    const upload = await uploadPhoto(message.photo, uploadOptions);
    if (!upload.key) return { ok: false, message: upload.message };
    message.photoKey = upload.key;
  }
  const { id, threadId, text, photoKey } = message;
  return socket.timeout(ACK_TIMEOUT_MS).emitWithAck('message:send', { id, threadId, text, photoKey });
}

/** Shows `message` at once, sends it, and offers Retry if that fails. */
export function sendMessage(message, uploadOptions) {
  const element = createMessageElement(message);

  async function attemptDelivery() {
    showState(element, 'sending');
    const acknowledgement = await deliverMessage(message, uploadOptions).catch(() => ({ ok: false }));
    if (acknowledgement.ok) showState(element, 'sent');
    else showState(element, 'failed', acknowledgement.message);
    await loadLatestMessages();
  }

  element.querySelector('.message-retry').addEventListener('click', attemptDelivery);
  appendMessage(element);
  attemptDelivery();
}

window.addEventListener('beforeunload', (event) => {
  if (document.querySelector('[data-unsent]')) event.preventDefault();
});
