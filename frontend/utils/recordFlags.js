/** Returns the names of the warnings that apply to a visit or parcel. */
export function getRecordFlags({ syncState, missingPhotos, conflictCodes }) {
  return [
    syncState === 'pending' && 'notSynced',
    missingPhotos.length > 0 && 'photoMissing',
    conflictCodes.length > 0 && 'conflict',
  ].filter(Boolean);
}
