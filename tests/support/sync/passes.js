import { createHash, randomUUID } from 'node:crypto';

import { refreshPassCache } from '@/services/sync/passCache';

import { buildPass } from '../builders/passes';
import { buildPage, mockApi } from '../mockApi';

export function hashToken(token) {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns a row of `GET /passes` that is valid when `startDataLayer` starts the clock. */
export function buildListedPass(token, overrides) {
  return buildPass({ id: randomUUID(), tokenHash: hashToken(token), ...overrides });
}

export function cachePasses(passes) {
  mockApi.onGet('/passes').reply(200, { ...buildPage(passes), serverTime: new Date().toISOString() });
  return refreshPassCache();
}
