import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import OpenVisitList from '@/components/access/OpenVisitList';
import VisitSplitView from '@/components/log/VisitSplitView';
import Button from '@/components/ui/Button';
import ChipGroup from '@/components/ui/ChipGroup';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import SearchField from '@/components/ui/SearchField';
import { useSummary } from '@/hooks/sync/useSummary';
import { useDetailSelection } from '@/hooks/ui/useDetailSelection';
import { useVisits } from '@/hooks/visits/useVisits';
import { GUEST_TYPES } from '@/utils/visits';

const TYPES_BY_GROUP = { guests: GUEST_TYPES, residents: ['resident'] };

export default function AccessScreen() {
  const { t } = useTranslation('access');
  const [searchText, setSearchText] = useState('');
  const [group, setGroup] = useState('guests');
  const [selectedId, selectVisit] = useDetailSelection('/visits');
  const { activeVisitCount } = useSummary();
  const visitsQuery = useVisits({ q: searchText, type: TYPES_BY_GROUP[group], active: true });
  const groupOptions = [
    { value: 'guests', label: t('groups.guests', { visitCount: activeVisitCount }) },
    { value: 'residents', label: t('groups.residents') },
  ];

  return (
    <Screen task="access">
      <VisitSplitView selectedId={selectedId}>
        <ScreenHeader
          title={t('common:tabs.access')}
          action={
            <Button size="compact" icon="add" label={t('newAccess')} onPress={() => router.navigate('/access-form')} />
          }
        />
        <SearchField value={searchText} onChange={setSearchText} placeholder={t('searchPlaceholder')} />
        <ChipGroup aria-label={t('fields.personType')} options={groupOptions} value={group} onChange={setGroup} />
        <OpenVisitList
          query={visitsQuery}
          isFiltered={searchText !== ''}
          selectedId={selectedId}
          onSelect={selectVisit}
        />
      </VisitSplitView>
    </Screen>
  );
}
