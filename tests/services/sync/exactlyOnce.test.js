import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { getDraft, saveDraft } from '@/services/sync/drafts';
import { retryItem } from '@/services/sync/replay';
import { syncQueue } from '@/services/sync/scheduler';
import { submitRecord } from '@/services/sync/submission';
import { listPhotos } from '@tests/support/device/photoFiles';
import { mockApi } from '@tests/support/mockApi';
import { resetAppState } from '@tests/support/state';
import {
  buildEntryRequest,
  buildParcelRequest,
  createPhotoFile,
  getQueueItems,
  restartDataLayer,
  runTimersFor,
  startDataLayer,
  submitExit,
} from '@tests/support/sync/dataLayer';
import { FAULT_NAMES, startFakeServer } from '@tests/support/sync/fakeServer';

/** Storage changes that still succeed. After the last one the process counts as dead: storage never answers again. */
let remainingWriteCount = Infinity;

beforeAll(() => {
  for (const method of [AsyncStorage.multiSet, AsyncStorage.multiRemove]) {
    const write = method.getMockImplementation();
    method.mockImplementation((argument) =>
      (remainingWriteCount -= 1) >= 0 ? write(argument) : new Promise(() => {}),
    );
  }
});

/** Fills a form and presses Save, without waiting for the result. `name` identifies the real-world event. */
async function startSave(shift, { buildRequest, photoType, hasPhoto }) {
  const name = `record-${shift.saves.length}`;
  const photos = { [photoType]: hasPhoto ? await createPhotoFile() : null };
  const request = { ...buildRequest({ name }), photos, draftName: name };
  const save = { name, hasPhoto, isDrafted: false };
  shift.saves.push(save);
  saveDraft(name, { recordId: request.body.id, request }).then(async () => {
    save.isDrafted = true;
    const record = await submitRecord(request);
    if (request.type === 'createVisit') shift.openVisits.push(record);
  });
}

/** Restarts the app. As a guard would, it saves every form that comes back. */
async function restartApp(shift) {
  remainingWriteCount = Infinity;
  await restartDataLayer();
  for (const draft of shift.saves.map(({ name }) => getDraft(name)).filter(Boolean)) {
    const usedIds = [...shift.server.visits, ...shift.server.parcels, ...getQueueItems()].map(({ id }) => id);
    expect(usedIds).not.toContain(draft.recordId);
    await runTimersFor(submitRecord(draft.request));
  }
}

const ACTIONS = {
  saveVisit: (shift, { hasPhoto }) =>
    startSave(shift, { buildRequest: buildEntryRequest, photoType: 'plate', hasPhoto }),
  saveParcel: (shift, { hasPhoto }) =>
    startSave(shift, { buildRequest: buildParcelRequest, photoType: 'package', hasPhoto }),
  exitVisit(shift) {
    const visit = shift.openVisits.pop();
    if (visit) submitExit(visit).then(() => shift.exitedIds.push(visit.id));
  },
  startSync() {
    syncQueue();
  },
  restartApp,
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  hasPhoto: fc.boolean(),
  writeCountBeforeCrash: fc.option(fc.nat(7), { nil: Infinity, freq: 2 }),
  durationMs: fc.constantFrom(0, 1_000, 6_000),
});
const faultArbitrary = fc.option(fc.constantFrom(...FAULT_NAMES), { freq: 2 });

async function runShift(steps, faults) {
  remainingWriteCount = Infinity;
  mockApi.reset();
  await resetAppState();
  await startDataLayer();
  const shift = { server: startFakeServer(), saves: [], openVisits: [], exitedIds: [] };
  const remainingFaults = [...faults];
  shift.server.getFault = () => remainingFaults.shift();

  for (const step of steps) {
    remainingWriteCount = step.writeCountBeforeCrash;
    await ACTIONS[step.action](shift, step);
    await jest.advanceTimersByTimeAsync(step.durationMs);
    if (remainingWriteCount < 0) await restartApp(shift);
  }

  shift.server.getFault = () => null;
  await restartApp(shift);
  for (const item of getQueueItems().filter(({ rejection }) => rejection?.code === 'server_error'))
    await retryItem(item);
  await syncQueue();
  return shift;
}

test('every record reaches the server exactly once, whatever fails and whenever the app dies', async () => {
  const steps = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });
  const faults = fc.array(faultArbitrary, { maxLength: 60, size: 'max' });

  const property = fc.asyncProperty(steps, faults, async (...shiftArguments) => {
    const { server, saves, exitedIds } = await runShift(...shiftArguments);

    const storedRecords = [...server.visits, ...server.parcels].map((record) => [
      record.name,
      Boolean(record.photoKey ?? record.photoKeys?.plate),
    ]);
    const expectedRecords = saves.filter((save) => save.isDrafted).map((save) => [save.name, save.hasPhoto]);
    const closedIds = server.visits.filter(({ status }) => status === 'closed').map(({ id }) => id);
    expect(storedRecords.sort()).toEqual(expectedRecords.sort());
    expect(closedIds).toEqual(expect.arrayContaining(exitedIds));
    expect([...getQueueItems(), ...listPhotos()]).toEqual([]);
  });

  await fc.assert(property, { seed: 20270710, numRuns: 500 });
});
