import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CameraModal from '@/components/photos/CameraModal';
import ConnectionBanner from '@/components/status/ConnectionBanner';
import AppText from '@/components/ui/AppText';
import IconButton from '@/components/ui/IconButton';
import Input from '@/components/ui/Input';
import Row from '@/components/ui/Row';
import { useComposerDraft } from '@/hooks/chat/useComposerDraft';
import { useIsSocketConnected } from '@/hooks/realtime/useIsSocketConnected';
import { useIsOnline } from '@/hooks/sync/useIsOnline';
import styles from '@/styles/components/chat/Composer.styles';

import AttachedPhoto from './AttachedPhoto';
import QuickReplies from './QuickReplies';

const MAX_MESSAGE_LENGTH = 1000;
const MIN_COUNTED_LENGTH = 900;

export default function Composer({ threadId, onSend }) {
  const { t } = useTranslation('chat');
  const { text, photoFileName, setText, setPhoto, takeDraft } = useComposerDraft(threadId);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const isOnline = useIsOnline();
  const isConnected = useIsSocketConnected() && isOnline;
  const isEmpty = !text.trim() && !photoFileName;

  function handleSend() {
    const draft = takeDraft();
    // The second of two quick taps finds no draft.
    if (draft) onSend({ ...draft, text: draft.text.trim() });
  }

  return (
    <>
      {!isConnected && <ConnectionBanner message={t('composer.offlineMessage')} />}
      {isConnected && !text && <QuickReplies onSelect={setText} />}
      {Boolean(photoFileName) && <AttachedPhoto fileName={photoFileName} onRemove={() => setPhoto(null)} />}
      {text.length >= MIN_COUNTED_LENGTH && (
        <AppText variant="caption" align="right">
          {t('composer.characterCount', { length: text.length, maxLength: MAX_MESSAGE_LENGTH })}
        </AppText>
      )}
      <Row gap="sm" align="flex-end">
        <IconButton
          variant="tinted"
          tone="neutral"
          icon="camera-outline"
          label={t('composer.takePhoto')}
          onPress={() => setIsCameraOpen(true)}
        />
        <Input
          multiline
          aria-label={t('composer.message')}
          placeholder={t('composer.message')}
          maxLength={MAX_MESSAGE_LENGTH}
          value={text}
          style={styles.input}
          inputStyle={styles.text}
          onChangeText={setText}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t('composer.send')}
          disabled={isEmpty || !isConnected}
          onPress={handleSend}
        />
      </Row>
      <CameraModal
        visible={isCameraOpen}
        title={t('composer.takePhoto')}
        onCapture={setPhoto}
        onClose={() => setIsCameraOpen(false)}
      />
    </>
  );
}
