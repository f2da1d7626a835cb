import { AxiosError } from 'axios';

import { mockApi } from '../mockApi';

function buildConnectionError(config, code) {
  return new AxiosError('No response', code, config);
}

/** Each fault takes the request's config and a function that processes the request. */
const FAULTS = {
  unreachable: (config) => Promise.reject(buildConnectionError(config, AxiosError.ERR_NETWORK)),
  lostResponse: (config, processRequest) => processRequest() && FAULTS.unreachable(config),
  timeout: (config) =>
    new Promise((resolve, reject) =>
      setTimeout(reject, config.timeout, buildConnectionError(config, AxiosError.ECONNABORTED)),
    ),
  status500: () => [500, { code: 'server_error', message: 'Server error' }],
  status503: () => [503, '<html>Service Unavailable</html>'],
  status504AfterCommit: (config, processRequest) => processRequest() && [504, '<html>Gateway Timeout</html>'],
  captivePortal: () => [200, '<html>Accept the terms</html>'],
  captivePortal403: () => [403, '<html>Forbidden</html>'],
};

export const FAULT_NAMES = Object.keys(FAULTS);

const NOT_FOUND = [404, { code: 'not_found', message: 'Not found' }];

function createRecord(server, resource, { replayMetadata, ...body }) {
  const storedRecord = server[resource].find(({ id }) => id === body.id);
  if (storedRecord) return [200, storedRecord];
  const time = replayMetadata?.recordedAt ?? new Date().toISOString();
  const stateFields =
    resource === 'visits' ? { status: 'open', entryAt: time } : { status: 'pending', receivedAt: time };
  server[resource].push({ ...body, ...stateFields, replayMetadata });
  return [201, server[resource].at(-1)];
}

function updateRecord(record, { action, photoType, body }) {
  if (action === 'exit') {
    record.status = 'closed';
    record.exitAt ??= body.replayMetadata?.recordedAt ?? new Date().toISOString();
  } else if (action === 'photos') {
    record.photoKeys[photoType] ??= body.key;
    record.missingPhotos = record.missingPhotos.filter((type) => type !== photoType);
  } else {
    record.photoKey ??= body.key;
    record.missingPhotos = [];
  }
  return [200, record];
}

function routeRequest(server, config) {
  const [, resource, id, action, photoType] = config.url.split('/');
  if (resource === 'health') return [200, { database: true }];
  if (resource === 'media') return [201, { key: `photo-${(server.photoCount += 1)}` }];
  const body = JSON.parse(config.data);
  const refusal = server.getRefusal(config.url, body);
  if (refusal) return refusal;
  if (!id) return createRecord(server, resource, body);
  const record = server[resource].find((candidate) => candidate.id === id);
  return record ? updateRecord(record, { action, photoType, body }) : NOT_FOUND;
}

/**
 * Answers the write endpoints and /health from memory. A test sets `getFault(url)` to return one of FAULT_NAMES, and
 * `getRefusal(url, body)` to return an error response.
 */
export function startFakeServer() {
  const server = { visits: [], parcels: [], photoCount: 0, getFault: () => null, getRefusal: () => null };
  function handleRequest(config) {
    const faultName = server.getFault(config.url);
    const processRequest = () => routeRequest(server, config);
    return faultName ? FAULTS[faultName](config, processRequest) : processRequest();
  }
  mockApi.onGet('/health').reply(handleRequest);
  mockApi.onPost(/^\/(visits|parcels|media)/).reply(handleRequest);
  mockApi.onPut().reply(handleRequest);
  return server;
}

export function mockFault(requestHandler, faultName) {
  requestHandler.reply((config) => FAULTS[faultName](config, () => true));
}
