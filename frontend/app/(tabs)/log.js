import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import GateFilter from '@/components/log/GateFilter';
import LogFilters from '@/components/log/LogFilters';
import LogList from '@/components/log/LogList';
import VisitSplitView from '@/components/log/VisitSplitView';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { useDetailSelection } from '@/hooks/ui/useDetailSelection';
import { useFeatures } from '@/hooks/ui/useFeatures';
import { useTodayKey } from '@/hooks/ui/useTodayKey';
import { useVisits } from '@/hooks/visits/useVisits';
import { resolveDateRange } from '@/utils/dateRanges';

export default function LogScreen() {
  const { t } = useTranslation();
  const { isAdmin } = useFeatures();
  const [filters, setFilters] = useState({ q: '', dateRange: { preset: 'last7Days' } });
  const [selectedId, selectVisit] = useDetailSelection('/visits');
  const { dateRange, ...params } = filters;
  const visitsQuery = useVisits({ ...params, ...resolveDateRange(dateRange, useTodayKey()) });

  function handleFilterChange(changedFilters) {
    setFilters({ ...filters, ...changedFilters });
  }

  return (
    <Screen task="log">
      <VisitSplitView selectedId={selectedId}>
        <ScreenHeader
          title={t('tabs.log')}
          action={
            isAdmin && <GateFilter value={filters.gateId} onChange={(gateId) => handleFilterChange({ gateId })} />
          }
        />
        <LogFilters filters={filters} onChange={handleFilterChange} />
        <LogList
          query={visitsQuery}
          isFiltered={Object.values(params).some(Boolean)}
          selectedId={selectedId}
          onSelect={selectVisit}
        />
      </VisitSplitView>
    </Screen>
  );
}
