import { waitUntil } from './waitUntil';

/** An HTTP client for one session. No status throws. */
export function createApiClient(url: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown) {
    const response = await fetch(url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : undefined,
    };
  }

  return {
    token,
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
    sendCommand: (device: { id: string }, action: string, params?: object, fields?: object) =>
      sendRequest('POST', `/devices/${device.id}/commands`, { action, params, ...fields }),
    waitForCommandStatus: (command: { id: string }, expectedStatus: string) =>
      waitUntil(async () => {
        const { body } = await sendRequest('GET', `/commands/${command.id}`);
        return body.status === expectedStatus && body;
      }),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Returns the body of a set-up request, or throws if it did not succeed. */
export async function requireSuccess(request: ReturnType<ApiClient['get']>) {
  const { status, body } = await request;
  if (status >= 300)
    throw new Error(`set-up request failed: status=${status} body=${JSON.stringify(body)}`);
  return body;
}
