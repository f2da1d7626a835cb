import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import UnitPickerModal from '@/components/modals/UnitPickerModal';
import { useDirectory } from '@/hooks/directory/useDirectory';

import PickerButton from './PickerButton';

export default function UnitPickerField({ value, onChange, ...buttonProps }) {
  const { t } = useTranslation();
  const { units } = useDirectory();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={t('units.unit')}
        placeholder={t('fields.choose')}
        valueLabel={units.find((unit) => unit.id === value)?.label}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <UnitPickerModal visible={isOpen} value={value} onSelect={onChange} onClose={() => setIsOpen(false)} />
    </>
  );
}
