import { useTranslation } from 'react-i18next';

import Chip from '@/components/ui/Chip';
import ChipRow from '@/components/ui/ChipRow';

const REPLY_KEYS = ['noted', 'visitor', 'parcel', 'delivery', 'permission'];

export default function QuickReplies({ onSelect }) {
  const { t } = useTranslation('chat');
  const replies = REPLY_KEYS.map((key) => t(`quickReplies.${key}`));

  return (
    <ChipRow>
      {replies.map((text) => (
        <Chip key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </ChipRow>
  );
}
