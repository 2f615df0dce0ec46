import {
  type AxiosAdapter,
  create as createAxios,
  getAdapter,
  isAxiosError,
  isCancel,
} from 'axios';

import { ApiError, createResponseError } from './errors';
import { type Client, createClient } from './generated/client';

const TIMEOUT_MS = 15_000;

export type ApiClient = Client;

export interface ApiConfig {
  baseUrl: string;
  /** Replaces axios's own transport. */
  adapter?: AxiosAdapter;
}

export interface Authorization {
  token: string;
  onUnauthorized(error: ApiError): void;
}

function toApiError(error: unknown): ApiError {
  if (isAxiosError(error) && error.response) {
    return createResponseError(error.response.status, error.response.data);
  }
  return isCancel(error)
    ? new ApiError('timeout', `No response within ${TIMEOUT_MS} ms`)
    : new ApiError('offline', 'The server is unreachable');
}

/** On iOS, axios's `timeout` measures idle time only, so a signal sets the deadline. */
function addDeadline(sendRequest: AxiosAdapter): AxiosAdapter {
  return async (request) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
    try {
      return await sendRequest({ ...request, signal: controller.signal });
    } finally {
      clearTimeout(timer);
    }
  };
}

/** Calls through the returned client reject with an ApiError. */
export function createApiClient(
  { baseUrl, adapter = getAdapter(['xhr', 'http']) }: ApiConfig,
  authorization?: Authorization,
): ApiClient {
  const axios = createAxios({ adapter: addDeadline(adapter) });
  axios.interceptors.response.use(undefined, (cause: unknown) => {
    const error = toApiError(cause);
    if (error.status === 401) {
      authorization?.onUnauthorized(error);
    }
    throw error;
  });
  return createClient({
    axios,
    baseURL: baseUrl,
    auth: authorization?.token,
    throwOnError: true,
  });
}
