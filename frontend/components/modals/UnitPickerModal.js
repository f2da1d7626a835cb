import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '@/components/ui/ListRow';
import QueryList from '@/components/ui/QueryList';
import SearchField from '@/components/ui/SearchField';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useSheetAutoFocus } from '@/hooks/ui/useSheetAutoFocus';
import { buildUnitIndex, findSoleResidentId, searchUnits } from '@/utils/unitSearch';

import SheetModal from './SheetModal';

function UnitSearch({ value, onSelect }) {
  const { t } = useTranslation();
  const directoryQuery = useDirectory();
  const { units, residents } = directoryQuery;
  const autoFocusProps = useSheetAutoFocus();
  const listRef = useRef(null);
  // Not deferred: FlashList changes its layouts while rendering, and throws if that render is interrupted.
  const [query, setQuery] = useState('');
  const unitIndex = useMemo(() => buildUnitIndex(units, residents), [units, residents]);
  const matchingUnits = useMemo(() => searchUnits(unitIndex, query), [unitIndex, query]);

  function handleQueryChange(newQuery) {
    listRef.current?.scrollToTop();
    setQuery(newQuery);
  }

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
      <SearchField
        {...autoFocusProps}
        value={query}
        onChange={handleQueryChange}
        placeholder={t('units.searchPlaceholder')}
      />
      <QueryList
        ref={listRef}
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
