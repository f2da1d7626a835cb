import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SheetModal from '@/components/modals/SheetModal';
import Button from '@/components/ui/Button';
import Chip from '@/components/ui/Chip';
import Row from '@/components/ui/Row';
import TextField from '@/components/ui/TextField';
import { MAX_COURIER_LENGTH } from '@/utils/parcelLimits';
import { matchesSearch } from '@/utils/searchText';

export default function CourierModal({ visible, couriers, onSelect, onClose }) {
  const { t } = useTranslation('parcels');
  const [name, setName] = useState('');
  const trimmedName = name.trim();

  function handleSelect(courier) {
    onSelect(courier);
    setName('');
    onClose();
  }

  return (
    <SheetModal
      visible={visible}
      title={t('fields.courier')}
      onClose={onClose}
      footer={
        <Button label={t('intake.useCourier')} disabled={!trimmedName} onPress={() => handleSelect(trimmedName)} />
      }
    >
      <Row wrap gap="sm">
        {couriers
          .filter((courier) => matchesSearch(name, courier))
          .map((courier) => (
            <Chip key={courier} label={courier} onPress={() => handleSelect(courier)} />
          ))}
      </Row>
      <TextField
        label={t('intake.courierName')}
        value={name}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_COURIER_LENGTH}
        onChange={setName}
      />
    </SheetModal>
  );
}
