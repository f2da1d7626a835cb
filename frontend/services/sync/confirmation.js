import { storeConfirmedEntry } from './passCache';
import { clearUploadedKey, deletePhoto } from './photos';
import { getNextSequence, removeItem, saveItem } from './queue';
import { storeConfirmedRecord } from './recordCache';
import { RESOURCES } from './resources';

/** The id is the file name, so confirming a record twice, after a crash, queues its photo once. */
function buildPhotoItem(recordItem, photoType, fileName) {
  return {
    ...recordItem,
    id: fileName,
    type: 'attachPhoto',
    sequence: getNextSequence(),
    path: RESOURCES[recordItem.resource].buildPhotoPath(recordItem.record.id, photoType),
    body: {},
    photos: { [photoType]: fileName },
    serverErrorCount: 0,
  };
}

/**
 * Finishes the record `item` that the server stored as `record`. Each photo that `record` lacks becomes an item of
 * its own before `item` is removed.
 */
export async function confirmItem(item, record) {
  const attachedFileNames = [];
  for (const [photoType, fileName] of Object.entries(item.photos)) {
    if (RESOURCES[item.resource].getPhotoKeys(record)[photoType]) {
      attachedFileNames.push(fileName);
    } else {
      if (!item.body.missingPhotos.includes(photoType)) {
        clearUploadedKey(fileName);
      }
      await saveItem(buildPhotoItem(item, photoType, fileName));
    }
  }
  if (item.body.passId) {
    await storeConfirmedEntry(item.body);
  }
  await storeConfirmedRecord(item.resource, record);
  await removeItem(item);
  attachedFileNames.forEach(deletePhoto);
}
