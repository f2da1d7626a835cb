import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import Row from '@/components/ui/Row';
import styles from '@/styles/components/photos/PhotoReview.styles';

import StoredPhoto from './StoredPhoto';

export default function PhotoReview({ fileName, label, onRetake, onRemove }) {
  const { t } = useTranslation('photos');

  return (
    <>
      <StoredPhoto fileName={fileName} accessibilityLabel={label} contentFit="contain" style={styles.photo} />
      <Row equal style={styles.actions}>
        <Button variant="outline" icon="trash-outline" label={t('remove')} onPress={onRemove} />
        <Button icon="camera-outline" label={t('retake')} onPress={onRetake} />
      </Row>
    </>
  );
}
