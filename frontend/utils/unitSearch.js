import { getSearchTerms, normalizeSearchText } from './searchText';

/** Groups `residents` under their `units` and normalises every name once, so that a search only compares strings. */
export function buildUnitIndex(units, residents) {
  const entriesByUnitId = new Map(
    units.map(({ id, label }) => [id, { id, label, searchText: normalizeSearchText(label), residents: [] }]),
  );
  for (const { id, name, unitId } of residents) {
    entriesByUnitId.get(unitId)?.residents.push({ id, name, searchText: normalizeSearchText(name) });
  }
  return Array.from(entriesByUnitId.values());
}

function matchesLabel(entry, terms) {
  return terms.every((term) => entry.searchText.includes(term));
}

function matchesResident(entry, resident, terms) {
  return terms.every((term) => resident.searchText.includes(term) || entry.searchText.includes(term));
}

/** Returns the entries that match `query`: the exact label first, then other labels, then resident names. */
export function searchUnits(unitIndex, query) {
  const terms = getSearchTerms(query);
  if (terms.length === 0) return unitIndex;

  const exactLabels = [terms.join(''), terms.join(' ')];
  const exactMatches = [];
  const labelMatches = [];
  const residentMatches = [];
  for (const entry of unitIndex) {
    if (exactLabels.includes(entry.searchText)) exactMatches.push(entry);
    else if (matchesLabel(entry, terms)) labelMatches.push(entry);
    else if (entry.residents.some((resident) => matchesResident(entry, resident, terms))) residentMatches.push(entry);
  }
  return exactMatches.concat(labelMatches, residentMatches);
}

/** Returns the id of the only resident of `entry` that `query` can refer to, or undefined. */
export function findSoleResidentId(entry, query) {
  const terms = getSearchTerms(query);
  const residents = entry.residents.filter((resident) => matchesResident(entry, resident, terms));
  return residents.length === 1 ? residents[0].id : undefined;
}
