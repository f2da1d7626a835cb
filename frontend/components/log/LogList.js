import { useTranslation } from 'react-i18next';

import VisitRow from '@/components/access/VisitRow';
import Column from '@/components/ui/Column';
import Note from '@/components/ui/Note';
import QueryList from '@/components/ui/QueryList';
import SectionLabel from '@/components/ui/SectionLabel';
import { useIsOnline } from '@/hooks/sync/useIsOnline';
import { useDateFormat } from '@/hooks/ui/useDateFormat';

import VisitStatusPill from './VisitStatusPill';

export default function LogList({ query, isFiltered, selectedId, onSelect }) {
  const { t } = useTranslation('log');
  const { formatDay, formatTime, formatDate, getDayKey } = useDateFormat();
  const isOnline = useIsOnline();

  function formatTimes({ entryAt, exitAt }) {
    if (!exitAt) return t('access:enteredAt', { time: formatTime(entryAt) });
    const isSameDay = getDayKey(entryAt) === getDayKey(exitAt);
    const exitText = isSameDay ? formatTime(exitAt) : `${formatDate(exitAt)}, ${formatTime(exitAt)}`;
    return t('timeRange', { from: formatTime(entryAt), to: exitText });
  }

  // Deriving each heading from the previous row converts dates only for the rows on screen.
  function renderVisit({ item: visit, index }) {
    const previousVisit = query.records[index - 1];
    const startsDay = !previousVisit || getDayKey(previousVisit.entryAt) !== getDayKey(visit.entryAt);
    return (
      <Column>
        {startsDay && <SectionLabel>{formatDay(visit.entryAt)}</SectionLabel>}
        <VisitRow
          visit={visit}
          timeText={formatTimes(visit)}
          trailing={<VisitStatusPill status={visit.status} />}
          selected={visit.id === selectedId}
          onPress={() => onSelect(visit.id)}
        />
      </Column>
    );
  }

  return (
    <>
      {!isOnline && query.records.length > 0 && <Note icon="cloud-offline-outline">{t('offlineNote')}</Note>}
      <QueryList
        query={query}
        isFiltered={isFiltered}
        renderItem={renderVisit}
        empty={{ icon: 'time-outline', title: t('empty.title'), message: t('empty.message') }}
      />
    </>
  );
}
