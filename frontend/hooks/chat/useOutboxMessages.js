import { useMutationState } from '@tanstack/react-query';

import { OUTBOX_DRAFT_NAME } from '@/services/chat/outbox';
import { useDraftStore } from '@/stores/draftStore';

export const SEND_MUTATION_KEY = ['sendMessage'];

/** Returns the thread's unacknowledged messages, newest first, each with a `deliveryState` of 'sending' or 'failed'. */
export function useOutboxMessages(threadId) {
  const outbox = useDraftStore((state) => state.drafts[OUTBOX_DRAFT_NAME]);
  const sendingIds = useMutationState({
    filters: { mutationKey: SEND_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables.id,
  });

  return (outbox?.messages ?? [])
    .filter((message) => message.threadId === threadId)
    .map((message) => ({ ...message, deliveryState: sendingIds.includes(message.id) ? 'sending' : 'failed' }));
}
