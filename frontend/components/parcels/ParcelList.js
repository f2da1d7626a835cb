import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChipGroup from '@/components/ui/ChipGroup';
import QueryList from '@/components/ui/QueryList';
import SearchField from '@/components/ui/SearchField';
import { useParcels } from '@/hooks/parcels/useParcels';
import { useSummary } from '@/hooks/sync/useSummary';
import { decodeLabel } from '@/utils/trackingNumber';

import ParcelRow from './ParcelRow';

export default function ParcelList({ selectedId, onSelect }) {
  const { t } = useTranslation('parcels');
  const [filter, setFilter] = useState('pending');
  const [searchText, setSearchText] = useState('');
  const q = decodeLabel(searchText.trim());
  const parcelsQuery = useParcels({ status: filter === 'all' ? undefined : filter, q });
  const { pendingParcelCount } = useSummary();

  const filterOptions = [
    { value: 'pending', label: [t('filters.pending'), pendingParcelCount].filter(Boolean).join(' · ') },
    { value: 'delivered', label: t('filters.delivered') },
    { value: 'all', label: t('filters.all') },
  ];
  const receiveAction = { label: t('intake.title'), icon: 'add', onPress: () => router.navigate('/parcel-intake') };

  return (
    <>
      <SearchField value={searchText} onChange={setSearchText} placeholder={t('list.search')} />
      <ChipGroup aria-label={t('filters.label')} options={filterOptions} value={filter} onChange={setFilter} />
      <QueryList
        query={parcelsQuery}
        isFiltered={Boolean(q)}
        extraData={selectedId}
        renderItem={({ item }) => (
          <ParcelRow parcel={item} selected={item.id === selectedId} onPress={() => onSelect(item.id)} />
        )}
        empty={{
          icon: 'cube-outline',
          title: t(`empty.${filter}.title`),
          message: t(`empty.${filter}.message`),
          action: filter === 'delivered' ? undefined : receiveAction,
        }}
      />
    </>
  );
}
