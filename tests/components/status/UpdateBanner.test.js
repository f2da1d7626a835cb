import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { updateComplex } from '@/services/config';
import { useCallStore } from '@/stores/callStore';
import { buildComplex } from '@tests/support/builders/config';
import { buildVisit } from '@tests/support/builders/visits';
import { downloadUpdate, getRunningBuild, reloadApp } from '@tests/support/device/appUpdates';
import { pressButton, typeText } from '@tests/support/interactions';
import { delayReply, mockApi } from '@tests/support/mockApi';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { resetMemory } from '@tests/support/state';

const MINUTE_MS = 60_000;

function renderOutdatedApp(url = '/profile') {
  return renderApp({ url, complex: buildComplex({ minAppVersion: '1.10.0' }) });
}

function restartApp() {
  const now = Date.now();
  screen.unmount();
  resetMemory();
  return renderApp({ now, complex: buildComplex({ minAppVersion: '1.10.0' }) });
}

beforeEach(() => {
  getRunningBuild.mockReturnValue({ version: '1.9.0', updateId: 'embedded' });
  downloadUpdate.mockResolvedValue(null);
});

test('reloads when the 60 s countdown reaches zero', async () => {
  await renderOutdatedApp();
  await advanceTime(59_000);
  expect(screen.getByText('Updating in 1 s')).toBeOnTheScreen();
  expect(reloadApp).not.toHaveBeenCalled();

  await advanceTime(1000);

  expect(reloadApp).toHaveBeenCalledTimes(1);
});

test('compares versions by number', async () => {
  getRunningBuild.mockReturnValue({ version: '1.10.0', updateId: 'embedded' });

  await renderApp({ complex: buildComplex({ minAppVersion: '1.9.0' }) });

  expect(screen.queryByText(/Updating|required/)).not.toBeOnTheScreen();
});

test('counts down when the configuration version rises', async () => {
  await renderApp();

  await act(() => updateComplex({ configVersion: 2 }));

  expect(screen.getByText('Updating in 60 s')).toBeOnTheScreen();
});

test('shows a steady notice after one reload when no newer build exists', async () => {
  await renderOutdatedApp();
  await advanceTime(MINUTE_MS);

  await restartApp();
  await advanceTime(10 * MINUTE_MS);

  expect(screen.getByText('Version 1.10.0 is required')).toBeOnTheScreen();
  expect(reloadApp).toHaveBeenCalledTimes(1);
});

test('launches a build that is published after the first reload', async () => {
  await renderOutdatedApp();
  await advanceTime(MINUTE_MS);
  await restartApp();
  downloadUpdate.mockResolvedValue('release-2');

  await advanceTime(6 * MINUTE_MS);
  await advanceTime(MINUTE_MS);

  expect(reloadApp).toHaveBeenLastCalledWith({ hasDownloadedUpdate: true });
});

test('keeps working while a slow download outlasts the countdown', async () => {
  downloadUpdate.mockReturnValue(new Promise(() => {}));
  await renderOutdatedApp();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Downloading it now. Keep working.')).toBeOnTheScreen();
  expect(reloadApp).not.toHaveBeenCalled();
});

test('starts a full countdown 5 minutes after Postpone', async () => {
  await renderOutdatedApp();

  await pressButton('Postpone 5 min');
  await advanceTime(5 * MINUTE_MS);

  expect(screen.getByText('Updating in 60 s')).toBeOnTheScreen();
});

test('allows three postponements, counted across restarts', async () => {
  await renderOutdatedApp();

  for (let postponementCount = 0; postponementCount < 3; postponementCount += 1) {
    await pressButton('Postpone 5 min');
    await advanceTime(5 * MINUTE_MS);
    await restartApp();
  }

  expect(await screen.findByText(/^Updating in/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Postpone 5 min' })).not.toBeOnTheScreen();
});

test('returns to the same form after the reload', async () => {
  await renderOutdatedApp('/access-form');
  await typeText('Name', 'Hannah Lee');
  await advanceTime(MINUTE_MS);

  await restartApp();

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Hannah Lee');
});

test('waits for a call to end', async () => {
  await renderOutdatedApp();
  act(() => useCallStore.setState({ activeCall: { channel: 'whatsapp' } }));
  await advanceTime(2 * MINUTE_MS);
  expect(reloadApp).not.toHaveBeenCalled();

  act(() => useCallStore.setState({ activeCall: null }));
  await advanceTime(3000);

  expect(reloadApp).toHaveBeenCalledTimes(1);
});

test('does not reload while a draft exists only in memory', async () => {
  await renderOutdatedApp('/access-form');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await typeText('Name', 'Hannah Lee');

  await advanceTime(MINUTE_MS);

  expect(reloadApp).not.toHaveBeenCalled();
});

test('does not reopen a form that was being saved at zero', async () => {
  mockApi.onPost('/visits').reply(delayReply(4000, 201, buildVisit()));
  await renderOutdatedApp('/access-form?name=Camila&unitId=unit-a101&passId=pass-1');
  await advanceTime(58_000);
  await pressButton('Save entry');
  await advanceTime(3000);
  await advanceTime(1000);
  expect(reloadApp).not.toHaveBeenCalled();
  await advanceTime(3000);

  const app = await restartApp();

  expect(reloadApp).toHaveBeenCalledTimes(1);
  expect(app.getPathname()).toBe('/');
});

test('waits while the guard is taking a photo', async () => {
  await renderOutdatedApp('/access-form');
  await pressButton('ID: add photo');

  await advanceTime(2 * MINUTE_MS);

  expect(reloadApp).not.toHaveBeenCalled();
});

test('does not reopen the screen at a later start when the reload was skipped', async () => {
  await renderOutdatedApp('/access-form');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await typeText('Name', 'Hannah Lee');
  await advanceTime(MINUTE_MS);

  const app = await restartApp();

  expect(app.getPathname()).toBe('/');
});

test('tells the guard when the reload fails', async () => {
  reloadApp.mockRejectedValueOnce(new Error('ERR_UPDATES_RELOAD'));
  await renderOutdatedApp();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('The update did not start. Close Garita and open it again.')).toBeOnTheScreen();
});
