import { useTranslation } from 'react-i18next';
import { useThrottledCallback } from 'use-debounce';

import QueryList from '@/components/ui/QueryList';
import StatusPill from '@/components/ui/StatusPill';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { useExitVisit } from '@/hooks/visits/useExitVisit';

import ExitButton from './ExitButton';
import VisitRow from './VisitRow';

// An exit moves the next row's button under the finger, where the second half of a double tap would press it.
const DOUBLE_TAP_INTERVAL_MS = 600;

export default function OpenVisitList({ query, isFiltered, selectedId, onSelect }) {
  const { t } = useTranslation('access');
  const { formatTimeOrMoment, formatDuration } = useDateFormat();
  const exitVisit = useThrottledCallback(useExitVisit(), DOUBLE_TAP_INTERVAL_MS, { trailing: false });

  function renderVisit({ item: visit }) {
    const duration = formatDuration(visit.entryAt);
    const entryText = t('enteredAt', { time: formatTimeOrMoment(visit.entryAt) });
    return (
      <VisitRow
        visit={visit}
        tone="access"
        timeText={visit.company ? duration : `${entryText} · ${duration}`}
        selected={visit.id === selectedId}
        trailing={!visit.canExit && <StatusPill tone="neutral" label={t('exit.otherGuard')} />}
        action={
          visit.canExit && (
            <ExitButton key={visit.id} size="compact" variant="tinted" visit={visit} onExit={exitVisit} />
          )
        }
        onPress={() => onSelect(visit.id)}
      />
    );
  }

  return (
    <QueryList
      query={query}
      isFiltered={isFiltered}
      renderItem={renderVisit}
      empty={{ icon: 'people-outline', tone: 'access', title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
