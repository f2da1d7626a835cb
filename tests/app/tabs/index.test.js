import { screen } from 'expo-router/testing-library';

import { buildComplex } from '@tests/support/builders/config';
import { mockApi } from '@tests/support/mockApi';
import { renderApp } from '@tests/support/renderApp';

const NO_CALLS = { callApp: false, callWhatsApp: false, callPhone: false };

test.each([
  [{}, ['Home', 'Access', 'Parcels', 'Chat', 'Log']],
  [{ parcels: false, chat: false }, ['Home', 'Access', 'Log']],
  [{ access: false }, ['Home', 'Parcels', 'Chat']],
])('shows the tabs of the plan %j', async (plan, expectedLabels) => {
  await renderApp({ complex: buildComplex({ plan }) });

  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual(expectedLabels);
});

test.each([
  [{}, ['New Access', 'Receive Parcel', 'Call Resident']],
  [{ parcels: false }, ['New Access', 'Call Resident']],
  [{ access: false, ...NO_CALLS }, ['Receive Parcel']],
])('shows the quick buttons of the plan %j', async (plan, expectedLabels) => {
  await renderApp({ complex: buildComplex({ plan }) });

  const buttons = screen.getAllByRole('button', { name: /New Access|Receive Parcel|Call Resident/ });
  expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(expectedLabels);
});

test('has no scanner when the plan has neither access nor parcels', async () => {
  await renderApp({ complex: buildComplex({ plan: { access: false, parcels: false } }) });

  expect(screen.getByText('Scanning is not part of the plan of Los Olivos.')).toBeOnTheScreen();
  expect(screen.queryByTestId('camera')).not.toBeOnTheScreen();
});

test.each(['/parcel-intake', '/no-such-route'])('opens Home for a link to the unavailable route %s', async (url) => {
  await renderApp({ url, complex: buildComplex({ plan: { parcels: false } }) });

  expect(await screen.findByRole('heading', { name: 'North Gate' })).toBeOnTheScreen();
});

test('shows the counts of active visits and pending parcels', async () => {
  mockApi.onGet('/summary').reply(200, { activeVisitCount: 14, pendingParcelCount: 27 });

  await renderApp();

  expect(await screen.findByRole('button', { name: 'Active visits: 14' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pending parcels: 27' })).toBeOnTheScreen();
});
