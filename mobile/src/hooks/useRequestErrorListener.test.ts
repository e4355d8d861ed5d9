import { useMutation } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { ErrorResponse } from '../../test/FakeApi';
import { advanceTime, createFakeBackend, deliverEvent } from '../../test/fakeBackend';
import { renderHookWithBackend } from '../../test/renderWithBackend';
import { authApi } from '../api/authApi';
import { useGuestStay } from './useGuestStay';
import { useRequestErrorListener } from './useRequestErrorListener';

jest.useFakeTimers();

const onError = jest.fn();

test('reports a failing refetch of the stay once, and repeats it until it succeeds', async () => {
  const backend = await createFakeBackend();
  const { result } = await renderHookWithBackend(() => {
    useRequestErrorListener(onError);
    return useGuestStay().data;
  }, backend);
  backend.api.setRoute('GET /stay', () => new ErrorResponse('unavailable'));
  deliverEvent('stay:update');
  await advanceTime(30_000);
  expect(onError.mock.calls).toMatchObject([[{ reason: 'unavailable' }]]);
  expect(result.current?.room.number).toBe('305');

  backend.api.setRoute('GET /stay', () => ({ stay: null, server_time: backend.getServerTime() }));
  await advanceTime(12_000);
  expect(result.current).toBeNull();
});

test.each([
  [false, 1],
  [true, 0],
])(
  'reports a failed mutation with isErrorHandled=%s %d times',
  async (isErrorHandled, expectedCount) => {
    const { result } = await renderHookWithBackend(
      () => {
        useRequestErrorListener(onError);
        return useMutation({ mutationFn: authApi.deleteOtherSessions, meta: { isErrorHandled } });
      },
      await createFakeBackend(),
    );
    act(() => result.current.mutate());
    await advanceTime(20);
    expect(result.current.isError).toBe(true);
    expect(onError).toHaveBeenCalledTimes(expectedCount);
  },
);
