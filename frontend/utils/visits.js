import { matchesSearch } from './searchText';

export const GUEST_TYPES = ['visitor', 'supplier'];
export const PERSON_TYPES = [...GUEST_TYPES, 'resident'];
export const ICON_BY_PERSON_TYPE = { visitor: 'person', supplier: 'construct', resident: 'home' };

export function normalizePlate(plate) {
  return plate
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/**
 * Converts the Access Form's values to the request body, without the fields that the person type hides.
 *
 * @returns {Omit<import('@/services/api/schema').components['schemas']['EntryRequest'], 'id'>}
 */
export function buildEntryBody({ personType, name, unitId, residentId, passId, company, plate, note }) {
  return {
    personType,
    name: name.trim(),
    unitId,
    residentId: personType === 'resident' ? residentId : null,
    passId,
    company: personType === 'supplier' ? company.trim() : '',
    plate: normalizePlate(plate),
    note: note.trim(),
  };
}

/**
 * Applies the query parameters of `GET /visits` to a queued or cached visit.
 *
 * @param {import('@/services/api/schema').components['schemas']['Visit']} visit
 */
export function matchesVisitParams(visit, { q = '', type, active, from, to, gateId }, getDayKey) {
  return (
    (!active || visit.status === 'open') &&
    (!type || type.includes(visit.personType)) &&
    (!gateId || [visit.entryGateId, visit.exitGateId].includes(gateId)) &&
    (!from || getDayKey(visit.entryAt) >= from) &&
    (!to || getDayKey(visit.entryAt) <= to) &&
    matchesSearch(q, visit.name, visit.unitLabel, visit.plate, visit.company)
  );
}
