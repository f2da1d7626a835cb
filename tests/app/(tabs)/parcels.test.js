import { act, screen } from '@testing-library/react-native';

import { setIsOnline } from '@/stores/connectionStore';
import { buildDeliveredParcel, buildParcel, buildReassignedParcel } from '@tests/support/builders/parcels';
import { pressButton, typeText } from '@tests/support/interactions';
import { mockApi } from '@tests/support/mockApi';
import { mockParcels } from '@tests/support/parcels';
import { advanceTime, renderApp } from '@tests/support/renderApp';

async function renderList(parcels) {
  mockParcels(parcels);
  return renderApp({ url: '/parcels' });
}

async function searchParcels(text) {
  await typeText('Unit or tracking number', text);
  await advanceTime(500);
  await advanceTime(0);
}

test.each([
  [/^Pending/, ['Amazon']],
  ['Delivered', ['DHL']],
  ['All', ['Amazon', 'DHL']],
])('the filter %s lists %j', async (filterName, expectedCouriers) => {
  await renderList([buildParcel({ tracking: '' }), buildDeliveredParcel({ id: 'dhl', courier: 'DHL', tracking: '' })]);

  await pressButton(filterName, 'radio');

  const courierTexts = await screen.findAllByText(/Amazon|DHL/);
  expect(courierTexts.map((text) => text.props.children)).toEqual(expectedCouriers);
});

test('marks several packages, a password and a reassignment', async () => {
  await renderList([{ ...buildReassignedParcel(), count: 2, courierPasswordUsed: true }]);

  expect(await screen.findByRole('button', { name: /B-202/ })).toHaveTextContent(
    /2 packages.*Password used.*Reassigned/,
  );
});

test('finds a parcel by a label that is scanned into the search field', async () => {
  await renderList([buildParcel(), buildParcel({ id: 'ml', courier: 'Mercado Libre', tracking: '40000000003' })]);

  await searchParcels('{"id":"40000000003","t":"lm"}');

  expect(await screen.findByText(/Mercado Libre/)).toBeOnTheScreen();
  expect(screen.queryByText(/Amazon/)).not.toBeOnTheScreen();
});

test('finds a scanned barcode by its printed digits while offline', async () => {
  mockApi.onGet('/health').networkError();
  await renderList([
    buildParcel(),
    buildParcel({ id: 'fedex', courier: 'FedEx', tracking: '1001921334250001000300123456789012' }),
  ]);
  act(() => setIsOnline(false));

  await searchParcels('1234 5678 9012');

  expect(screen.getByText(/FedEx/)).toBeOnTheScreen();
  expect(screen.queryByText(/Amazon/)).not.toBeOnTheScreen();
});

test('says when a search has no match', async () => {
  await renderList([buildParcel()]);

  await searchParcels('Z-999');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('an empty list leads to the intake', async () => {
  const app = await renderList([]);

  await pressButton('Receive Parcel');

  expect(app.getPathname()).toBe('/parcel-intake');
});

test('a row opens the parcel', async () => {
  const app = await renderList([buildParcel()]);

  await pressButton(/A-101/);

  expect(app.getPathname()).toBe('/parcels/parcel-1');
});
