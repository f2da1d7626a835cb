import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/ui/Banner';
import RoundButton from '@/components/ui/RoundButton';
import Row from '@/components/ui/Row';
import { useCallAudio } from '@/hooks/calls/useCallAudio';
import { useIsTablet } from '@/hooks/ui/useIsTablet';

import EndButton from './EndButton';

export default function AppCallControls({ call }) {
  const { t } = useTranslation('calls');
  const isTablet = useIsTablet();
  const [isMuted, setIsMuted] = useState(false);
  const [isSpeakerOn, setIsSpeakerOn] = useState(isTablet);
  const { isReconnecting } = useCallAudio({ call, isMuted, isSpeakerOn });

  return (
    <>
      {isReconnecting && <Banner tone="warning" icon="wifi" title={t('reconnecting')} />}
      <Row justify="space-evenly">
        <RoundButton
          icon="mic-off"
          label={t('controls.mute')}
          selected={isMuted}
          onPress={() => setIsMuted(!isMuted)}
        />
        <EndButton />
        <RoundButton
          icon="volume-high"
          label={t('controls.speaker')}
          selected={isSpeakerOn}
          onPress={() => setIsSpeakerOn(!isSpeakerOn)}
        />
      </Row>
    </>
  );
}
