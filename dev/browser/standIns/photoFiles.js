// A browser has no documents directory. Data URLs in localStorage survive a reload, as files survive a restart.
const KEY_PREFIX = 'garita-preview:photo:';

async function fetchBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

function readAsDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export async function storePhoto(sourceUri, fileName) {
  localStorage.setItem(KEY_PREFIX + fileName, await readAsDataUrl(await fetchBlob(sourceUri)));
}

export function getPhotoUri(fileName) {
  return localStorage.getItem(KEY_PREFIX + fileName);
}

export function hasPhoto(fileName) {
  return getPhotoUri(fileName) !== null;
}

export function listPhotos() {
  const photoKeys = Object.keys(localStorage).filter((key) => key.startsWith(KEY_PREFIX));
  return photoKeys.map((key) => key.slice(KEY_PREFIX.length));
}

export async function buildUploadPart(fileName) {
  return new File([await fetchBlob(getPhotoUri(fileName))], fileName, { type: 'image/jpeg' });
}

export function deletePhoto(fileName) {
  localStorage.removeItem(KEY_PREFIX + fileName);
}

export function deleteTemporaryFile(uri) {
  URL.revokeObjectURL(uri);
}
