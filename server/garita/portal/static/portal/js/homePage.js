import { refreshContent } from './refresh.js';
import { socket } from './socket.js';

socket.on('message:new', refreshContent);
socket.on('thread:read', refreshContent);
socket.io.on('reconnect', refreshContent);
