import { screen } from '@testing-library/react-native';

import { buildStaff } from '@tests/support/builders/config';
import { buildClosedVisit, buildVisit } from '@tests/support/builders/visits';
import { chooseOption, pressButton, typeText } from '@tests/support/interactions';
import { buildPage, getRequestedParams, mockApi } from '@tests/support/mockApi';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { fakeSocket } from '@tests/support/socket';

// 23:45 on 10 July in the complex's time zone.
const NOW = '2027-07-11T05:45:00Z';

function renderLog(options) {
  return renderApp({ url: '/log', now: NOW, ...options });
}

function getLastParams() {
  return getRequestedParams('/visits').at(-1);
}

test("requests the last 7 days of the complex's calendar", async () => {
  await renderLog();

  expect(getRequestedParams('/visits')).toContainEqual(
    expect.objectContaining({ from: '2027-07-04', to: '2027-07-10' }),
  );
});

test("shows times in the complex's time zone", async () => {
  mockApi.onGet('/visits').reply(200, buildPage([buildVisit({ entryAt: '2027-07-11T05:30:00Z' })]));

  await renderLog();

  expect(await screen.findByText('A-101 · in 23:30')).toBeOnTheScreen();
});

test('names the day of an exit that follows midnight', async () => {
  mockApi
    .onGet('/visits')
    .reply(200, buildPage([buildClosedVisit({ entryAt: '2027-07-10T04:00:00Z', exitAt: '2027-07-10T07:15:00Z' })]));

  await renderLog();

  expect(await screen.findByText('A-101 · 22:00 to 10 Jul, 01:15')).toBeOnTheScreen();
});

test('puts one heading above each day', async () => {
  const entryTimes = ['2027-07-11T05:30:00Z', '2027-07-10T15:00:00Z', '2027-07-09T15:00:00Z'];
  mockApi.onGet('/visits').reply(200, buildPage(entryTimes.map((entryAt) => buildVisit({ id: entryAt, entryAt }))));

  await renderLog();

  expect(await screen.findAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
});

describe('when a visit changes while another tab is open', () => {
  beforeEach(async () => {
    mockApi.onGet('/visits').reply(200, buildPage([]));
    await renderLog();
    await pressButton('Home', 'tab');
    mockApi.resetHistory();
    mockApi.onGet('/visits').reply(200, buildPage([buildVisit({ name: 'Nora Castillo' })]));
    await fakeSocket.receive('data:changed', { resource: 'visits' });
  });

  test('requests no page', () => {
    expect(getRequestedParams('/visits')).toEqual([]);
  });

  test('shows the change on return', async () => {
    await pressButton('Log', 'tab');

    expect(await screen.findByText('Nora Castillo')).toBeOnTheScreen();
  });
});

test('searches once the guard stops typing', async () => {
  await renderLog();

  await typeText('Name, unit or plate', 'pe');
  await typeText('Name, unit or plate', 'peña');
  await advanceTime(500);

  expect(
    getRequestedParams('/visits')
      .map(({ q }) => q)
      .filter(Boolean),
  ).toEqual(['peña']);
});

test('filters by person type', async () => {
  await renderLog();

  await chooseOption('Type', 'Supplier');

  expect(getLastParams().type).toEqual(['supplier']);
});

test('filters by active visits', async () => {
  await renderLog();

  await pressButton('Active only', 'checkbox');

  expect(getLastParams()).toMatchObject({ active: true, to: '2027-07-10' });
});

test('accepts custom dates in either order', async () => {
  await renderLog();
  await pressButton('Last 7 days');
  await pressButton(/^To:/);
  await typeText('Calendar', '2027-06-01');

  await pressButton('Show these dates');

  expect(getLastParams()).toMatchObject({ from: '2027-06-01', to: '2027-07-04' });
});

test('lets an admin filter by gate', async () => {
  await renderLog({ staff: buildStaff({ role: 'admin' }) });

  await chooseOption('All gates', 'South Gate');

  expect(getLastParams().gateId).toBe('gate-south');
});

test('hides the gate filter from a guard', async () => {
  await renderLog();

  expect(screen.getByRole('button', { name: 'Type' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'All gates' })).not.toBeOnTheScreen();
});
