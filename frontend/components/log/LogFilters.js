import { useTranslation } from 'react-i18next';

import Chip from '@/components/ui/Chip';
import ChipRow from '@/components/ui/ChipRow';
import SearchField from '@/components/ui/SearchField';
import { ICON_BY_PERSON_TYPE, PERSON_TYPES } from '@/utils/visits';

import DateRangeFilter from './DateRangeFilter';
import FilterMenu from './FilterMenu';

export default function LogFilters({ filters, onChange }) {
  const { t } = useTranslation('log');
  const isActiveOnly = Boolean(filters.active);
  const typeOptions = [
    { value: undefined, label: t('filters.allTypes'), icon: 'people' },
    ...PERSON_TYPES.map((type) => ({
      value: type,
      label: t(`access:personTypes.${type}`),
      icon: ICON_BY_PERSON_TYPE[type],
    })),
  ];

  return (
    <>
      <SearchField value={filters.q} onChange={(q) => onChange({ q })} placeholder={t('access:searchPlaceholder')} />
      <ChipRow>
        <DateRangeFilter value={filters.dateRange} onChange={(dateRange) => onChange({ dateRange })} />
        <FilterMenu
          title={t('filters.type')}
          label={filters.type ? undefined : t('filters.type')}
          options={typeOptions}
          value={filters.type?.[0]}
          onChange={(type) => onChange({ type: type && [type] })}
        />
        <Chip
          role="checkbox"
          aria-checked={isActiveOnly}
          label={t('filters.activeOnly')}
          selected={isActiveOnly}
          onPress={() => onChange({ active: isActiveOnly ? undefined : true })}
        />
      </ChipRow>
    </>
  );
}
