import { useTranslation } from 'react-i18next';

import RecordPhoto from '@/components/records/RecordPhoto';
import Note from '@/components/ui/Note';
import Row from '@/components/ui/Row';
import { PHOTO_TYPES } from '@/utils/photoRules';

export default function VisitPhotos({ visit }) {
  const { t } = useTranslation('log');
  const { photoKeys, missingPhotos, localPhotos = {}, expiredPhotos = [] } = visit;
  const availableTypes = PHOTO_TYPES.filter((photoType) => photoKeys[photoType] || localPhotos[photoType]);

  function getLabel(photoType) {
    return t(`access:photoTypes.${photoType}`);
  }

  return (
    <>
      {availableTypes.length > 0 && (
        <Row equal gap="sm">
          {availableTypes.map((photoType) => (
            <RecordPhoto
              key={photoType}
              label={getLabel(photoType)}
              photoKey={photoKeys[photoType]}
              fileName={localPhotos[photoType]}
            />
          ))}
        </Row>
      )}
      {missingPhotos.length > 0 && (
        <Note icon="cloud-upload-outline">
          {t('detail.missingPhotos', { names: missingPhotos.map(getLabel).join(', ') })}
        </Note>
      )}
      {expiredPhotos.length > 0 && (
        <Note icon="trash-outline">{t('detail.expiredPhotos', { names: expiredPhotos.map(getLabel).join(', ') })}</Note>
      )}
    </>
  );
}
