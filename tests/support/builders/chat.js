/** A resident's unread message. */
export function buildMessage(overrides) {
  return {
    id: 'message-1',
    threadId: 'thread-b202',
    unitLabel: 'B-202',
    sender: 'resident',
    senderName: 'Priya Nair',
    staffId: null,
    residentId: 'resident-priya',
    text: 'My plumber arrives around four',
    photoKey: null,
    isPhotoExpired: false,
    sentAt: '2027-07-10T20:31:00Z',
    readAt: null,
    ...overrides,
  };
}

export function buildGateMessage(overrides) {
  return buildMessage({
    id: 'message-2',
    sender: 'gate',
    senderName: 'Diego Ramos',
    staffId: 'staff-1',
    residentId: null,
    text: 'I will let him in',
    sentAt: '2027-07-10T20:32:00Z',
    ...overrides,
  });
}

export function buildThread({ lastMessage = buildMessage(), ...overrides } = {}) {
  return {
    id: 'thread-b202',
    unitId: 'unit-b202',
    unitLabel: 'B-202',
    lastMessage,
    lastMessageAt: lastMessage.sentAt,
    unreadForGate: 0,
    ...overrides,
  };
}

/** Returns the response of `GET /chat/unread` for `messages`, which is newest first. */
export function buildUnreadSummary(messages) {
  return {
    unreadCount: messages.length,
    threadCount: new Set(messages.map(({ threadId }) => threadId)).size,
    latestMessage: messages[0] ?? null,
  };
}
