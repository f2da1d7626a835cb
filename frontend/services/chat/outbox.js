// Messages that the server has not acknowledged. They are stored as a draft, so they outlive a restart.
import { emitWithAck } from '@/services/realtime/socket';
import { getDraft, saveDraft } from '@/services/sync/drafts';
import { deletePhoto, uploadPhoto } from '@/services/sync/photos';

import { cacheMessage } from './messageCache';

export const OUTBOX_DRAFT_NAME = 'chatOutbox';

function getOutboxMessages() {
  return getDraft(OUTBOX_DRAFT_NAME)?.messages ?? [];
}

export function addToOutbox(message) {
  saveDraft(OUTBOX_DRAFT_NAME, { messages: [message, ...getOutboxMessages()] });
}

export function removeFromOutbox({ id, photoFileName }) {
  saveDraft(OUTBOX_DRAFT_NAME, { messages: getOutboxMessages().filter((message) => message.id !== id) });
  if (photoFileName) {
    deletePhoto(photoFileName);
  }
}

/** Safe to repeat: the server stores one message for each `id`. */
export async function sendOutboxMessage(outboxMessage) {
  const { id, threadId, text, photoFileName } = outboxMessage;
  const photoKey = photoFileName && (await uploadPhoto(photoFileName));
  const { message } = await emitWithAck('message:send', { id, threadId, text, photoKey });
  cacheMessage(message);
  removeFromOutbox(outboxMessage);
}
