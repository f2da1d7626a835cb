import { useTranslation } from 'react-i18next';

import PhotoSlot from '@/components/photos/PhotoSlot';
import FormField from '@/components/ui/FormField';
import Row from '@/components/ui/Row';
import StepperField from '@/components/ui/StepperField';
import { MAX_PACKAGE_COUNT, MAX_TRACKING_LENGTH, MIN_PACKAGE_COUNT } from '@/utils/parcelLimits';
import { parseTrackingNumber } from '@/utils/trackingNumber';

import CourierField from './CourierField';
import CourierPasswordField from './CourierPasswordField';
import DuplicateWarning from './DuplicateWarning';
import RecipientFields from './RecipientFields';
import TrackingField from './TrackingField';

export default function IntakeFields({ form }) {
  const { t } = useTranslation('parcels');
  const { control } = form;

  function validateTracking(text) {
    const isValid = parseTrackingNumber(text).length <= MAX_TRACKING_LENGTH;
    return isValid || t('errors.trackingTooLong', { max: MAX_TRACKING_LENGTH });
  }

  function validateCount(value) {
    const count = Number(value);
    const isValid = Number.isInteger(count) && count >= MIN_PACKAGE_COUNT && count <= MAX_PACKAGE_COUNT;
    return isValid || t('errors.countOutOfRange', { min: MIN_PACKAGE_COUNT, max: MAX_PACKAGE_COUNT });
  }

  return (
    <>
      <FormField
        control={control}
        name="tracking"
        as={TrackingField}
        label={t('fields.tracking')}
        rules={{ validate: validateTracking }}
      />
      <DuplicateWarning control={control} />
      <FormField
        control={control}
        name="courier"
        as={CourierField}
        label={t('fields.courier')}
        rules={{ required: t('errors.courierRequired') }}
      />
      <RecipientFields form={form} />
      <FormField control={control} name="courierPasswordUsed" as={CourierPasswordField} label={t('fields.password')} />
      <Row equal>
        <FormField control={control} name="photo" as={PhotoSlot} label={t('fields.photo')} />
        <FormField
          control={control}
          name="count"
          as={StepperField}
          label={t('fields.count')}
          min={MIN_PACKAGE_COUNT}
          max={MAX_PACKAGE_COUNT}
          rules={{ validate: validateCount }}
        />
      </Row>
    </>
  );
}
