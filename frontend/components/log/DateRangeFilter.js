import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '@/components/ui/Chip';
import { useDateFormat } from '@/hooks/ui/useDateFormat';

import DateRangeModal from './DateRangeModal';

export default function DateRangeFilter({ value, onChange }) {
  const { t } = useTranslation('log');
  const { formatDate } = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  const label =
    value.preset === 'custom'
      ? [...new Set([value.from, value.to])].map(formatDate).join(' – ')
      : t(`dates.presets.${value.preset}`);

  function handleSelect(dateRange) {
    onChange(dateRange);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        icon="calendar-outline"
        label={label}
        selected={value.preset !== 'allTime'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateRangeModal value={value} onSelect={handleSelect} onClose={() => setIsOpen(false)} />}
    </>
  );
}
