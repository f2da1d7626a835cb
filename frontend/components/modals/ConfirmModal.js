import { useTranslation } from 'react-i18next';

import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';

import SheetModal from './SheetModal';

export default function ConfirmModal({ message, confirmLabel, onConfirm, tone, loading, ...sheetProps }) {
  const { t } = useTranslation();

  const footer = (
    <>
      <Button label={confirmLabel} tone={tone} loading={loading} onPress={onConfirm} />
      <Button label={t('actions.cancel')} variant="outline" onPress={sheetProps.onClose} />
    </>
  );

  return (
    <SheetModal footer={footer} {...sheetProps}>
      <AppText color="textSoft">{message}</AppText>
    </SheetModal>
  );
}
