import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChipGroup from '@/components/ui/ChipGroup';
import { useCourierStore } from '@/stores/courierStore';

import CourierModal from './CourierModal';

const CHIP_COUNT = 3;
const OTHER_OPTION_VALUE = null;

/** Offers the most recently used couriers as chips, and every other one in a sheet. */
export default function CourierField({ label, value, error, onChange }) {
  const { t } = useTranslation('parcels');
  const [isModalVisible, setIsModalVisible] = useState(false);
  const couriers = useCourierStore((state) => state.couriers);

  const recentCouriers = couriers.slice(0, CHIP_COUNT);
  const chipCouriers =
    !value || recentCouriers.includes(value) ? recentCouriers : [value, ...recentCouriers.slice(0, -1)];
  const options = [
    ...chipCouriers.map((courier) => ({ value: courier, label: courier })),
    { value: OTHER_OPTION_VALUE, label: t('intake.otherCourier') },
  ];

  function handleChange(optionValue) {
    if (optionValue === OTHER_OPTION_VALUE) {
      setIsModalVisible(true);
    } else {
      onChange(optionValue);
    }
  }

  return (
    <>
      <ChipGroup fill label={label} options={options} value={value} error={error} onChange={handleChange} />
      <CourierModal
        visible={isModalVisible}
        couriers={couriers}
        onSelect={onChange}
        onClose={() => setIsModalVisible(false)}
      />
    </>
  );
}
