import { useTranslation } from 'react-i18next';

import { useDirectory } from '@/hooks/directory/useDirectory';

import SelectField from './SelectField';

export default function ResidentPickerField({ unitId, ...fieldProps }) {
  const { t } = useTranslation();
  const { residents } = useDirectory();
  const options = residents
    .filter((resident) => resident.unitId === unitId)
    .map(({ id, name }) => ({ value: id, label: name, avatarName: name }));

  return (
    <SelectField
      label={t('units.resident')}
      options={options}
      disabled={options.length === 0}
      hint={unitId && options.length === 0 ? t('units.noResidents') : undefined}
      {...fieldProps}
    />
  );
}
