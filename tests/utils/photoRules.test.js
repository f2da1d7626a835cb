import { getRequiredPhotoTypes } from '@/utils/photoRules';

test.each([
  [{ visitorId: true }, 'visitor', '', ['id']],
  [{ visitorId: true }, 'supplier', '', []],
  [{ supplierId: true }, 'supplier', '', ['id']],
  [{ visitorId: true, supplierId: true }, 'resident', '', []],
  [{ vehicle: true, plate: true }, 'resident', 'abc 123', ['vehicle', 'plate']],
  [{ vehicle: true, plate: true }, 'visitor', ' - ', []],
])('rules %j for a %s with plate "%s" require %j', (photoRules, personType, plate, expectedTypes) => {
  expect(getRequiredPhotoTypes(photoRules, { personType, plate })).toEqual(expectedTypes);
});
