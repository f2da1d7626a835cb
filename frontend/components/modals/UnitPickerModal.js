import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '@/components/ui/ListRow';
import QueryList from '@/components/ui/QueryList';
import SearchField from '@/components/ui/SearchField';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { buildUnitIndex, findSoleResidentId, searchUnits } from '@/utils/unitSearch';

import SheetModal from './SheetModal';

function UnitSearch({ value, onSelect }) {
  const { t } = useTranslation();
  const directoryQuery = useDirectory();
  const { units, residents } = directoryQuery;
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const unitIndex = useMemo(() => buildUnitIndex(units, residents), [units, residents]);
  const matchingUnits = useMemo(() => searchUnits(unitIndex, query), [unitIndex, query]);

  function renderUnit({ item: unit }) {
    return (
      <ListRow
        role="radio"
        icon="home"
        title={unit.label}
        subtitle={unit.residents.map((resident) => resident.name).join(', ') || t('units.noResidents')}
        checked={unit.id === value}
        onPress={() => onSelect(unit.id, findSoleResidentId(unit, query))}
      />
    );
  }

  return (
    <>
      <SearchField autoFocus value={searchText} onChange={setSearchText} placeholder={t('units.searchPlaceholder')} />
      <QueryList
        query={directoryQuery}
        items={matchingUnits}
        renderItem={renderUnit}
        isFiltered={units.length > 0}
        empty={{ icon: 'home-outline', title: t('units.emptyTitle'), message: t('units.emptyMessage') }}
      />
    </>
  );
}

export default function UnitPickerModal({ visible, value, onSelect, onClose }) {
  const { t } = useTranslation();

  function handleSelect(unitId, residentId) {
    onSelect(unitId, residentId);
    onClose();
  }

  return (
    <SheetModal fill visible={visible} title={t('units.pickerTitle')} onClose={onClose}>
      <UnitSearch value={value} onSelect={handleSelect} />
    </SheetModal>
  );
}
