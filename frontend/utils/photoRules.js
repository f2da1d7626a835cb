import { normalizePlate } from './visits';

export const PHOTO_TYPES = ['id', 'vehicle', 'plate'];

/** Residents are identified by the directory, so their ID is never photographed. */
export function getPhotoTypes(personType) {
  return PHOTO_TYPES.filter((photoType) => photoType !== 'id' || personType !== 'resident');
}

/** Returns the photo types that `photoRules` require of an entry. */
export function getRequiredPhotoTypes(photoRules, { personType, plate }) {
  const hasVehicle = normalizePlate(plate) !== '';
  const isRequiredByType = {
    id: { visitor: photoRules.visitorId, supplier: photoRules.supplierId }[personType],
    vehicle: photoRules.vehicle && hasVehicle,
    plate: photoRules.plate && hasVehicle,
  };
  return PHOTO_TYPES.filter((photoType) => isRequiredByType[photoType]);
}
