import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage, mockApi } from './mockApi';
import { advanceTime } from './renderApp';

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

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function chooseUnit(label) {
  await pressControl('button', /^Unit/);
  await pressControl('radio', new RegExp(label));
}
