import { useTranslation } from 'react-i18next';

import Note from '@/components/ui/Note';
import Screen from '@/components/ui/Screen';
import UnitPickerField from '@/components/ui/UnitPickerField';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useIsOnline } from '@/hooks/sync/useIsOnline';

import ChannelButtons from './ChannelButtons';
import RecentCalls from './RecentCalls';
import UnitResidents from './UnitResidents';

/** Without a choice, the first resident who can be called is selected, which saves the guard a tap. */
function findSelectedResident(residents, residentId) {
  return (
    residents.find(({ id }) => id === residentId) ??
    residents.find(({ availableChannels }) => availableChannels.length > 0) ??
    residents[0]
  );
}

export default function CallSetup({ selection, onSelect }) {
  const { t } = useTranslation('calls');
  const isOnline = useIsOnline();
  const { units, residents } = useDirectory();
  const unit = units.find(({ id }) => id === selection.unitId);
  const unitResidents = residents.filter(({ unitId }) => unitId === selection.unitId);
  const resident = findSelectedResident(unitResidents, selection.residentId);
  const offlineNote = !isOnline && <Note icon="cloud-offline">{t('common:connectionNeeded')}</Note>;

  return (
    <Screen
      task="calls"
      title={t('title')}
      footer={resident ? <ChannelButtons resident={resident} unitLabel={unit.label} /> : offlineNote}
    >
      <UnitPickerField value={selection.unitId} onChange={(unitId, residentId) => onSelect({ unitId, residentId })} />
      {unit ? (
        <UnitResidents unit={unit} residents={unitResidents} selectedId={resident?.id} onSelect={onSelect} />
      ) : (
        <RecentCalls onSelect={onSelect} />
      )}
    </Screen>
  );
}
