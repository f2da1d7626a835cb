import { act, screen } from '@testing-library/react-native';

import { submitRecord } from '@/services/sync/submission';
import { setIsOnline } from '@/stores/connectionStore';
import { buildResident } from '@tests/support/builders/directory';
import { buildDeliveredParcel, buildParcel } from '@tests/support/builders/parcels';
import { pressButton } from '@tests/support/interactions';
import { delayReply, getPostedBodies, mockApi } from '@tests/support/mockApi';
import { mockParcels } from '@tests/support/parcels';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { submitReaderInput } from '@tests/support/scanner';

const TOKEN = '7'.repeat(20);
const AMAZON_PATH = '/parcels/amazon/deliver';
const DHL_PATH = '/parcels/dhl/deliver';

function mockScannedResident(overrides) {
  const resident = buildResident({ unitLabel: 'A-101', ...overrides });
  const oldestParcelAt = buildParcel().receivedAt;
  mockApi.onPost('/scans').reply(200, { state: 'resident', resident, pendingParcelCount: 2, oldestParcelAt });
}

async function renderSelection() {
  await renderApp({ url: '/parcel-handover' });
  await submitReaderInput(TOKEN);
}

beforeEach(() => {
  const parcels = [
    buildParcel({ id: 'amazon', count: 2 }),
    buildParcel({ id: 'dhl', courier: 'DHL', gateId: 'gate-south', gateName: 'South Gate' }),
    buildParcel({ id: 'other-unit', courier: 'FedEx', unitId: 'unit-c305' }),
  ];
  mockParcels(parcels);
  parcels.forEach((parcel) => mockApi.onPost(`/parcels/${parcel.id}/deliver`).reply(200, buildDeliveredParcel(parcel)));
  mockScannedResident();
});

test("one scan on Home and two taps hand over the unit's parcels, and return to a ready scanner", async () => {
  const app = await renderApp();

  await submitReaderInput(TOKEN);
  await pressButton('Hand over parcels');
  await pressButton('Hand over 3 packages');

  expect([AMAZON_PATH, DHL_PATH].flatMap(getPostedBodies)).toEqual([{ qrToken: TOKEN }, { qrToken: TOKEN }]);
  expect(screen.getByText('3 packages handed to Ana Ruiz')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('a handover that started from the list stays open for the next resident', async () => {
  await renderSelection();

  await pressButton('Hand over 3 packages');

  expect(screen.getByText("Scan the resident's QR")).toBeOnTheScreen();
});

test('leaves a deselected parcel pending', async () => {
  await renderSelection();

  await pressButton(/Amazon/, 'checkbox');
  await pressButton('Hand over 1 package');

  expect(getPostedBodies(AMAZON_PATH)).toEqual([]);
  expect(getPostedBodies(DHL_PATH)).toHaveLength(1);
});

test('leaves out a parcel that the server has not stored yet', async () => {
  mockApi.onPost('/parcels').reply(500);
  await renderSelection();
  const body = {
    id: 'unsent',
    unitId: 'unit-a101',
    residentId: 'resident-ana',
    courier: 'UPS',
    tracking: '',
    count: 1,
  };

  await act(() => submitRecord({ type: 'createParcel', body, photos: {} }));

  expect(await screen.findByRole('checkbox', { name: /UPS/, disabled: true })).toHaveTextContent(/Not synced/);
  expect(await screen.findByRole('button', { name: 'Hand over 3 packages' })).toBeEnabled();
});

test('says when another gate holds a parcel', async () => {
  await renderSelection();

  expect(await screen.findByRole('checkbox', { name: /DHL/ })).toHaveTextContent(/At South Gate/);
});

test("refuses the QR of a resident outside the parcel's unit", async () => {
  mockScannedResident({ unitId: 'unit-b202' });
  await renderApp({ url: '/parcels/amazon' });
  await pressButton('Hand over');

  await submitReaderInput(TOKEN);

  expect(await screen.findByText('QR does not match this unit')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

test('refuses a code that belongs to no resident of the complex', async () => {
  mockApi.onPost('/scans').reply(200, { state: 'wrong_complex' });

  await renderSelection();

  expect(await screen.findByText("Not a resident's QR")).toBeOnTheScreen();
});

test('says when nothing is pending for the unit', async () => {
  mockScannedResident({ unitId: 'unit-b202', unitLabel: 'B-202' });

  await renderSelection();

  expect(await screen.findByText('Nothing is pending for B-202.')).toBeOnTheScreen();
});

test('a partial failure says which parcels were handed over', async () => {
  mockApi.onPost(DHL_PATH).reply(409, { code: 'parcel_not_pending', message: 'Already collected' });
  await renderSelection();

  await pressButton('Hand over 3 packages');

  expect(screen.getByText('1 of 2 parcels was handed over')).toBeOnTheScreen();
  expect(screen.getByRole('summary', { name: /Amazon/ })).toHaveTextContent(/Handed over/);
  expect(screen.getByRole('summary', { name: /DHL/ })).toHaveTextContent(/Already collected/);
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

test('Retry completes a handover after a server error', async () => {
  mockApi.onPost(DHL_PATH).reply(500);
  await renderSelection();
  await pressButton('Hand over 3 packages');
  mockApi.onPost(DHL_PATH).reply(200, buildDeliveredParcel({ id: 'dhl' }));

  await pressButton('Retry');

  expect(screen.getByText('3 packages handed to Ana Ruiz')).toBeOnTheScreen();
});

test('a failed Retry still lists the parcels that were already handed over', async () => {
  mockApi.onPost(DHL_PATH).reply(500);
  await renderSelection();
  await pressButton('Hand over 3 packages');
  mockApi.onPost(AMAZON_PATH).reply(500);

  await pressButton('Retry');

  expect(screen.getByRole('summary', { name: /Amazon/ })).toHaveTextContent(/Handed over/);
});

test('a late response to an earlier scan does not replace the current resident', async () => {
  const earlierResident = buildResident({ name: 'Priya Nair', unitId: 'unit-b202', unitLabel: 'B-202' });
  mockApi.onPost('/scans').reply(delayReply(1500, 200, { state: 'resident', resident: earlierResident }));
  await renderSelection();
  mockScannedResident();
  await submitReaderInput('8'.repeat(20));

  await advanceTime(1500);

  expect(screen.getByText('Unit A-101')).toBeOnTheScreen();
});

test('does not scan without a connection', async () => {
  await renderApp({ url: '/parcel-handover' });

  act(() => setIsOnline(false));

  expect(screen.getByText('Connection needed')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Reader input')).not.toBeOnTheScreen();
});

test('blocks the confirmation when the connection drops after the scan', async () => {
  await renderSelection();
  await screen.findAllByRole('checkbox');

  act(() => setIsOnline(false));

  expect(screen.getByText('Connection needed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Hand over 3 packages' })).toBeDisabled();
});
