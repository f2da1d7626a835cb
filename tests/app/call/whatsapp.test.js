import { screen } from '@testing-library/react-native';

import { buildCall, buildEndedCall } from '@tests/support/builders/calls';
import { renderCallScreen, startCall } from '@tests/support/calls';
import { deviceServices } from '@tests/support/device';
import { pressButton } from '@tests/support/interactions';
import { buildPage, getPostedBodies, mockApi } from '@tests/support/mockApi';

const callFields = { channel: 'whatsapp', status: 'awaiting_outcome', whatsappUrl: 'https://wa.me/ana.ruiz' };

beforeEach(() => {
  mockApi.onPost('/calls/call-1/end').reply(200, buildEndedCall({ channel: 'whatsapp' }));
});

test('opens the server’s link', async () => {
  await startCall('WhatsApp', callFields);

  expect(deviceServices.openURL).toHaveBeenCalledWith('https://wa.me/ana.ruiz');
});

test.each([
  ['Answered', 'answered'],
  ['No answer', 'no_answer'],
  ['Call failed', 'failed'],
])('logs the guard’s report "%s"', async (buttonName, outcome) => {
  await startCall('WhatsApp', callFields);

  await pressButton(buttonName);

  expect(getPostedBodies('/calls/call-1/end')).toEqual([{ outcome }]);
});

test('asks again when the report is not saved', async () => {
  mockApi.onPost('/calls/call-1/end').reply(429, { code: 'throttled', message: 'Too many attempts.' });
  await startCall('WhatsApp', callFields);

  await pressButton('Answered');

  expect(await screen.findByText('Too many attempts.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Answered', disabled: false })).toBeOnTheScreen();
});

test('logs a failure when the link does not open', async () => {
  deviceServices.openURL.mockRejectedValueOnce(new Error('No activity found'));

  await startCall('WhatsApp', callFields);

  expect(getPostedBodies('/calls/call-1/end')).toEqual([{ outcome: 'failed' }]);
});

test('takes the report from the recent calls after a restart', async () => {
  mockApi.onGet('/calls').reply(200, buildPage([buildCall(callFields)]));
  await renderCallScreen({ url: '/call' });

  await pressButton('Log result');
  await pressButton('Answered');

  expect(getPostedBodies('/calls/call-1/end')).toEqual([{ outcome: 'answered' }]);
});
