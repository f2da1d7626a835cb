import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/ui/Banner';
import { useDuplicateParcel } from '@/hooks/parcels/useDuplicateParcel';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { parseTrackingNumber } from '@/utils/trackingNumber';

export default function DuplicateWarning({ control }) {
  const { t } = useTranslation('parcels');
  const { formatMoment } = useDateFormat();
  const { isSubmitting } = useFormState({ control });
  const duplicate = useDuplicateParcel(parseTrackingNumber(useWatch({ control, name: 'tracking' })));

  // While a save is in progress, the new parcel would match itself.
  if (!duplicate || isSubmitting) return null;
  return (
    <Banner
      tone="warning"
      icon="copy-outline"
      title={t('intake.duplicate')}
      message={t('intake.duplicateDetail', { unit: duplicate.unitLabel, moment: formatMoment(duplicate.receivedAt) })}
    />
  );
}
