import { useState } from 'react';

import OptionsModal from '@/components/modals/OptionsModal';
import Chip from '@/components/ui/Chip';

/** A chip that opens `options` in a sheet. It shows `label`, or else the chosen option. */
export default function FilterMenu({ title, label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const chosenOption = options.find((option) => option.value === value);

  return (
    <>
      <Chip dropdown label={label ?? chosenOption?.label} selected={Boolean(value)} onPress={() => setIsOpen(true)} />
      <OptionsModal
        visible={isOpen}
        title={title}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
