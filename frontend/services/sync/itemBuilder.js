import { randomUUID } from 'expo-crypto';

import { getNow } from '@/services/clock';
import { useCacheStore } from '@/stores/cacheStore';
import { useConfigStore } from '@/stores/configStore';

import { getUnitLabel } from './directoryCache';
import { getUploadedKey } from './photos';
import { getNextSequence } from './queue';
import { RESOURCES } from './resources';

function addPhotoFields(resource, body, photos) {
  const uploads = Object.entries(photos).map(([photoType, fileName]) => [photoType, getUploadedKey(fileName)]);
  const photoKeys = Object.fromEntries(uploads.filter(([, key]) => key));
  const missingPhotos = Object.keys(photos).filter((photoType) => !photoKeys[photoType]);
  return { ...body, ...RESOURCES[resource].buildPhotoFields(photoKeys), missingPhotos };
}

/** Returns the fields that the server would add to `body`, for visits and parcels alike. */
function buildBaseRecord(body) {
  return { ...body, unitLabel: getUnitLabel(body.unitId), missingPhotos: [], conflictCodes: [] };
}

function buildVisitRequest({ body: fields, photos, staff, recordedAt }) {
  const body = addPhotoFields('visits', fields, photos);
  const record = {
    ...buildBaseRecord(body),
    status: 'open',
    entryAt: recordedAt,
    entryGateId: staff.gateId,
    entryGateName: staff.gateName,
    entryStaffId: staff.id,
    entryStaffName: staff.name,
    exitAt: null,
    expiredPhotos: [],
    canExit: true,
  };
  return { id: body.id, resource: 'visits', path: '/visits', body, record };
}

function buildExitRequest({ record: visit, staff, recordedAt }) {
  const record = {
    ...visit,
    status: 'closed',
    exitAt: recordedAt,
    exitGateId: staff.gateId,
    exitGateName: staff.gateName,
    exitStaffId: staff.id,
    exitStaffName: staff.name,
    canExit: false,
  };
  return { id: randomUUID(), resource: 'visits', path: `/visits/${visit.id}/exit`, body: {}, record };
}

function buildParcelRequest({ body: fields, photos, staff, recordedAt }) {
  const body = addPhotoFields('parcels', fields, photos);
  const record = {
    ...buildBaseRecord(body),
    status: 'pending',
    residentName: useCacheStore.getState().residents.find(({ id }) => id === body.residentId)?.name ?? '',
    gateId: staff.gateId,
    gateName: staff.gateName,
    receivedAt: recordedAt,
    receivedByName: staff.name,
    deliveredAt: null,
    history: [],
  };
  return { id: body.id, resource: 'parcels', path: '/parcels', body, record };
}

const REQUEST_BUILDERS = {
  createVisit: buildVisitRequest,
  exitVisit: buildExitRequest,
  createParcel: buildParcelRequest,
};

/**
 * An item that creates a record has that record's id.
 *
 * @returns {import('@/stores/queueStore').QueueItem}
 */
export function buildItem({ type, body, photos, record, sessionId }) {
  const { staff, complex } = useConfigStore.getState();
  const recordedAt = getNow().toISOString();
  return {
    ...REQUEST_BUILDERS[type]({ body, photos, record, staff, recordedAt }),
    type,
    complexId: complex.id,
    sequence: getNextSequence(),
    photos,
    replayMetadata: { recordedAt, sessionId },
    authorName: staff.name,
    serverErrorCount: 0,
    rejection: null,
  };
}
