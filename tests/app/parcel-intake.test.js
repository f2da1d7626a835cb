import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildParcel } from '@tests/support/builders/parcels';
import { chooseOption, pressButton, typeText } from '@tests/support/interactions';
import { getPostedBodies, mockApi } from '@tests/support/mockApi';
import { mockParcels } from '@tests/support/parcels';
import { takePhoto } from '@tests/support/photos';
import { renderApp } from '@tests/support/renderApp';

beforeEach(() => {
  mockApi
    .onPost('/parcels')
    .reply(({ data }) => [201, buildParcel({ ...JSON.parse(data), residentName: 'Priya Nair' })]);
});

async function renderCompletedForm() {
  await renderApp({ url: '/parcel-intake' });
  await pressButton('DHL', 'radio');
  await chooseOption(/^Unit/, /B-202/);
}

async function scanLabelWithReader(label) {
  const field = screen.getByLabelText('Tracking number');
  await act(async () => fireEvent(field, 'submitEditing', { nativeEvent: { text: field.props.value + label } }));
}

test("saves a parcel for a unit's only resident, and closes the form", async () => {
  await renderCompletedForm();
  await typeText('Tracking number', 'LOCAL-77');
  await pressButton('Packages: one more');

  await pressButton('Save and notify');

  expect(getPostedBodies('/parcels')).toMatchObject([
    {
      unitId: 'unit-b202',
      residentId: 'resident-priya',
      courier: 'DHL',
      tracking: 'LOCAL-77',
      count: 2,
      courierPasswordUsed: false,
    },
  ]);
  expect(screen.getByText('Parcel saved. Priya Nair will get an email.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Tracking number')).not.toBeOnTheScreen();
});

test('sends and stores only the fact that a courier password was used', async () => {
  await renderCompletedForm();
  await typeText('Courier password', 'tulipan');

  await pressButton('Save and notify');

  expect(getPostedBodies('/parcels')).toMatchObject([{ courierPasswordUsed: true }]);
  const storageWrites = JSON.stringify(AsyncStorage.multiSet.mock.calls);
  expect(storageWrites).toContain('courierPasswordUsed');
  expect(storageWrites + JSON.stringify(getPostedBodies('/parcels'))).not.toContain('tulipan');
});

test('sends the key of the package photo', async () => {
  mockApi.onPost('/media').reply(201, { key: 'photo-1' });
  await renderCompletedForm();
  await takePhoto('Package photo');

  await pressButton('Save and notify');

  expect(getPostedBodies('/parcels')).toMatchObject([{ photoKey: 'photo-1' }]);
});

test("a reader's scan fills the tracking number without saving", async () => {
  await renderCompletedForm();

  await scanLabelWithReader(']C142078745\x1d9400100000000000000006');

  expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue('9400100000000000000006');
  expect(getPostedBodies('/parcels')).toEqual([]);
});

test('the tracking number opens the keyboard only after a tap', async () => {
  await renderApp({ url: '/parcel-intake' });
  expect(screen.getByLabelText('Tracking number')).toHaveProp('showSoftInputOnFocus', false);

  fireEvent.press(screen.getByLabelText('Tracking number'));

  expect(screen.getByLabelText('Tracking number')).toHaveProp('showSoftInputOnFocus', true);
});

test("a reader's second scan replaces the first", async () => {
  await renderApp({ url: '/parcel-intake' });
  await scanLabelWithReader('TBA300412978');

  await scanLabelWithReader('4410028876');

  expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue('4410028876');
});

test("the camera reads the tracking number from a label's QR", async () => {
  await renderApp({ url: '/parcel-intake' });
  await pressButton('Scan the label');

  await act(async () =>
    fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: '{"id":"40000000003","t":"lm"}' }),
  );

  expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue('40000000003');
});

