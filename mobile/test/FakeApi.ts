import { HTTP_STATUS_BY_REASON, type ErrorDetail, type Reason } from '@stayfob/contracts';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { httpClient } from '../src/api/apiClient';

interface FakeRequest {
  /** The method and path, such as `GET /stay`. */
  route: string;
  body: any;
  params: any;
  authorization: unknown;
}

/** Returns the response body, an `ErrorResponse`, undefined for 204, or a promise of these. */
type RouteHandler = (request: FakeRequest) => unknown;

export class ErrorResponse {
  readonly message = 'refused by FakeApi';
  constructor(
    readonly reason: Reason,
    readonly detail?: ErrorDetail,
  ) {}
}

/** A route handler for a request that gets no response. */
export function failWithNetworkError(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** In `pattern`, `:id` matches any path segment. */
function matchesRoute(pattern: string, route: string) {
  return new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(route);
}

/** Serves the app's HTTP requests through an axios adapter. An unknown route is a network error. */
export class FakeApi {
  private readonly requests: FakeRequest[] = [];
  private readonly handlers = new Map<string, RouteHandler>();

  constructor(routes: Record<string, RouteHandler> = {}) {
    Object.entries(routes).forEach(([pattern, handler]) => this.setRoute(pattern, handler));
    httpClient.defaults.adapter = (config) => this.handleRequest(config);
  }

  setRoute(pattern: string, handler: RouteHandler) {
    this.handlers.set(pattern, handler);
  }

  getRequests(pattern: string) {
    return this.requests.filter(({ route }) => matchesRoute(pattern, route));
  }

  private async handleRequest(config: InternalAxiosRequestConfig) {
    const route = `${config.method!.toUpperCase()} ${config.url}`;
    const body = config.data && JSON.parse(config.data);
    const request = {
      route,
      body,
      params: config.params,
      authorization: config.headers.Authorization,
    };
    this.requests.push(request);
    const [, handler = failWithNetworkError] =
      [...this.handlers].find(([pattern]) => matchesRoute(pattern, route)) ?? [];
    const data = await handler(request);
    const response = {
      data,
      status: data === undefined ? 204 : 200,
      statusText: '',
      headers: {},
      config,
    };
    if (!(data instanceof ErrorResponse)) return response;
    const status = HTTP_STATUS_BY_REASON[data.reason];
    throw new AxiosError(data.message, undefined, config, undefined, { ...response, status });
  }
}
