const fileNames = new Set();

export async function storePhoto(sourceUri, fileName) {
  fileNames.add(fileName);
}

export function getPhotoUri(fileName) {
  return `file:///documents/photos/${fileName}`;
}

export function hasPhoto(fileName) {
  return fileNames.has(fileName);
}

export function listPhotos() {
  return [...fileNames];
}

export async function buildUploadPart(fileName) {
  return { uri: getPhotoUri(fileName), name: fileName, type: 'image/jpeg' };
}

export function deletePhoto(fileName) {
  fileNames.delete(fileName);
}

export const deleteTemporaryFile = jest.fn();
