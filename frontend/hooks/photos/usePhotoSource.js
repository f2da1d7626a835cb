import { useDevice } from '@/contexts/DeviceContext';
import { buildAuthHeaders } from '@/services/api/client';
import { useSessionStore } from '@/stores/sessionStore';

/** Returns a function that builds the image source of a photo on the device (`fileName`) or the server (`photoKey`). */
export function usePhotoSource() {
  const { apiUrl, photoFiles } = useDevice();
  const token = useSessionStore((state) => state.token);

  return ({ photoKey, fileName }) =>
    fileName
      ? { uri: photoFiles.getPhotoUri(fileName) }
      : { uri: `${apiUrl}/media/${photoKey}`, headers: buildAuthHeaders(token) };
}
