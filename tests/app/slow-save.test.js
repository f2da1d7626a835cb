import { screen } from '@testing-library/react-native';

import { buildComplex } from '@tests/support/builders/config';
import { buildParcel } from '@tests/support/builders/parcels';
import { buildPassScan, PASS_TOKEN } from '@tests/support/builders/scans';
import { buildVisit } from '@tests/support/builders/visits';
import { reloadApp } from '@tests/support/device/appUpdates';
import { chooseOption, pressButton, typeText } from '@tests/support/interactions';
import { delayReply, mockApi } from '@tests/support/mockApi';
import { takePhoto } from '@tests/support/photos';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { submitReaderInput } from '@tests/support/scanner';

const RESPONSE_DELAY_MS = 4000;
const PASS_USED_ERROR = { code: 'pass_used', message: 'This pass was already used.' };

async function openPassForm(appOptions) {
  mockApi.onPost('/scans').reply(200, buildPassScan());
  const app = await renderApp(appOptions);
  await submitReaderInput(PASS_TOKEN);
  await pressButton('Register entry');
  return app;
}

async function openCompletedIntake() {
  await renderApp({ url: '/parcel-intake' });
  await pressButton('DHL', 'radio');
  await chooseOption(/^Unit/, /B-202/);
}

beforeEach(() => {
  mockApi.onPost('/visits').reply(delayReply(RESPONSE_DELAY_MS, 201, buildVisit()));
  mockApi.onPost('/parcels').reply(delayReply(RESPONSE_DELAY_MS, 201, buildParcel()));
});

test('a form that was saved behind the Call screen closes when the guard returns', async () => {
  const app = await openPassForm();
  await pressButton('Save entry');
  await pressButton('Call resident');
  await advanceTime(RESPONSE_DELAY_MS);

  await pressButton('Back');

  expect(app.getPathname()).toBe('/');
});

test('Back after Save does not show the pass as valid again', async () => {
  await openPassForm();
  await pressButton('Save entry');

  await pressButton('Back');

  expect(screen.queryByText('Valid pass')).not.toBeOnTheScreen();
});

test('a refused entry is reported even after the guard has left the form', async () => {
  mockApi.onPost('/visits').reply(delayReply(RESPONSE_DELAY_MS, 409, PASS_USED_ERROR));
  await openPassForm();
  await pressButton('Save entry');
  await pressButton('Back');

  await advanceTime(RESPONSE_DELAY_MS);

  expect(screen.getByText('Entry not saved for Camila Torres. This pass was already used.')).toBeOnTheScreen();
});

test('an update does not reload while Save waits for a photo upload', async () => {
  mockApi.onPost('/media').reply(() => new Promise(() => {}));
  await openPassForm({ complex: buildComplex({ minAppVersion: '2.0.0' }) });
  await takePhoto('ID');
  await advanceTime(58_000);
  await pressButton('Save entry');

  await advanceTime(2500);

  expect(reloadApp).not.toHaveBeenCalled();
});

test.each(['Save and notify', 'Save and receive another'])(
  'the late response to "%s" keeps the draft of the next parcel',
  async (buttonName) => {
    await openCompletedIntake();
    await pressButton(buttonName);
    await pressButton('Back');
    await pressButton('Receive Parcel');
    await typeText('Tracking number', 'LOCAL-77');
    await pressButton('Back');

    await advanceTime(RESPONSE_DELAY_MS);
    await pressButton('Receive Parcel');

    expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue('LOCAL-77');
  },
);

test('a refused parcel is reported even after the guard has left the form', async () => {
  const error = { code: 'validation_error', message: 'Check the form.', fields: { residentId: ['Moved out.'] } };
  mockApi.onPost('/parcels').reply(delayReply(RESPONSE_DELAY_MS, 400, error));
  await openCompletedIntake();
  await pressButton('Save and notify');
  await pressButton('Back');

  await advanceTime(RESPONSE_DELAY_MS);

  expect(screen.getByText('Parcel not saved. Check the form.')).toBeOnTheScreen();
});
