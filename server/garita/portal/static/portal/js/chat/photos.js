import { csrfToken, uploadUrl } from './thread.js';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;
const UPLOAD_TIMEOUT_MS = 60_000;

/** Converts `file` to the upright, downscaled JPEG that the server accepts. Rejects if `file` is not an image. */
export async function compressPhoto(file) {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
  const context = canvas.getContext('2d');
  // JPEG has no alpha channel, and transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** Resolves with the response's body: `{key}`, or `{code, message}` if the server refuses `photo`. */
export async function uploadPhoto(photo) {
  const body = new FormData();
  body.append('file', photo, 'photo.jpg');
  const headers = { 'X-CSRFToken': csrfToken };
  const response = await fetch(uploadUrl, {
    method: 'POST',
    body,
    headers,
    signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MS),
  });
  return response.json();
}
