import { buildPage, mockApi } from './mockApi';

/** Serves the list and the details from the array `parcels`, which a test can change later. */
export function mockParcels(parcels) {
  mockApi.onGet('/parcels').reply(({ params: { status, unitId, q } }) => {
    const results = parcels.filter(
      (parcel) =>
        (!status || parcel.status === status) &&
        (!unitId || parcel.unitId === unitId) &&
        (!q || parcel.tracking.includes(q)),
    );
    return [200, buildPage(results)];
  });
  parcels.forEach(({ id }, index) => mockApi.onGet(`/parcels/${id}`).reply(() => [200, parcels[index]]));
}
