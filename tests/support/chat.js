import { buildGateMessage, buildThread, buildUnreadSummary } from './builders/chat';
import { buildPage, mockApi } from './mockApi';
import { fakeSocket } from './socket';

export const THREAD_URL = '/chat/thread-b202';
export const MESSAGES_PATH = '/chat/threads/thread-b202/messages';
export const CHAT_NOW = '2027-07-10T20:35:00Z';

export function mockUnreadMessages(messages) {
  mockApi.onGet('/chat/unread').reply(200, buildUnreadSummary(messages));
}

/** Serves B-202's thread from `messages`, newest first, and adds to it what the app sends. */
export function mockThread(messages = []) {
  mockApi.onGet('/chat/threads/thread-b202').reply(200, buildThread());
  mockApi.onGet(MESSAGES_PATH).reply(() => [200, buildPage(messages)]);
  fakeSocket.acknowledge('message:send', (payload) => {
    messages.unshift(buildGateMessage(payload));
    return { ok: true, message: messages[0] };
  });
}
