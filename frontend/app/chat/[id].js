import { useLocalSearchParams } from 'expo-router';

import ThreadPane from '@/components/chat/ThreadPane';
import Screen from '@/components/ui/Screen';
import { goBack } from '@/services/navigation';

export default function ChatThreadScreen() {
  const { id } = useLocalSearchParams();

  return (
    <Screen task="chat">
      <ThreadPane key={id} threadId={id} onBack={goBack} />
    </Screen>
  );
}
