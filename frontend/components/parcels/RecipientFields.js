import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormField from '@/components/ui/FormField';
import ResidentPickerField from '@/components/ui/ResidentPickerField';
import Row from '@/components/ui/Row';
import UnitPickerField from '@/components/ui/UnitPickerField';

/** The `unitId` and `residentId` fields of `form`. */
export default function RecipientFields({ form, validateResident }) {
  const { t } = useTranslation('parcels');
  const { control, setValue } = form;
  const unitId = useWatch({ control, name: 'unitId' });

  function handleUnitChange(newUnitId, residentId = null) {
    if (residentId || newUnitId !== unitId) {
      setValue('residentId', residentId, { shouldValidate: residentId !== null });
    }
  }

  return (
    <Row equal>
      <FormField
        control={control}
        name="unitId"
        as={UnitPickerField}
        rules={{ required: t('errors.unitRequired') }}
        onChange={handleUnitChange}
      />
      <FormField
        control={control}
        name="residentId"
        as={ResidentPickerField}
        label={t('fields.recipient')}
        unitId={unitId}
        rules={{ required: t('errors.recipientRequired'), validate: validateResident }}
      />
    </Row>
  );
}
