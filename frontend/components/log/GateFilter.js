import { useTranslation } from 'react-i18next';

import { useDirectory } from '@/hooks/directory/useDirectory';

import FilterMenu from './FilterMenu';

export default function GateFilter({ value, onChange }) {
  const { t } = useTranslation('log');
  const { gates } = useDirectory();
  const options = [
    { value: undefined, label: t('filters.allGates') },
    ...gates.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return <FilterMenu title={t('filters.gate')} options={options} value={value} onChange={onChange} />;
}
