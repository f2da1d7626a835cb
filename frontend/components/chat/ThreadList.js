import { useTranslation } from 'react-i18next';

import Note from '@/components/ui/Note';
import QueryList from '@/components/ui/QueryList';
import { useThreads } from '@/hooks/chat/useThreads';
import { useIsOnline } from '@/hooks/sync/useIsOnline';

import ThreadRow from './ThreadRow';

export default function ThreadList({ searchText, selectedId, onSelect }) {
  const { t } = useTranslation('chat');
  const threadsQuery = useThreads(searchText);
  const isOnline = useIsOnline();

  return (
    <>
      {!isOnline && threadsQuery.data && <Note icon="cloud-offline-outline">{t('list.offline')}</Note>}
      <QueryList
        query={threadsQuery}
        isFiltered={searchText.trim() !== ''}
        empty={{ icon: 'chatbubbles-outline', title: t('list.emptyTitle'), message: t('list.emptyMessage') }}
        renderItem={({ item: thread }) => (
          <ThreadRow thread={thread} selected={thread.id === selectedId} onPress={() => onSelect(thread.id)} />
        )}
      />
    </>
  );
}
