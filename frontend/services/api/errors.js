import { AxiosError, isAxiosError } from 'axios';
import { t } from 'i18next';

const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

/** A failure on the device. `code` is a key of the `errors` locale namespace. */
export class DeviceError extends Error {
  constructor(code, options) {
    super(code, options);
    this.code = code;
  }
}

/** False for a proxy's 502, 503 or 504, and for a captive portal's page, whose body is not JSON. */
export function isServerResponse(response) {
  if (!response || response.status > 500) {
    return false;
  }
  return typeof response.data !== 'string' || [204, 304, 413, 500].includes(response.status);
}

export function isConnectionError(error) {
  return isAxiosError(error) && !isServerResponse(error.response);
}

/** True for a 4xx response from the API server, which proves that it stored nothing. */
export function isClientError(error) {
  return isServerResponse(error.response) && error.response.status >= 400 && error.response.status < 500;
}

export function getErrorCode(error) {
  if (error instanceof DeviceError) {
    return error.code;
  }
  if (isConnectionError(error)) {
    return TIMEOUT_CODES.includes(error.code) ? 'timeout' : 'network_error';
  }
  return error.response?.data?.code ?? 'unexpected_error';
}

/** Returns text for the user, in the app's language. */
export function getErrorMessage(error) {
  const serverMessage = isClientError(error) && error.response.data?.message;
  return serverMessage || t([`errors:${getErrorCode(error)}`, 'errors:unexpected_error']);
}

/** Returns the first message of each invalid field, by field name. */
export function getFieldErrors(error) {
  const fields = Object.entries(error.response?.data?.fields ?? {});
  return Object.fromEntries(fields.map(([name, messages]) => [name, messages[0]]));
}
