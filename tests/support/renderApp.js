import { act, renderRouter } from 'expo-router/testing-library';

import { DeviceContext } from '@/contexts/DeviceContext';
import { configureServices } from '@/services/setup';

import { buildComplex, buildStaff } from './builders/config';
import { buildDirectory } from './builders/directory';
import { deviceServices } from './device';
import { buildPage, mockApi } from './mockApi';
import { storeSession } from './state';

function DeviceProvider({ children }) {
  return <DeviceContext value={deviceServices}>{children}</DeviceContext>;
}

// The adapter uses the first matching handler, and a pattern does not replace a test's handler for the same path.
function mockDefaultResponses({ staff, complex, directory }) {
  mockApi.onGet(/^\/health$/).reply(200, { status: 'ok', redis: true });
  mockApi.onGet(/^\/config$/).reply(() => [200, { staff, complex, serverTime: new Date().toISOString() }]);
  mockApi.onGet(/^\/directory$/).reply(200, directory);
  mockApi.onGet(/^\/passes$/).reply(() => [200, { ...buildPage([]), serverTime: new Date().toISOString() }]);
  mockApi.onGet(/^\/summary$/).reply(200, { activeVisitCount: 0, pendingParcelCount: 0 });
  mockApi.onGet(/^\/chat\/unread$/).reply(200, { unreadCount: 0, latestMessage: null });
  mockApi.onGet(/^\/(visits|parcels|calls|chat\/threads)$/).reply(200, buildPage([]));
}

/** Advances the fake timers by `durationMs` and applies the resulting renders. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app at `url`, under fake timers, and resolves once the session is restored. */
export async function renderApp({
  url = '/',
  isSignedIn = true,
  staff = buildStaff(),
  complex = buildComplex(),
  directory = buildDirectory(),
  now,
} = {}) {
  configureServices(deviceServices);
  mockDefaultResponses({ staff, complex, directory });
  if (isSignedIn) await storeSession({ staff, complex });
  const app = renderRouter('./frontend/app', { initialUrl: url, wrapper: DeviceProvider });
  if (now) jest.setSystemTime(new Date(now));
  await advanceTime(0);
  return app;
}
