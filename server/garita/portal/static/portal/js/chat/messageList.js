import { fetchDocument } from '../refresh.js';
import { messagesUrl } from './thread.js';

const scroller = document.querySelector('.chat-scroller');
const list = document.getElementById('messages');
const olderButton = document.getElementById('older-button');

/** Returns the elements that the server rendered, oldest first. Unsent messages follow them in the list. */
function getStoredMessages() {
  return [...list.querySelectorAll('[data-sent-at]')];
}

function upsertMessage(message) {
  const existingMessage = document.getElementById(message.id);
  if (existingMessage?.dataset.sentAt) {
    const [currentMeta, latestMeta] = [existingMessage, message].map((item) => item.querySelector('.message-meta'));
    if (!latestMeta.isEqualNode(currentMeta)) currentMeta.replaceWith(latestMeta);
    return;
  }
  existingMessage?.remove();
  const nextMessage = [...list.children].find(
    ({ dataset }) => !dataset.sentAt || dataset.sentAt > message.dataset.sentAt,
  );
  list.insertBefore(message, nextMessage ?? null);
}

function mergePage(page) {
  const messages = [...page.children];
  messages.forEach(upsertMessage);
  if (messages[0]?.id === list.firstElementChild?.id) olderButton.hidden = !page.hasAttribute('data-has-older');

  const dayLabels = [...list.querySelectorAll('.message-day')];
  dayLabels.forEach((label, index) => (label.hidden = label.dataset.date === dayLabels[index - 1]?.dataset.date));
}

async function fetchPage(subpath = '') {
  const pageDocument = await fetchDocument(messagesUrl + subpath);
  return pageDocument?.getElementById(list.id);
}

export async function loadLatestMessages() {
  const page = await fetchPage();
  if (!page) return;
  // More than a page can arrive during a disconnection. Dropping what is shown avoids a gap in the history.
  const hasGap = page.hasAttribute('data-has-older') && !document.getElementById(page.firstElementChild.id);
  if (hasGap) getStoredMessages().forEach((message) => message.remove());
  mergePage(page);
}

async function loadOlderMessages() {
  olderButton.disabled = true;
  const page = await fetchPage(`before/${getStoredMessages()[0].id}/`);
  olderButton.disabled = false;
  document.getElementById('load-error-banner').hidden = Boolean(page);
  if (page) mergePage(page);
}

export function appendMessage(message) {
  list.append(message);
  // The scroller is a reversed column, so position 0 is its end.
  scroller.scrollTop = 0;
}

olderButton.hidden = !list.hasAttribute('data-has-older');
olderButton.addEventListener('click', loadOlderMessages);
