import { signOut } from '@/services/session';
import { discardItem, replayQueue, retryItem } from '@/services/sync/replay';
import { submitRecord } from '@/services/sync/submission';
import { setIsOnline } from '@/stores/connectionStore';
import { buildComplex, buildStaff } from '@tests/support/builders/config';
import { listPhotos } from '@tests/support/device/photoFiles';
import { getPostedBodies } from '@tests/support/mockApi';
import { SESSION_ID } from '@tests/support/state';
import {
  buildParcelRequest,
  createPhotoFile,
  getQueueItems,
  restartDataLayer,
  signInAs,
  startDataLayer,
  submitEntry,
  submitExit,
} from '@tests/support/sync/dataLayer';
import { startFakeServer } from '@tests/support/sync/fakeServer';

const REFUSAL = [400, { code: 'validation_error', message: 'Check the form', fields: { unitId: ['Unknown unit'] } }];

let server;

beforeEach(async () => {
  await startDataLayer();
  server = startFakeServer();
  setIsOnline(false);
});

async function queueEntries(...names) {
  for (const name of names) await submitEntry({ name });
}

function getStoredNames() {
  return server.visits.map(({ name }) => name);
}

test('replays in the saved order after a restart, even if the clock was set back', async () => {
  await queueEntries('A', 'B', 'C');
  jest.setSystemTime(new Date('2027-07-09T15:00:00Z'));
  await queueEntries('D', 'E');
  await restartDataLayer();

  await replayQueue();

  expect(getStoredNames()).toEqual(['A', 'B', 'C', 'D', 'E']);
});

test('sends each item once when two replays overlap', async () => {
  await queueEntries('A', 'B');

  await Promise.all([replayQueue(), replayQueue()]);

  expect(getPostedBodies('/visits')).toHaveLength(2);
});

test('keeps a rejected parcel with its reason and sends the visits around it', async () => {
  await queueEntries('A');
  await submitRecord(buildParcelRequest());
  await queueEntries('B');
  server.getRefusal = (url) => url === '/parcels' && REFUSAL;

  await replayQueue();
  await restartDataLayer();

  expect(getStoredNames()).toEqual(['A', 'B']);
  expect(getQueueItems()).toMatchObject([{ type: 'createParcel', rejection: { message: 'Unknown unit' } }]);
});

test('reports the times of an offline entry and exit, not the time of the replay', async () => {
  jest.setSystemTime(new Date('2027-07-10T09:00:00Z'));
  const visit = await submitEntry();
  jest.setSystemTime(new Date('2027-07-10T09:20:00Z'));
  await submitExit(visit);
  jest.setSystemTime(new Date('2027-07-10T12:00:00Z'));

  await replayQueue();

  expect(server.visits).toMatchObject([
    { status: 'closed', entryAt: '2027-07-10T09:00:00.000Z', exitAt: '2027-07-10T09:20:00.000Z' },
  ]);
});

test("names the author's session when a colleague sends the queue after a 401", async () => {
  await queueEntries('A', 'B', 'C');
  server.getRefusal = jest.fn().mockReturnValueOnce([401, { code: 'not_authenticated' }]);
  await replayQueue();

  await signInAs({ staff: buildStaff({ id: 'staff-2' }) });
  await replayQueue();

  expect(server.visits.map((visit) => visit.replayMetadata.sessionId)).toEqual([SESSION_ID, SESSION_ID, SESSION_ID]);
});

test('neither shows nor sends the queue to staff of another complex', async () => {
  await queueEntries('A');
  await signOut();

  await signInAs({ complex: buildComplex({ id: 'complex-2' }) });
  await replayQueue();

  expect(getQueueItems()).toEqual([]);
  expect(server.visits).toEqual([]);
});

test("keeps the queue and its photos through another complex's session", async () => {
  const fileName = await createPhotoFile();
  await submitEntry({}, { plate: fileName });
  await signOut();
  await signInAs({ complex: buildComplex({ id: 'complex-2' }) });
  await signOut();

  await signInAs();

  expect(getQueueItems()).toHaveLength(1);
  expect(listPhotos()).toEqual([fileName]);
});

test.each([
  [429, 'throttled'],
  [403, 'complex_paused'],
  [500, 'server_error'],
  [503, 'unavailable'],
])('stops at status %i (%s) and rejects nothing', async (status, code) => {
  await queueEntries('A', 'B');
  server.getRefusal = () => [status, { code }];

  await replayQueue();

  expect(getPostedBodies('/visits')).toHaveLength(1);
  expect(getQueueItems().map(({ rejection }) => rejection)).toEqual([null, null]);
});

test.each([
  [4, []],
  [5, ['B']],
])('after %i responses with status 500 for the first item, has sent %j', async (attemptCount, expectedNames) => {
  await queueEntries('A', 'B');
  server.getRefusal = (url, body) => body.name === 'A' && [500, { code: 'server_error' }];

  for (let attempt = 0; attempt < attemptCount; attempt += 1) await replayQueue();

  expect(getStoredNames()).toEqual(expectedNames);
});

describe('a rejected entry with a photo and a queued exit', () => {
  beforeEach(async () => {
    await submitExit(await submitEntry({}, { plate: await createPhotoFile() }));
    server.getRefusal = jest.fn().mockReturnValueOnce(REFUSAL);
    await replayQueue();
  });

  test('holds back the exit', () => {
    expect(server.getRefusal).toHaveBeenCalledTimes(1);
    expect(getQueueItems()[1]).toMatchObject({ type: 'exitVisit', rejection: null });
  });

  test('sends all three when retried', async () => {
    await retryItem(getQueueItems()[0]);

    expect(server.visits).toMatchObject([{ status: 'closed', photoKeys: { plate: 'photo-1' } }]);
  });

  test('removes all three when discarded', async () => {
    await discardItem(getQueueItems()[0]);

    expect(getQueueItems()).toEqual([]);
    expect(listPhotos()).toEqual([]);
  });
});
