import { HTTP_STATUS_BY_REASON, SECOND_MS, type ErrorBody } from '@stayfob/contracts';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export type RequestOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout'>;

interface ApiSession {
  token: string;
  onUnauthenticated: () => void;
}

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

let currentSession: ApiSession | null = null;

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

export function setApiSession(session: ApiSession | null): void {
  currentSession = session;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    typeof body === 'object' &&
    body !== null &&
    'reason' in body &&
    typeof body.reason === 'string' &&
    body.reason in HTTP_STATUS_BY_REASON
  );
}

function convertToApiError({ response, message }: AxiosError): ApiError {
  if (isErrorBody(response?.data)) return new ApiError(response.data);
  // A response without a reason code comes from a proxy or a captive portal.
  const reason = response && response.status >= 500 ? 'unavailable' : 'network';
  return new ApiError({ reason, message });
}

async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  const session = currentSession;
  const headers = session ? { Authorization: `Bearer ${session.token}` } : {};
  try {
    const { status, data } = await httpClient.request<Body>({ ...config, headers });
    // A captive portal answers 200 with an HTML page.
    if (status !== 204 && typeof data !== 'object') {
      throw new ApiError({ reason: 'network', message: `status=${status} response is not JSON` });
    }
    return data;
  } catch (error) {
    if (!axios.isAxiosError(error)) throw error;
    const apiError = convertToApiError(error);
    // A delayed 401 for an earlier session must not end the current one.
    if (apiError.reason === 'unauthenticated' && session === currentSession) {
      session?.onUnauthenticated();
    }
    throw apiError;
  }
}

/** Each method resolves to the response body or rejects with an `ApiError`. */
export const apiClient = {
  get: <Body>(url: string, params?: object, options?: RequestOptions) =>
    sendRequest<Body>({ method: 'GET', url, params, ...options }),
  post: <Body = void>(url: string, data?: object, options?: RequestOptions) =>
    sendRequest<Body>({ method: 'POST', url, data, ...options }),
  put: <Body>(url: string, data: object) => sendRequest<Body>({ method: 'PUT', url, data }),
  patch: <Body>(url: string, data: object) => sendRequest<Body>({ method: 'PATCH', url, data }),
  delete: (url: string) => sendRequest<void>({ method: 'DELETE', url }),
};