test('warns about a tracking number that is already pending, and still saves', async () => {
  mockParcels([buildParcel({ tracking: 'TBA300412978' })]);
  await renderCompletedForm();
  await typeText('Tracking number', 'tba 300412978');
  expect(screen.getByText('This number is already pending')).toBeOnTheScreen();

  await pressButton('Save and notify');

  expect(getPostedBodies('/parcels')).toHaveLength(1);
});

test('"Save and receive another" starts a new parcel that keeps only the courier', async () => {
  await renderCompletedForm();
  await typeText('Tracking number', '4410028876');
  await typeText('Courier password', 'tulipan');

  await pressButton('Save and receive another');
  await chooseOption(/^Unit/, /B-202/);
  await pressButton('Save and receive another');

  const [firstBody, secondBody] = getPostedBodies('/parcels');
  expect(secondBody).toMatchObject({ courier: 'DHL', tracking: '', courierPasswordUsed: false });
  expect(secondBody.id).not.toBe(firstBody.id);
  expect(screen.getByLabelText('Courier password')).toHaveDisplayValue('');
});

test('offers a typed courier as a chip for the next parcel', async () => {
  await renderCompletedForm();
  await pressButton('Other…', 'radio');
  await typeText('Courier name', ' Moto Express ');
  await pressButton('Use this name');
  await pressButton('Save and notify');

  await pressButton('Receive Parcel');

  expect(screen.getByRole('radio', { name: 'Moto Express' })).not.toBeChecked();
});

test('marks the missing fields and sends nothing', async () => {
  await renderApp({ url: '/parcel-intake' });

  await pressButton('Save and notify');

  expect(screen.getByText('Choose a courier')).toBeOnTheScreen();
  expect(screen.getByText('Choose a unit')).toBeOnTheScreen();
  expect(getPostedBodies('/parcels')).toEqual([]);
});

test('clears the recipient when the unit changes', async () => {
  await renderCompletedForm();
  await chooseOption(/^Unit/, /A-101/);

  await pressButton('Save and notify');

  expect(screen.getByText('Choose a recipient')).toBeOnTheScreen();
});

test.each(['0', '', '1.5', '9400100000000000000006', 'TBA300412978'])(
  'refuses the count "%s" at its field',
  async (count) => {
    await renderCompletedForm();
    await typeText('Packages', count);

    await pressButton('Save and notify');

    expect(screen.getByText('Enter 1 to 99')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'DHL' })).toBeChecked();
    expect(getPostedBodies('/parcels')).toEqual([]);
  },
);

test("shows the server's refusal of the recipient, and keeps the form", async () => {
  const message = 'This resident does not live in this unit.';
  mockApi
    .onPost('/parcels')
    .reply(400, { code: 'validation_error', message: 'Refused', fields: { residentId: [message] } });
  await renderCompletedForm();

  await pressButton('Save and notify');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unit: B-202' })).toBeOnTheScreen();
});

test('tells the guard when the recipient has no email', async () => {
  mockApi.onPost('/parcels').reply(201, buildParcel({ recipientHasEmail: false }));
  await renderCompletedForm();

  await pressButton('Save and notify');

  expect(screen.getByText(/has no email/)).toBeOnTheScreen();
});

test('lists a parcel that was saved without a connection as not synced', async () => {
  mockApi.onPost('/parcels').networkError();
  await renderCompletedForm();

  await pressButton('Save and notify');
  await pressButton('Parcels', 'tab');

  expect(screen.getByRole('button', { name: /B-202 · Priya Nair/ })).toHaveTextContent(/Not synced/);
});

test('restores an unsaved form', async () => {
  await renderCompletedForm();
  await typeText('Tracking number', 'LOCAL-77');

  await pressButton('Back');
  await pressButton('Receive Parcel');

  expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue('LOCAL-77');
});

test('leaves no draft behind after "Save and receive another"', async () => {
  await renderCompletedForm();
  await pressButton('Save and receive another');

  await pressButton('Back');
  await pressButton('Receive Parcel');

  expect(screen.queryByText('Unsaved form restored')).not.toBeOnTheScreen();
});
