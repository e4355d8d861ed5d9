import type { ApiClient } from './apiClient';

type ApiResponse = Awaited<ReturnType<ApiClient['get']>>;

/** Returns the status, followed by a refusal's reason and invalid paths: `403 expired`. */
export async function getOutcome(request: ApiResponse | Promise<ApiResponse>) {
  const { status, body } = await request;
  if (status < 400) return String(status);
  const paths = body.issues?.map((issue: { path: string }) => issue.path) ?? [];
  return [status, body.reason, ...paths].join(' ').trim();
}

/** Counts the outcomes of concurrent requests: `{ '202': 1, '429 rate_limited': 9 }`. */
export async function countOutcomes(requests: (ApiResponse | Promise<ApiResponse>)[]) {
  const countByOutcome: Record<string, number> = {};
  for (const outcome of await Promise.all(requests.map(getOutcome))) {
    countByOutcome[outcome] = (countByOutcome[outcome] ?? 0) + 1;
  }
  return countByOutcome;
}

/** Starts `count` requests at once. */
export function repeatRequest<Result>(count: number, sendRequest: (index: number) => Result) {
  return Array.from({ length: count }, (_, index) => sendRequest(index));
}

/** Returns the Retry-After header in seconds. Throws unless the outcome is `429 rate_limited`. */
export async function getRetryAfter(request: Promise<ApiResponse>) {
  const outcome = await getOutcome(request);
  if (outcome !== '429 rate_limited') throw new Error(`expected 429 rate_limited, got ${outcome}`);
  return Number((await request).headers.get('Retry-After'));
}
