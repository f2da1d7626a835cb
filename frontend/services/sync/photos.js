import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { DeviceError } from '@/services/api/errors';
import { postMedia } from '@/services/api/media';
import { deviceServices } from '@/services/deviceServices';
import { buildKey, readValues } from '@/services/storage';

const MAX_DIMENSION = 1600;
const JPEG_QUALITY = 0.7;

/** `{ promise, key }` of each running or successful upload, by file name. */
const uploads = new Map();

async function compressPhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  // Decoding applies the EXIF orientation, so these dimensions are those of the upright image.
  const original = await context.renderAsync();
  const longerSide = original.width >= original.height ? 'width' : 'height';
  const resized = await context.resize({ [longerSide]: Math.min(original[longerSide], MAX_DIMENSION) }).renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded camera image holds tens of megabytes of native memory.
  [context, original, resized].forEach((sharedObject) => sharedObject.release());
  return result.uri;
}

async function sendPhoto(fileName) {
  const { photoFiles } = deviceServices;
  if (!photoFiles.hasPhoto(fileName)) {
    throw new DeviceError('photo_file_missing');
  }
  return postMedia(await photoFiles.buildUploadPart(fileName));
}

/** Returns the photo's key. Callers share one upload; after a failure the next call starts another. */
export function uploadPhoto(fileName) {
  if (!uploads.has(fileName)) {
    const upload = { promise: sendPhoto(fileName) };
    uploads.set(fileName, upload);
    upload.promise.then(
      (key) => Object.assign(upload, { key }),
      () => uploads.delete(fileName),
    );
  }
  return uploads.get(fileName).promise;
}

/** Returns undefined until the upload of `fileName` succeeds. */
export function getUploadedKey(fileName) {
  return uploads.get(fileName)?.key;
}

/** Makes the next `uploadPhoto(fileName)` upload again, for a key that the server no longer knows. */
export function clearUploadedKey(fileName) {
  if (getUploadedKey(fileName)) {
    uploads.delete(fileName);
  }
}

export function clearUploads() {
  uploads.clear();
}

/** Compresses the camera image at `uri`, stores it, starts its upload and returns its file name. */
export async function savePhoto(uri) {
  const fileName = `${randomUUID()}.jpg`;
  await deviceServices.photoFiles.storePhoto(await compressPhoto(uri), fileName);
  // The full-size original can show an identity document.
  deviceServices.photoFiles.deleteTemporaryFile(uri);
  uploadPhoto(fileName);
  return fileName;
}

export function deletePhoto(fileName) {
  uploads.delete(fileName);
  deviceServices.photoFiles.deletePhoto(fileName);
}

/** Deletes the files that no draft and no queue item names, whichever account or complex those belong to. */
export async function deleteUnusedPhotos() {
  const fileNames = deviceServices.photoFiles.listPhotos();
  const references = JSON.stringify(await Promise.all([readValues(buildKey('draft')), readValues(buildKey('queue'))]));
  fileNames.filter((fileName) => !references.includes(fileName)).forEach(deletePhoto);
}
