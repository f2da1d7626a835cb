import { act, screen } from '@testing-library/react-native';

import { setIsOnline } from '@/stores/connectionStore';
import { buildStaff } from '@tests/support/builders/config';
import { buildParcel, buildReassignedParcel } from '@tests/support/builders/parcels';
import { chooseOption, pressButton, typeText } from '@tests/support/interactions';
import { getPostedBodies, mockApi } from '@tests/support/mockApi';
import { mockParcels } from '@tests/support/parcels';
import { renderApp } from '@tests/support/renderApp';

const REASSIGN_PATH = '/parcels/parcel-1/reassign';

beforeEach(() => {
  const parcels = [buildParcel()];
  mockParcels(parcels);
  mockApi.onPost(REASSIGN_PATH).reply(() => {
    parcels[0] = buildReassignedParcel();
    return [200, parcels[0]];
  });
});

async function renderCompletedForm() {
  await renderApp({ url: '/parcels/parcel-1', staff: buildStaff({ role: 'admin' }) });
  await pressButton('Reassign');
  await chooseOption(/^Unit/, /B-202/);
  await typeText('Reason', 'Wrong tower');
}

test('reassigns the parcel and returns to its history', async () => {
  await renderCompletedForm();

  await pressButton('Reassign and notify');

  expect(getPostedBodies(REASSIGN_PATH)).toEqual([
    { unitId: 'unit-b202', residentId: 'resident-priya', reason: 'Wrong tower' },
  ]);
  expect(await screen.findByText('Reassigned to B-202 · Priya Nair')).toBeOnTheScreen();
});

test('requires 5 characters of reason after trimming', async () => {
  await renderCompletedForm();
  await typeText('Reason', '  typo  ');

  await pressButton('Reassign and notify');

  expect(screen.getByText('Give a reason of at least 5 characters')).toBeOnTheScreen();
  expect(getPostedBodies(REASSIGN_PATH)).toEqual([]);
});

test('requires a different recipient', async () => {
  await renderCompletedForm();
  await chooseOption(/^Unit/, /A-101/);
  await chooseOption(/^Recipient/, /Ana Ruiz/);

  await pressButton('Reassign and notify');

  expect(screen.getByText('Choose someone else')).toBeOnTheScreen();
});

test("keeps the form and shows the server's refusal", async () => {
  mockApi.onPost(REASSIGN_PATH).reply(409, { code: 'parcel_not_pending', message: 'Already collected' });
  await renderCompletedForm();

  await pressButton('Reassign and notify');

  expect(screen.getByText('Already collected')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong tower');
});

test('needs a connection', async () => {
  await renderCompletedForm();

  act(() => setIsOnline(false));

  expect(screen.getByText('Connection needed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reassign and notify' })).toBeDisabled();
});
