export function isPhotoItem(item) {
  return item.type === 'attachPhoto';
}

/** Returns one record for each id. A record of a later list replaces that of an earlier one. */
export function mergeById(...recordLists) {
  return [...new Map(recordLists.flat().map((record) => [record.id, record])).values()];
}

/** Returns the item to replay next: records in order, then photos. An exit waits for its rejected entry. */
export function findNextItem(items) {
  const rejectedIds = new Set(items.filter((item) => item.rejection).map((item) => item.id));
  const readyItems = items.filter((item) => !item.rejection && !rejectedIds.has(item.record.id));
  return readyItems.find((item) => !isPhotoItem(item)) ?? readyItems[0];
}

/** Mirrors the server's `canExit`. The author of a queued entry can be the guard of an earlier shift. */
function canExitVisit(visit, staff) {
  return staff.role === 'admin' || visit.entryStaffId === staff.id || visit.personType === 'resident';
}

function applyItem(record, item, staff) {
  const localPhotos = { ...record?.localPhotos, ...item.photos };
  if (isPhotoItem(item)) {
    return record && { ...record, localPhotos };
  }
  if (item.type === 'exitVisit' && item.rejection) {
    return record;
  }
  const permissions = item.type === 'createVisit' && { canExit: canExitVisit(item.record, staff) };
  return { ...item.record, ...permissions, localPhotos, syncState: 'pending' };
}

/** Mirrors the server: a resident's new entry closes their earlier open visit, with no exit time. */
function closeEarlierVisits(visitsById, entry) {
  for (const visit of visitsById.values()) {
    const isEarlier = Date.parse(visit.entryAt) < Date.parse(entry.entryAt);
    if (visit.personType === 'resident' && visit.residentId === entry.residentId && isEarlier) {
      visitsById.set(visit.id, { ...visit, status: 'closed', canExit: false });
    }
  }
}

/** Returns the `records` of `resource` as `staff` will see them once the server has stored `items`. */
export function applyQueue({ resource, records, items, staff }) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const item of items.filter((queuedItem) => queuedItem.resource === resource)) {
    if (item.type === 'createVisit' && item.record.personType === 'resident') {
      closeEarlierVisits(recordsById, item.record);
    }
    const record = applyItem(recordsById.get(item.record.id), item, staff);
    if (record) {
      recordsById.set(record.id, record);
    }
  }
  return [...recordsById.values()];
}
