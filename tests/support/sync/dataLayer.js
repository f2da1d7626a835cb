import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';

import '@/services/i18n';
import { restoreSession, signIn } from '@/services/session';
import { configureServices } from '@/services/setup';
import { submitRecord } from '@/services/sync/submission';
import { useQueueStore } from '@/stores/queueStore';

import { buildComplex, buildStaff } from '../builders/config';
import { deviceServices } from '../device';
import { mockApi } from '../mockApi';
import { resetMemory, storeSession } from '../state';

/** Starts the data layer without any screen, signed in and under fake timers. */
export async function startDataLayer() {
  jest.useFakeTimers({ now: new Date('2027-07-10T15:00:00Z') });
  jest.clearAllTimers();
  configureServices(deviceServices);
  await storeSession({ staff: buildStaff(), complex: buildComplex() });
  await restoreSession();
}

export async function restartDataLayer() {
  jest.clearAllTimers();
  resetMemory();
  await restoreSession();
}

export function signInAs({ staff = buildStaff(), complex = buildComplex() } = {}) {
  mockApi.onPost('/auth/login').reply(200, { token: 'next-token', sessionId: 'next-session', staff, complex });
  return signIn({ email: staff.email, password: 'correct password' });
}

/** Runs every pending timer, then settles as `promise` does. */
export async function runTimersFor(promise) {
  await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return promise;
}

export function buildEntryRequest(fields) {
  const body = { id: randomUUID(), personType: 'visitor', name: 'Camila Torres', unitId: 'unit-a101', ...fields };
  return { type: 'createVisit', body };
}

export function buildParcelRequest(fields) {
  const body = {
    id: randomUUID(),
    unitId: 'unit-a101',
    residentId: 'resident-ana',
    courier: 'DHL',
    count: 1,
    ...fields,
  };
  return { type: 'createParcel', body };
}

export function submitEntry(fields, photos) {
  return submitRecord({ ...buildEntryRequest(fields), photos });
}

export function submitExit(visit) {
  return submitRecord({ type: 'exitVisit', record: visit });
}

export async function createPhotoFile() {
  const fileName = `${randomUUID()}.jpg`;
  await deviceServices.photoFiles.storePhoto('file:///cache/photo.jpg', fileName);
  return fileName;
}

export function getQueueItems() {
  return useQueueStore.getState().items;
}

export async function readStoredEntries() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}
