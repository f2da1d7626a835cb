import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { getErrorMessage, isConnectionError } from '@/services/api/errors';
import { addToOutbox, removeFromOutbox, sendOutboxMessage } from '@/services/chat/outbox';
import { getNow } from '@/services/clock';
import { refetchResource } from '@/services/realtime/refetch';
import { clearUploadedKey } from '@/services/sync/photos';
import { useConfigStore } from '@/stores/configStore';

import { SEND_MUTATION_KEY, useOutboxMessages } from './useOutboxMessages';

const MAX_RETRY_COUNT = 2;

/** Sends the guard's messages to a thread. `unsentMessages` holds those not yet among the server's `storedMessages`. */
export function useOutbox(threadId, storedMessages) {
  const { showError } = useToast();
  const senderName = useConfigStore((state) => state.staff.name);
  const outboxMessages = useOutboxMessages(threadId);
  const { mutate: deliverMessage } = useMutation({
    mutationKey: SEND_MUTATION_KEY,
    mutationFn: sendOutboxMessage,
    // Mutations of one scope run in order, so a text never overtakes the photo before it.
    scope: { id: threadId },
    retry: (failureCount, error) => isConnectionError(error) && failureCount < MAX_RETRY_COUNT,
    onSuccess: () => {
      refetchResource('chat');
    },
    onError: (error, message) => {
      clearUploadedKey(message.photoFileName);
      showError(getErrorMessage(error));
      // The cause may be a pause or a plan change whose event was lost.
      refetchResource('config');
    },
  });

  const storedIds = new Set(storedMessages.map(({ id }) => id));
  const deliveredMessage = outboxMessages.find(
    ({ id, deliveryState }) => deliveryState === 'failed' && storedIds.has(id),
  );

  // The server can store a message although every ack for it was lost.
  useEffect(() => {
    if (deliveredMessage) {
      removeFromOutbox(deliveredMessage);
    }
  }, [deliveredMessage]);

  function sendMessage({ text, photoFileName }) {
    const sentAt = getNow().toISOString();
    const message = { id: randomUUID(), threadId, sender: 'gate', senderName, text, photoFileName, sentAt };
    addToOutbox(message);
    deliverMessage(message);
  }

  const unsentMessages = outboxMessages.filter(({ id }) => !storedIds.has(id));

  return { unsentMessages, sendMessage, retryMessage: deliverMessage };
}
