import { createHash, randomUUID } from 'node:crypto';

import { refreshPassCache } from '@/services/sync/passCache';

import { buildPage, mockApi } from '../mockApi';

export function hashToken(token) {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns a row of `GET /passes` that is valid when `startDataLayer` starts the clock. */
export function buildListedPass(token, overrides) {
  return {
    id: randomUUID(),
    tokenHash: hashToken(token),
    unitId: 'unit-a101',
    guestName: 'Camila Torres',
    validFrom: '2027-07-10T12:00:00Z',
    validTo: '2027-07-10T22:00:00Z',
    maxUses: 1,
    uses: 0,
    status: 'active',
    ...overrides,
  };
}

export function cachePasses(passes) {
  mockApi.onGet('/passes').reply(200, { ...buildPage(passes), serverTime: new Date().toISOString() });
  return refreshPassCache();
}
