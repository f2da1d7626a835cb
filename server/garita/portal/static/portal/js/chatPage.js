import './chat/composer.js';
import { loadLatestMessages } from './chat/messageList.js';
import { restoreUnsentMessages } from './chat/outbox.js';
import { threadId } from './chat/thread.js';
import { socket } from './socket.js';

// With Redis down a socket stays connected but receives no events.
const POLL_INTERVAL_MS = 30_000;

async function synchronizeThread() {
  if (document.hidden || !socket.connected) return;
  await loadLatestMessages();
  if (document.querySelector('[data-unread]')) socket.emit('thread:open', { threadId });
}

socket.on('connect', synchronizeThread);
socket.on('message:new', synchronizeThread);
socket.on('thread:read', loadLatestMessages);
document.addEventListener('visibilitychange', synchronizeThread);
setInterval(synchronizeThread, POLL_INTERVAL_MS);

restoreUnsentMessages();
synchronizeThread();
