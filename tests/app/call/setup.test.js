import { act, screen } from '@testing-library/react-native';

import { setIsOnline } from '@/stores/connectionStore';
import { buildCall, buildEndedCall } from '@tests/support/builders/calls';
import { buildComplex } from '@tests/support/builders/config';
import { buildDirectory, buildResident } from '@tests/support/builders/directory';
import { renderCallScreen } from '@tests/support/calls';
import { pressButton } from '@tests/support/interactions';
import { buildPage, getPostedBodies, mockApi } from '@tests/support/mockApi';

test('selects the first resident who can be called', async () => {
  const residents = [buildResident({ id: 'resident-luis', name: 'Luis Ruiz', availableChannels: [] }), buildResident()];

  await renderCallScreen({ directory: buildDirectory({ residents }) });

  expect(await screen.findByRole('radio', { name: /Ana Ruiz/ })).toBeChecked();
});

test('selects the resident of the link', async () => {
  await renderCallScreen({ url: '/call?unitId=unit-a101&residentId=resident-luis' });

  expect(await screen.findByRole('radio', { name: /Luis Ruiz/ })).toBeChecked();
});

test('shows only the channels of the plan', async () => {
  await renderCallScreen({ complex: buildComplex({ plan: { callApp: false, callPhone: false } }) });

  expect(await screen.findByRole('button', { name: 'WhatsApp' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /^(App|Phone)$/ })).not.toBeOnTheScreen();
});

test('disables a channel that cannot reach the resident, and says why', async () => {
  const residents = [buildResident({ availableChannels: ['app', 'phone'] })];

  await renderCallScreen({ directory: buildDirectory({ residents }) });

  expect(await screen.findByRole('button', { name: 'WhatsApp' })).toBeDisabled();
  expect(screen.getByText('WhatsApp: no username on file')).toBeOnTheScreen();
});

test('offers no channel for a resident without a contact', async () => {
  await renderCallScreen();

  await pressButton(/Luis Ruiz/, 'radio');

  expect(await screen.findByText(/Your administration can add one/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(App|WhatsApp|Phone)$/ })).not.toBeOnTheScreen();
});

test('says when nobody lives in the unit', async () => {
  await renderCallScreen({ directory: buildDirectory({ residents: [] }) });

  expect(await screen.findByText('No residents')).toBeOnTheScreen();
});

test('needs a connection', async () => {
  mockApi.onGet('/health').networkError();
  await renderCallScreen();
  await screen.findByRole('button', { name: 'Phone' });

  await act(async () => setIsOnline(false));

  expect(screen.getByText('Connection needed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Phone' })).toBeDisabled();
});

test('lists recent calls with their outcomes', async () => {
  const calls = [buildEndedCall({ outcome: 'no_answer', endReason: 'busy' }), buildCall({ id: 'call-2' })];
  mockApi.onGet('/calls').reply(200, buildPage(calls));

  await renderCallScreen({ url: '/call' });

  expect(await screen.findByText('No answer')).toBeOnTheScreen();
  expect(screen.getByText('In progress')).toBeOnTheScreen();
});

test('selects the resident of a recent call', async () => {
  mockApi.onGet('/calls').reply(200, buildPage([buildEndedCall()]));
  await renderCallScreen({ url: '/call' });

  await pressButton(/Ana Ruiz/);

  expect(await screen.findByRole('radio', { name: /Answered today at/ })).toBeChecked();
});

test('shows the server’s refusal and offers the channels again', async () => {
  mockApi.onPost('/calls').reply(409, { code: 'channel_unavailable', message: 'Another guard is calling.' });
  await renderCallScreen();

  await pressButton('Phone');

  expect(getPostedBodies('/calls')).toEqual([{ residentId: 'resident-ana', channel: 'phone' }]);
  expect(await screen.findByText('Another guard is calling.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Phone' })).toBeEnabled();
});
