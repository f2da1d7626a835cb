/** What differs between the two kinds of record that work offline. */
export const RESOURCES = {
  visits: {
    activeParams: { active: true },
    isActive: (visit) => visit.status === 'open',
    getCreationTime: (visit) => Date.parse(visit.entryAt),
    getPhotoKeys: (visit) => visit.photoKeys,
    buildPhotoFields: (photoKeys) => ({ photoKeys }),
    buildPhotoPath: (visitId, photoType) => `/visits/${visitId}/photos/${photoType}`,
  },
  parcels: {
    activeParams: { status: 'pending' },
    isActive: (parcel) => parcel.status === 'pending',
    getCreationTime: (parcel) => Date.parse(parcel.receivedAt),
    getPhotoKeys: (parcel) => ({ package: parcel.photoKey }),
    buildPhotoFields: (photoKeys) => ({ photoKey: photoKeys.package }),
    buildPhotoPath: (parcelId) => `/parcels/${parcelId}/photo`,
  },
};
