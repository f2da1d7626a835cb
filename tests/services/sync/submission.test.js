import AsyncStorage from '@react-native-async-storage/async-storage';

import { getErrorCode } from '@/services/api/errors';
import { getDraft, saveDraft } from '@/services/sync/drafts';
import { replayQueue } from '@/services/sync/replay';
import { submitRecord } from '@/services/sync/submission';
import { setIsOnline } from '@/stores/connectionStore';
import { selectQueuedItems, useQueueStore } from '@/stores/queueStore';
import { getPostedBodies, mockApi } from '@tests/support/mockApi';
import {
  buildEntryRequest,
  createPhotoFile,
  getQueueItems,
  restartDataLayer,
  signInAs,
  startDataLayer,
  submitEntry,
  submitExit,
} from '@tests/support/sync/dataLayer';
import { FAULT_NAMES, startFakeServer } from '@tests/support/sync/fakeServer';

let server;

beforeEach(async () => {
  await startDataLayer();
  server = startFakeServer();
});

async function submitDraftedEntry() {
  const request = buildEntryRequest();
  await saveDraft('access', { recordId: request.body.id, values: { name: request.body.name } });
  return submitRecord({ ...request, draftName: 'access' });
}

test('sends a record at once, without replay metadata', async () => {
  const visit = await submitEntry();

  expect(visit.syncState).toBeUndefined();
  expect(getPostedBodies('/visits')).toEqual([expect.not.objectContaining({ replayMetadata: expect.anything() })]);
});

test('leaves neither a draft nor a queue item after the server confirms', async () => {
  await submitDraftedEntry();

  await restartDataLayer();

  expect(getDraft('access')).toBeUndefined();
  expect(getQueueItems()).toEqual([]);
});

test('moves a refused record back into its draft', async () => {
  server.getRefusal = () => [409, { code: 'pass_used', message: 'This pass was already used' }];

  const errorCode = await submitDraftedEntry().catch(getErrorCode);
  await restartDataLayer();

  expect(errorCode).toBe('pass_used');
  expect(getDraft('access').values).toEqual({ name: 'Camila Torres' });
  expect(getQueueItems()).toEqual([]);
});

test.each(FAULT_NAMES)('queues the record within 5 s after the fault %s', async (faultName) => {
  server.getFault = () => faultName;

  const submission = submitEntry();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(await submission).toMatchObject({ name: 'Camila Torres', syncState: 'pending' });
  expect(getQueueItems()).toHaveLength(1);
});

test('queues without a request while offline', async () => {
  setIsOnline(false);

  const visit = await submitEntry();

  expect(visit.syncState).toBe('pending');
  expect(mockApi.history.post).toEqual([]);
});

test('repeats the same id after a lost response', async () => {
  server.getFault = jest.fn().mockReturnValueOnce('lostResponse');
  const visit = await submitEntry();

  await replayQueue();

  expect(getPostedBodies('/visits').map(({ id }) => id)).toEqual([visit.id, visit.id]);
  expect(getQueueItems()).toEqual([]);
});

test('hides an item from the replay and the screens during its first attempt', async () => {
  server.getFault = () => 'timeout';
  submitEntry();
  await jest.advanceTimersByTimeAsync(1_000);

  await replayQueue();

  expect(getPostedBodies('/visits')).toHaveLength(1);
  expect(selectQueuedItems(useQueueStore.getState())).toEqual([]);
});

test('keeps a record for the next sign-in when its first attempt gets a 401', async () => {
  server.getRefusal = jest.fn().mockReturnValueOnce([401, { code: 'not_authenticated' }]);
  await submitEntry();

  await signInAs();
  await replayQueue();

  expect(server.visits).toHaveLength(1);
});

test('does not restore a draft whose record was queued just before a crash', async () => {
  AsyncStorage.removeItem.mockImplementationOnce(() => new Promise(() => {}));
  submitDraftedEntry();
  await jest.advanceTimersByTimeAsync(0);

  await restartDataLayer();

  expect(getDraft('access')).toBeUndefined();
  expect(getQueueItems()).toHaveLength(1);
});

test('rejects, keeps the draft and sends nothing when the queue cannot be written', async () => {
  const request = buildEntryRequest();
  await saveDraft('access', { recordId: request.body.id });
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

  const errorCode = await submitRecord({ ...request, draftName: 'access' }).catch(getErrorCode);

  expect(errorCode).toBe('storage_failed');
  expect(getDraft('access')).toBeDefined();
  expect(mockApi.history.post).toEqual([]);
});

test('queues an exit behind its unsent entry', async () => {
  setIsOnline(false);
  const visit = await submitEntry();
  setIsOnline(true);

  const closedVisit = await submitExit(visit);

  expect(closedVisit).toMatchObject({ status: 'closed', syncState: 'pending' });
  expect(mockApi.history.post).toEqual([]);
});

test("queues a resident's entry behind their unsent exit", async () => {
  const residentFields = { personType: 'resident', residentId: 'resident-ana' };
  const visit = await submitEntry(residentFields);
  setIsOnline(false);
  await submitExit(visit);
  setIsOnline(true);

  await submitEntry(residentFields);

  expect(getQueueItems().map(({ type }) => type)).toEqual(['exitVisit', 'createVisit']);
});

test('hides the draft from a form that opens while Save waits for an upload', async () => {
  const request = buildEntryRequest();
  await saveDraft('access', { recordId: request.body.id });
  server.getFault = () => 'timeout';

  submitRecord({ ...request, photos: { plate: await createPhotoFile() }, draftName: 'access' });

  expect(getDraft('access')).toBeUndefined();
});
