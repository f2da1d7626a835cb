import { screen } from '@testing-library/react-native';

import { buildClosedVisit, buildVisit } from '@tests/support/builders/visits';
import { pressButton } from '@tests/support/interactions';
import { buildPage, getPostedBodies, getRequestedParams, mockApi } from '@tests/support/mockApi';
import { renderApp } from '@tests/support/renderApp';

test('says that nobody is inside', async () => {
  await renderApp({ url: '/access' });

  expect(await screen.findByText('Nobody is inside')).toBeOnTheScreen();
});

test('requests open resident visits for the Residents group', async () => {
  await renderApp({ url: '/access' });

  await pressButton('Residents', 'radio');

  expect(getRequestedParams('/visits').at(-1)).toMatchObject({ type: ['resident'], active: true });
});

test('removes a visit after Exit', async () => {
  mockApi.onGet('/visits').reply(200, buildPage([buildVisit()]));
  mockApi.onPost('/visits/visit-1/exit').reply(200, buildClosedVisit());
  await renderApp({ url: '/access' });
  await screen.findByText('Camila Torres');
  mockApi.onGet('/visits').reply(200, buildPage([]));

  await pressButton('Exit: Camila Torres');

  expect(await screen.findByText('Nobody is inside')).toBeOnTheScreen();
});

test('ignores the second half of a double tap that lands on the next row', async () => {
  mockApi.onGet('/visits').reply(200, buildPage([buildVisit(), buildVisit({ id: 'visit-2', name: 'Hannah Lee' })]));
  mockApi.onPost('/visits/visit-1/exit').reply(200, buildClosedVisit());
  await renderApp({ url: '/access' });

  await pressButton('Exit: Camila Torres');
  await pressButton('Exit: Hannah Lee');

  expect(getPostedBodies('/visits/visit-2/exit')).toEqual([]);
});

test('shows why the server refused an exit', async () => {
  mockApi.onGet('/visits').reply(200, buildPage([buildVisit()]));
  mockApi.onPost('/visits/visit-1/exit').reply(409, { code: 'visit_closed', message: 'This visit is already closed.' });
  await renderApp({ url: '/access' });

  await pressButton('Exit: Camila Torres');

  expect(screen.getByText('This visit is already closed.')).toBeOnTheScreen();
});

test("offers no Exit for another guard's visit", async () => {
  mockApi.onGet('/visits').reply(200, buildPage([buildVisit({ canExit: false, entryStaffId: 'staff-2' })]));

  await renderApp({ url: '/access' });

  expect(await screen.findByText('Other guard')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Exit/ })).not.toBeOnTheScreen();
});
