import { isCancel } from 'axios';
import { exponentialDelay } from 'axios-retry';

import { apiClient } from './client';
import { isClientError } from './errors';

const UPLOAD_TIMEOUT_MS = 30_000;
const UPLOAD_RETRY_COUNT = 3;
const BACKOFF_FACTOR_MS = 250;

/** Uploads `filePart`, as `photoFiles.buildUploadPart` returns it, and returns the photo's key. */
export async function postMedia(filePart) {
  const body = new FormData();
  body.append('file', filePart);
  const response = await apiClient.postForm('/media', body, {
    timeout: UPLOAD_TIMEOUT_MS,
    'axios-retry': {
      retries: UPLOAD_RETRY_COUNT,
      retryCondition: (error) => !isClientError(error) && !isCancel(error),
      retryDelay: (retryCount) => exponentialDelay(retryCount, undefined, BACKOFF_FACTOR_MS),
      shouldResetTimeout: true,
    },
  });
  return response.data.key;
}
