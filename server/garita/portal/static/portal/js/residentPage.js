import { socket } from './socket.js';

function showConnectionState() {
  document.body.dataset.connection = socket.connected ? 'online' : 'offline';
}

for (const event of ['connect', 'connect_error', 'disconnect']) {
  socket.on(event, showConnectionState);
}
if (socket.connected) showConnectionState();
