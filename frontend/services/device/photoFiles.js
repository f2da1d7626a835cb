import { Directory, File, Paths } from 'expo-file-system';

// The system may empty the cache directory, and iOS moves the documents directory on an update. So photos live in
// the documents directory, and the rest of the app stores their file names, never their paths.
function getPhotoDirectory() {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(fileName) {
  return new File(getPhotoDirectory(), fileName);
}

/** Moves the file at `sourceUri` into permanent storage. */
export async function storePhoto(sourceUri, fileName) {
  getPhotoDirectory().create({ idempotent: true });
  new File(sourceUri).move(getPhotoFile(fileName));
}

export function getPhotoUri(fileName) {
  return getPhotoFile(fileName).uri;
}

export function hasPhoto(fileName) {
  return getPhotoFile(fileName).exists;
}

export function listPhotos() {
  const directory = getPhotoDirectory();
  return directory.exists ? directory.list().map((file) => file.name) : [];
}

/** Returns the value that React Native's `FormData` sends as a file. */
export async function buildUploadPart(fileName) {
  return { uri: getPhotoUri(fileName), name: fileName, type: 'image/jpeg' };
}

export function deletePhoto(fileName) {
  if (hasPhoto(fileName)) {
    getPhotoFile(fileName).delete();
  }
}

export function deleteTemporaryFile(uri) {
  new File(uri).delete();
}
