import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import OptionsModal from '@/components/modals/OptionsModal';

import PickerButton from './PickerButton';

export default function SelectField({ label, options, value, onChange, ...buttonProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={label}
        placeholder={t('fields.choose')}
        valueLabel={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <OptionsModal
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
