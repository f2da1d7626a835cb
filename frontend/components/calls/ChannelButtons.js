import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmModal from '@/components/modals/ConfirmModal';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Column from '@/components/ui/Column';
import Note from '@/components/ui/Note';
import Row from '@/components/ui/Row';
import { useDevice } from '@/contexts/DeviceContext';
import { useStartCall } from '@/hooks/calls/useStartCall';
import { useIsOnline } from '@/hooks/sync/useIsOnline';
import { useFeatures } from '@/hooks/ui/useFeatures';
import { CHANNEL_ICONS } from '@/utils/callDisplay';

function AvailabilityNote({ isOnline, unavailableChannels }) {
  const { t } = useTranslation('calls');

  if (!isOnline) return <Note icon="cloud-offline">{t('common:connectionNeeded')}</Note>;
  if (unavailableChannels.length === 0) return <Note icon="lock-closed">{t('privacy')}</Note>;
  return (
    <Column gap="xs">
      {unavailableChannels.map((channel) => (
        <Note key={channel}>{t(`unavailable.${channel}`)}</Note>
      ))}
    </Column>
  );
}

/** One button for each channel of the plan. A channel that cannot reach `resident` is disabled, with its reason. */
export default function ChannelButtons({ resident, unitLabel }) {
  const { t } = useTranslation('calls');
  const { webrtc, openSettings } = useDevice();
  const { callChannels } = useFeatures();
  const isOnline = useIsOnline();
  const startCall = useStartCall();
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);
  const unavailableChannels = callChannels.filter(
    (channel) => !isOnline || !resident.availableChannels.includes(channel),
  );

  async function handleCall(channel) {
    if (channel === 'app' && !(await webrtc.requestMicrophonePermission())) {
      setIsMicrophoneDenied(true);
      return;
    }
    await startCall({ resident, unitLabel, channel });
  }

  function handleOpenSettings() {
    setIsMicrophoneDenied(false);
    return openSettings();
  }

  if (!resident.hasContact) {
    return <Banner tone="neutral" icon="information-circle" title={t('noContact')} message={t('noContactHelp')} />;
  }
  return (
    <>
      <AvailabilityNote isOnline={isOnline} unavailableChannels={unavailableChannels} />
      <Row equal gap="sm">
        {callChannels.map((channel) => (
          <Button
            key={channel}
            size="tile"
            variant={unavailableChannels.includes(channel) ? 'outline' : 'filled'}
            icon={CHANNEL_ICONS[channel]}
            label={t(`channels.${channel}`)}
            disabled={unavailableChannels.includes(channel)}
            onPress={() => handleCall(channel)}
          />
        ))}
      </Row>
      <ConfirmModal
        visible={isMicrophoneDenied}
        title={t('microphone.title')}
        message={t('microphone.message')}
        confirmLabel={t('microphone.openSettings')}
        onConfirm={handleOpenSettings}
        onClose={() => setIsMicrophoneDenied(false)}
      />
    </>
  );
}
