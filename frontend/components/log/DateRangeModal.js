import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SheetModal from '@/components/modals/SheetModal';
import Button from '@/components/ui/Button';
import Chip from '@/components/ui/Chip';
import PickerButton from '@/components/ui/PickerButton';
import Row from '@/components/ui/Row';
import { useDevice } from '@/contexts/DeviceContext';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { useTodayKey } from '@/hooks/ui/useTodayKey';
import { buildCustomRange, DATE_PRESETS, resolveDateRange } from '@/utils/dateRanges';

export default function DateRangeModal({ value, onSelect, onClose }) {
  const { t } = useTranslation('log');
  const { DatePicker } = useDevice();
  const { formatDate } = useDateFormat();
  const todayKey = useTodayKey();
  const [days, setDays] = useState({ from: todayKey, to: todayKey, ...resolveDateRange(value, todayKey) });
  const [editedBound, setEditedBound] = useState(null);

  return (
    <SheetModal
      visible
      title={t('dates.title')}
      onClose={onClose}
      footer={<Button label={t('dates.apply')} onPress={() => onSelect(buildCustomRange(days.from, days.to))} />}
    >
      <Row wrap gap="sm">
        {DATE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            aria-checked={preset === value.preset}
            label={t(`dates.presets.${preset}`)}
            selected={preset === value.preset}
            onPress={() => onSelect({ preset })}
          />
        ))}
      </Row>
      <Row equal>
        <PickerButton
          label={t('dates.from')}
          valueLabel={formatDate(days.from)}
          onPress={() => setEditedBound('from')}
        />
        <PickerButton label={t('dates.to')} valueLabel={formatDate(days.to)} onPress={() => setEditedBound('to')} />
      </Row>
      {editedBound && (
        <DatePicker
          key={editedBound}
          value={days[editedBound]}
          onSelect={(dayKey) => setDays({ ...days, [editedBound]: dayKey })}
          onClose={() => setEditedBound(null)}
        />
      )}
    </SheetModal>
  );
}
