import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { useRecord } from '@/hooks/sync/useRecord';
import { useRecordList } from '@/hooks/sync/useRecordList';
import { useSummary } from '@/hooks/sync/useSummary';
import { signOut } from '@/services/session';
import { refreshRecordCache } from '@/services/sync/recordCache';
import { replayQueue } from '@/services/sync/replay';
import { submitRecord } from '@/services/sync/submission';
import { setIsOnline } from '@/stores/connectionStore';
import { buildStaff } from '@tests/support/builders/config';
import { buildPage, mockApi } from '@tests/support/mockApi';
import { advanceTime } from '@tests/support/renderApp';
import {
  buildParcelRequest,
  createPhotoFile,
  restartDataLayer,
  signInAs,
  startDataLayer,
  submitEntry,
  submitExit,
} from '@tests/support/sync/dataLayer';
import { mockFault, startFakeServer } from '@tests/support/sync/fakeServer';
import { DataProviders } from '@tests/support/sync/render';

const storedVisit = {
  id: 'visit-1',
  name: 'Raúl',
  personType: 'supplier',
  status: 'open',
  entryAt: '2027-07-10T14:00:00Z',
};

let server;

beforeEach(async () => {
  await startDataLayer();
  server = startFakeServer();
  server.visits.push({ ...storedVisit });
  mockApi.onGet('/visits').reply(() => [200, buildPage(server.visits.filter(isOpen))]);
});

function isOpen(visit) {
  return visit.status === 'open';
}

function useOpenVisits() {
  return useRecordList({ resource: 'visits', params: { active: true }, matchesRecord: isOpen }).records;
}

function ScreenProviders({ children }) {
  return (
    <NavigationContainer>
      <DataProviders>{children}</DataProviders>
    </NavigationContainer>
  );
}

async function renderDataHook(useHook) {
  const rendering = renderHook(useHook, { wrapper: ScreenProviders });
  await advanceTime(0);
  return rendering;
}

describe('useRecordList', () => {
  test('shows the visits that it last loaded after a restart without a connection', async () => {
    (await renderDataHook(useOpenVisits)).unmount();
    await restartDataLayer();
    setIsOnline(false);

    const { result } = await renderDataHook(useOpenVisits);

    expect(result.current).toEqual([storedVisit]);
  });

  test.each([undefined, 'nobody '])('stops loading when the server lists nothing for the search %p', async (q) => {
    mockApi.onGet('/visits').reply(200, buildPage([]));

    const { result } = await renderDataHook(() =>
      useRecordList({ resource: 'visits', params: { q }, matchesRecord: isOpen }),
    );

    expect(result.current.isPending).toBe(false);
  });

  test('lists a queued entry first, marked as pending', async () => {
    const { result } = await renderDataHook(useOpenVisits);
    act(() => setIsOnline(false));

    await act(() => submitEntry({ name: 'Camila' }));

    expect(result.current).toMatchObject([{ name: 'Camila', syncState: 'pending' }, { name: 'Raúl' }]);
  });

  test('lists an entry once when it is both queued and on the server', async () => {
    server.getFault = jest.fn().mockReturnValueOnce('lostResponse');
    await submitEntry({ name: 'Camila' });
    setIsOnline(true);

    const { result } = await renderDataHook(useOpenVisits);

    expect(result.current.map(({ name }) => name)).toEqual(['Camila', 'Raúl']);
  });

  test('keeps a replayed entry in view before the list has reloaded', async () => {
    const { result } = await renderDataHook(useOpenVisits);
    act(() => setIsOnline(false));
    await act(() => submitEntry({ name: 'Camila' }));
    mockFault(mockApi.onGet('/visits'), 'timeout');

    await act(replayQueue);

    expect(result.current[0].name).toBe('Camila');
    expect(result.current[0].syncState).toBeUndefined();
  });

  test('drops a visit whose exit is queued', async () => {
    const { result } = await renderDataHook(useOpenVisits);
    act(() => setIsOnline(false));

    await act(() => submitExit(storedVisit));

    expect(result.current).toEqual([]);
  });

  test('shows only the later of two queued entries of one resident as open', async () => {
    setIsOnline(false);
    await submitEntry({ personType: 'resident', residentId: 'resident-ana' });
    jest.advanceTimersByTime(60_000);
    const { id } = await submitEntry({ personType: 'resident', residentId: 'resident-ana' });

    const { result } = await renderDataHook(useOpenVisits);

    expect(result.current).toMatchObject([{ id }]);
  });

  test("does not offer a guard the exit of a colleague's queued entry", async () => {
    setIsOnline(false);
    await submitEntry();
    await signOut();
    await signInAs({ staff: buildStaff({ id: 'staff-2' }) });

    const { result } = await renderDataHook(useOpenVisits);

    expect(result.current[0]).toMatchObject({ syncState: 'pending', canExit: false });
  });
});

test('useRecord returns a queued visit with the photos on the device', async () => {
  const photos = { plate: await createPhotoFile() };
  setIsOnline(false);
  const { id } = await submitEntry({}, photos);

  const { result } = await renderDataHook(() => useRecord('visits', id));

  expect(result.current.data).toMatchObject({ id, entryStaffName: 'Diego Ramos', localPhotos: photos });
});

describe('useSummary', () => {
  test("adds the queue to the server's counts, leaving residents out", async () => {
    mockApi.onGet('/summary').reply(200, { activeVisitCount: 14, pendingParcelCount: 27 });
    setIsOnline(false);
    await submitEntry();
    await submitEntry({ personType: 'resident', residentId: 'resident-ana' });
    await submitRecord(buildParcelRequest());
    setIsOnline(true);

    const { result } = await renderDataHook(useSummary);

    expect(result.current).toEqual({ activeVisitCount: 15, pendingParcelCount: 28 });
  });

  test('counts the cache and the queue while offline', async () => {
    await refreshRecordCache('visits');
    setIsOnline(false);
    await submitEntry();
    await submitExit(await submitEntry());

    const { result } = await renderDataHook(useSummary);

    expect(result.current.activeVisitCount).toBe(2);
  });
});
