import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import NewChatButton from '@/components/chat/NewChatButton';
import ThreadList from '@/components/chat/ThreadList';
import ThreadPane from '@/components/chat/ThreadPane';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import SearchField from '@/components/ui/SearchField';
import SplitView from '@/components/ui/SplitView';
import { useDetailSelection } from '@/hooks/ui/useDetailSelection';

export default function ChatScreen() {
  const { t } = useTranslation('chat');
  const [searchText, setSearchText] = useState('');
  const [selectedId, selectThread] = useDetailSelection('/chat');

  return (
    <Screen task="chat">
      <SplitView
        list={
          <>
            <ScreenHeader title={t('common:tabs.chat')} action={<NewChatButton onStart={selectThread} />} />
            <SearchField value={searchText} onChange={setSearchText} placeholder={t('list.search')} />
            <ThreadList searchText={searchText} selectedId={selectedId} onSelect={selectThread} />
          </>
        }
        detail={selectedId && <ThreadPane key={selectedId} threadId={selectedId} />}
        placeholder={{
          icon: 'chatbubbles-outline',
          title: t('list.placeholderTitle'),
          message: t('list.placeholderMessage'),
        }}
      />
    </Screen>
  );
}
