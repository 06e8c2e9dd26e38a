import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import { BackupApiError, type BackupApiErrorKind } from './backupApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

const KINDS_BY_STATUS: Record<number, BackupApiErrorKind> = {
  401: 'unauthorised',
  404: 'notFound',
  408: 'timeout',
  429: 'rateLimited',
};

const KINDS_BY_AXIOS_CODE: Record<string, BackupApiErrorKind> = {
  [AxiosError.ERR_CANCELED]: 'cancelled',
  [AxiosError.ETIMEDOUT]: 'timeout',
};

export interface HttpResponse {
  status: number;
  body?: string;
  retryAfter?: string;
}

// `parseResponse` checks the status and parses the body, for photo transfers too.
const axiosClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  responseType: 'text',
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});

/** Returns null if `body` is not JSON, such as a proxy's error page. */
function parseJson(body = '') {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

export function createResponseError({
  status,
  body,
  retryAfter,
}: HttpResponse): BackupApiError {
  const isClientError = status >= 400 && status < 500;
  const { code, message } = parseJson(body) ?? {};
  return new BackupApiError(
    KINDS_BY_STATUS[status] ?? (isClientError ? 'rejected' : 'server'),
    { code, message, retryAfterSeconds: Number(retryAfter) || undefined },
  );
}

/** Returns the JSON body of a 200 response, and throws for any other response. */
export function parseResponse<Body>(response: HttpResponse): Body {
  const body = response.status === 200 ? parseJson(response.body) : null;
  if (body === null) {
    throw createResponseError(response);
  }
  return body;
}

export function assertNoContent(response: HttpResponse): void {
  if (response.status !== 204) {
    throw createResponseError(response);
  }
}

/** Resolves on any HTTP status. */
export async function sendRequest(
  config: AxiosRequestConfig,
): Promise<HttpResponse> {
  try {
    const { status, data, headers } = await axiosClient.request<string>(config);
    return { status, body: data, retryAfter: headers['retry-after'] };
  } catch (error) {
    const { code = '' } = error as AxiosError;
    throw new BackupApiError(KINDS_BY_AXIOS_CODE[code] ?? 'offline');
  }
}
