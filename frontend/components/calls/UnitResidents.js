import { useTranslation } from 'react-i18next';

import Column from '@/components/ui/Column';
import EmptyState from '@/components/ui/EmptyState';
import ListRow from '@/components/ui/ListRow';
import Scroller from '@/components/ui/Scroller';
import SectionLabel from '@/components/ui/SectionLabel';
import { useRecentCalls } from '@/hooks/calls/useRecentCalls';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { summarizeCall } from '@/utils/callDisplay';

import CallRow from './CallRow';

const RECENT_CALL_COUNT = 5;

/** The residents of `unit`, each with their last call, above the unit's recent calls. */
export default function UnitResidents({ unit, residents, selectedId, onSelect }) {
  const { t } = useTranslation('calls');
  const { formatMoment } = useDateFormat();
  const calls = useRecentCalls(unit.id).data?.pages[0].results ?? [];

  function describeResident(resident) {
    if (!resident.hasContact) return t('noContact');
    const lastCall = calls.find((call) => call.residentId === resident.id && call.status === 'ended');
    return lastCall && `${t(summarizeCall(lastCall).labelKey)} ${formatMoment(lastCall.startedAt)}`;
  }

  if (residents.length === 0) {
    return <EmptyState icon="people-outline" title={t('noResidents.title')} message={t('noResidents.message')} />;
  }
  return (
    <Scroller>
      <SectionLabel>{t('common:units.resident')}</SectionLabel>
      <Column role="radiogroup" aria-label={t('common:units.resident')}>
        {residents.map((resident) => (
          <ListRow
            key={resident.id}
            role="radio"
            title={resident.name}
            subtitle={describeResident(resident)}
            avatarName={resident.name}
            tone={resident.hasContact ? 'calls' : 'neutral'}
            checked={resident.id === selectedId}
            onPress={() => onSelect({ unitId: unit.id, residentId: resident.id })}
          />
        ))}
      </Column>
      {calls.length > 0 && <SectionLabel>{t('recent.title')}</SectionLabel>}
      {calls.slice(0, RECENT_CALL_COUNT).map((call) => (
        <CallRow key={call.id} call={call} onSelect={onSelect} />
      ))}
    </Scroller>
  );
}
