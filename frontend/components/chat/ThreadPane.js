import { useRef } from 'react';
import Column from '@/components/ui/Column';
import QueryView from '@/components/ui/QueryView';
import { useMarkThreadRead } from '@/hooks/chat/useMarkThreadRead';
import { useOutbox } from '@/hooks/chat/useOutbox';
import { useThread } from '@/hooks/chat/useThread';

import Composer from './Composer';
import MessageList from './MessageList';
import ThreadHeader from './ThreadHeader';

/** One thread, as a screen of its own (with `onBack`) or beside the list on a tablet. */
export default function ThreadPane({ threadId, onBack }) {
  const { thread, messagesQuery, messages } = useThread(threadId);
  const { unsentMessages, sendMessage, retryMessage } = useOutbox(threadId, messages);
  const listRef = useRef(null);
  useMarkThreadRead(threadId, messages);

  function handleSend(content) {
    sendMessage(content);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <ThreadHeader thread={thread} onBack={onBack} />
      <Column fill>
        <QueryView query={messagesQuery}>
          {() => (
            <MessageList
              ref={listRef}
              query={messagesQuery}
              messages={[...unsentMessages, ...messages]}
              onRetry={retryMessage}
            />
          )}
        </QueryView>
      </Column>
      {messagesQuery.data && <Composer threadId={threadId} onSend={handleSend} />}
    </>
  );
}
