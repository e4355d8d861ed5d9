import { ErrorResponse, FakeApi, failWithNetworkError } from '../../test/FakeApi';
import { apiClient } from './apiClient';

test.each([
  [
    'a refusal',
    () => new ErrorResponse('rate_limited', { code: 'retry_after', seconds: 3 }),
    { reason: 'rate_limited', isRefusal: true, retryAfterSeconds: 3 },
  ],
  [
    'a server error',
    () => new ErrorResponse('internal_error'),
    { reason: 'internal_error', isRefusal: false },
  ],
  ['a network failure', failWithNetworkError, { reason: 'network', isRefusal: false }],
  [
    "a captive portal's page",
    () => '<html>Hotel Wi-Fi</html>',
    { reason: 'network', isRefusal: false },
  ],
])('rejects with an ApiError for %s', async (_name, handler, expectedError) => {
  new FakeApi({ 'GET /stay': handler });
  await expect(apiClient.get('/stay')).rejects.toMatchObject({
    name: 'ApiError',
    ...expectedError,
  });
});
