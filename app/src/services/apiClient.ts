import { apiErrorSchema, SYNC_EPOCH_HEADER } from '@sorrel/domain';
import axios, {
  type AxiosInstance,
  type AxiosResponse,
  HttpStatusCode,
  isAxiosError,
  isCancel,
} from 'axios';
import type { AppDependencies } from '../types/dependencies.type';

export type ApiClient = AxiosInstance;
type Authorization = {
  token: string;
  onUnauthorized: (serverEpoch: string | undefined) => void;
};

const REQUEST_TIMEOUT_MS = 20_000;

/** `code` is the server's error code, or `offline` when the server itself did not answer. */
class ApiRequestError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly statusCode?: number,
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof ApiRequestError ? error.code : undefined;
}

function rejectCaptivePortal(response: AxiosResponse): AxiosResponse {
  if (String(response.headers['content-type']).includes('text/html')) {
    throw new ApiRequestError(
      'offline',
      'expected a JSON response, received text/html',
    );
  }
  return response;
}

export function createApiClient(
  {
    apiUrl,
    httpAdapter,
    getLocale,
  }: Pick<AppDependencies, 'apiUrl' | 'httpAdapter' | 'getLocale'>,
  authorization?: Authorization,
): ApiClient {
  const client = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: {
      'Accept-Language': getLocale(),
      Authorization: authorization && `Bearer ${authorization.token}`,
    },
  });

  client.interceptors.response.use(rejectCaptivePortal, (error: unknown) => {
    if (isCancel(error) || !isAxiosError(error)) {
      throw error;
    }
    const { data: apiError } = apiErrorSchema.safeParse(error.response?.data);
    if (!apiError) {
      throw new ApiRequestError('offline', error.message);
    }
    if (apiError.statusCode === HttpStatusCode.Unauthorized) {
      authorization?.onUnauthorized(error.response?.headers[SYNC_EPOCH_HEADER]);
    }
    throw new ApiRequestError(
      apiError.code,
      apiError.message,
      apiError.statusCode,
    );
  });
  return client;
}
