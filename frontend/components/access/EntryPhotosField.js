import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import PhotoSlot from '@/components/photos/PhotoSlot';
import Field from '@/components/ui/Field';
import Row from '@/components/ui/Row';
import { useConfigStore } from '@/stores/configStore';
import { getPhotoTypes, getRequiredPhotoTypes } from '@/utils/photoRules';

export default function EntryPhotosField({ control }) {
  const { t } = useTranslation('access');
  const photoRules = useConfigStore((state) => state.complex.photoRules);
  const [personType, plate] = useWatch({ control, name: ['personType', 'plate'] });

  function validatePhotos(photos, entry) {
    const missingTypes = getRequiredPhotoTypes(photoRules, entry).filter((photoType) => !photos[photoType]);
    return (
      missingTypes.length === 0 || missingTypes.map((photoType) => t(`errors.photoRequired.${photoType}`)).join('\n')
    );
  }

  const { field, fieldState } = useController({ control, name: 'photos', rules: { validate: validatePhotos } });
  const photoTypes = getPhotoTypes(personType);
  const requiredTypes = getRequiredPhotoTypes(photoRules, { personType, plate });

  function getLabel() {
    if (requiredTypes.length === 0) return t('fields.optionalPhotos');
    if (requiredTypes.length === photoTypes.length) return t('fields.requiredPhotos');
    return t('fields.partlyRequiredPhotos', { names: requiredTypes.map((type) => t(`photoTypes.${type}`)).join(', ') });
  }

  return (
    <Field label={getLabel()} error={fieldState.error?.message}>
      <Row gap="sm" align="stretch">
        {photoTypes.map((photoType) => (
          <PhotoSlot
            key={photoType}
            label={t(`photoTypes.${photoType}`)}
            value={field.value[photoType]}
            hasError={fieldState.invalid && requiredTypes.includes(photoType)}
            onChange={(fileName) => field.onChange({ ...field.value, [photoType]: fileName })}
          />
        ))}
      </Row>
    </Field>
  );
}
