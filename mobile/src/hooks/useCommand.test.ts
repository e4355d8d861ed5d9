import { act } from '@testing-library/react-native';
import { ErrorResponse, failWithNetworkError } from '../../test/FakeApi';
import { advanceTime, createFakeBackend, deliverEvent } from '../../test/fakeBackend';
import { FakeSocket } from '../../test/FakeSocket';
import { createDevice, SERVER_TIME } from '../../test/records';
import { renderHookWithBackend } from '../../test/renderWithBackend';
import { serverClock } from '../utils/serverClock';
import { useCommand } from './useCommand';

const POST_COMMAND = 'POST /devices/:id/commands';
const GET_COMMAND = 'GET /commands/:id';
const PENDING_COMMAND = { status: 'pending', error: null };

jest.useFakeTimers();

async function renderCommandHook(device = createDevice('door_lock')) {
  const backend = await createFakeBackend();
  const { api, getServerTime } = backend;
  const enforceDeadline = ({ body }: { body: any }) =>
    body.deadline < getServerTime()
      ? new ErrorResponse('deadline_exceeded', {
          code: 'server_time',
          server_time: getServerTime(),
        })
      : PENDING_COMMAND;
  api.setRoute(POST_COMMAND, enforceDeadline);
  api.setRoute(GET_COMMAND, () => PENDING_COMMAND);
  const { result } = await renderHookWithBackend(() => useCommand(device), backend);
  const getBodies = () => api.getRequests(POST_COMMAND).map((request) => request.body);
  return {
    ...backend,
    enforceDeadline,
    getBodies,
    getState: () => result.current.state,
    getDeadlineDelays: () =>
      getBodies().map((body) => Date.parse(body.deadline) - Date.parse(getServerTime())),
    sendCommand: async (...args: Parameters<typeof result.current.sendCommand>) => {
      act(() => void result.current.sendCommand(...args));
      await advanceTime();
    },
    deliverUpdate: (requestIndex: number, status: string, error: string | null = null) => {
      deliverEvent('command:update', { command_id: getBodies()[requestIndex].id, status, error });
      return advanceTime();
    },
  };
}

const waitForDelay = (delayMs: number) => new Promise((resolve) => setTimeout(resolve, delayMs));

test('goes from pending to acked and back to idle', async () => {
  const { sendCommand, deliverUpdate, getState, api } = await renderCommandHook();
  await sendCommand('unlock');
  expect(getState().status).toBe('pending');
  await deliverUpdate(0, 'acked');
  expect(getState().status).toBe('acked');
  await advanceTime(4000);
  expect(getState().status).toBe('idle');
  expect(api.getRequests(GET_COMMAND)).toHaveLength(0);
});

test('keeps an update that arrives before the response of the POST', async () => {
  const { api, sendCommand, deliverUpdate, getState } = await renderCommandHook();
  api.setRoute(POST_COMMAND, () => waitForDelay(1000).then(() => PENDING_COMMAND));
  await sendCommand('unlock');
  await deliverUpdate(0, 'failed', 'jammed');
  await advanceTime(1500);
  expect(getState()).toMatchObject({ status: 'failed', gatewayError: 'jammed' });
});

test('stays pending at a late reply to the previous command (case A4)', async () => {
  const { sendCommand, deliverUpdate, getState, getBodies } = await renderCommandHook();
  await sendCommand('unlock');
  await deliverUpdate(0, 'timeout');
  expect(getState().status).toBe('timeout');
  await sendCommand('unlock');
  await deliverUpdate(0, 'timeout');
  expect(getState().status).toBe('pending');
  expect(getBodies()[1].id).not.toBe(getBodies()[0].id);
});

test('tracks only the newer of two pending commands', async () => {
  const { sendCommand, deliverUpdate, getState } = await renderCommandHook(createDevice('lift'));
  await sendCommand('enable_floor', { floor: 1 });
  await sendCommand('enable_floor', { floor: 5 });
  await deliverUpdate(0, 'acked');
  expect(getState()).toMatchObject({ status: 'pending', params: { floor: 5 } });
});

test.each([
  ['a lost response', failWithNetworkError],
  ['a 503', () => new ErrorResponse('unavailable')],
  ['a lost update', () => PENDING_COMMAND],
])('fetches the outcome after %s and does not send again', async (_name, handler) => {
  const { api, sendCommand, getState, getBodies } = await renderCommandHook();
  api.setRoute(POST_COMMAND, handler);
  api.setRoute(GET_COMMAND, () => ({ status: 'acked', error: null }));
  await sendCommand('unlock');
  expect(getState().status).toBe('pending');
  await advanceTime(2000);
  expect(getState().status).toBe('acked');
  expect(getBodies()).toHaveLength(1);
});

test('trusts a 404 only after the delivery deadline', async () => {
  const { api, sendCommand, getState } = await renderCommandHook();
  api.setRoute(POST_COMMAND, failWithNetworkError);
  api.setRoute(GET_COMMAND, () => new ErrorResponse('not_found'));
  await sendCommand('unlock');
  await advanceTime(5000);
  expect(getState().status).toBe('pending');
  await advanceTime(1000);
  expect(getState().status).toBe('undelivered');
});

test.each([
  ['fails', failWithNetworkError],
  ['keeps answering pending', () => PENDING_COMMAND],
])('reports unknown after the expiry if the fetch %s', async (_name, handler) => {
  const { api, sendCommand, getState } = await renderCommandHook();
  api.setRoute(GET_COMMAND, handler);
  await sendCommand('unlock');
  await advanceTime(9000);
  expect(getState().status).toBe('pending');
  await advanceTime(1000);
  expect(getState().status).toBe('unknown');
});

test("sends a deadline 4 s ahead of the server's time, whatever the phone's clock says", async () => {
  const { sendCommand, getDeadlineDelays } = await renderCommandHook();
  jest.setSystemTime(new Date('2031-01-01'));
  await sendCommand('unlock');
  expect(getDeadlineDelays()).toEqual([4000]);
});

test('corrects a wrong clock estimate and resends with the original deadline moment', async () => {
  const { api, records, enforceDeadline, sendCommand, getBodies, getDeadlineDelays, getState } =
    await renderCommandHook();
  api.setRoute(POST_COMMAND, (request) => waitForDelay(1000).then(() => enforceDeadline(request)));
  records.clockOffsetMs = 3_600_000;
  await sendCommand('unlock');
  await advanceTime(1000);
  expect(getDeadlineDelays()).toEqual([3000 - 3_600_000, 3000]);
  expect(getBodies()[1].id).toBe(getBodies()[0].id);
  expect(getState().status).toBe('pending');
});

test("does not derive a deadline from an estimate based on the phone's clock", async () => {
  const { sendCommand, getDeadlineDelays } = await renderCommandHook();
  act(() => serverClock.restore(SERVER_TIME, Date.now() - 600_000));
  await sendCommand('unlock');
  const [firstDelay, secondDelay] = getDeadlineDelays();
  expect(firstDelay).toBeLessThan(0);
  expect(secondDelay).toBe(4000);
});

test('does not resend a request that was delayed past its deadline', async () => {
  const { api, enforceDeadline, sendCommand, getBodies, getState } = await renderCommandHook();
  api.setRoute(POST_COMMAND, (request) => waitForDelay(4500).then(() => enforceDeadline(request)));
  await sendCommand('unlock');
  await advanceTime(5000);
  expect(getState().status).toBe('undelivered');
  expect(getBodies()).toHaveLength(1);
});

test('sends nothing while disconnected or after the reconnect', async () => {
  const { sendCommand, getBodies, getState } = await renderCommandHook();
  act(() => void FakeSocket.latest.disconnect('transport close'));
  await sendCommand('unlock');
  FakeSocket.latest.connect();
  await advanceTime(60_000);
  expect(getState().status).toBe('undelivered');
  expect(getBodies()).toEqual([]);
});

test('counts down a rate limit', async () => {
  const { api, sendCommand, getState } = await renderCommandHook();
  api.setRoute(
    POST_COMMAND,
    () => new ErrorResponse('rate_limited', { code: 'retry_after', seconds: 2 }),
  );
  await sendCommand('unlock');
  expect(getState()).toMatchObject({ status: 'rate_limited', secondsLeft: 2 });
  await advanceTime(1000);
  expect(getState()).toMatchObject({ status: 'rate_limited', secondsLeft: 1 });
  await advanceTime(1000);
  expect(getState().status).toBe('idle');
});

test.each([31, 22.25])(
  'refuses target_temperature=%d without a request',
  async (target_temperature) => {
    const { sendCommand, getBodies, getState } = await renderCommandHook(createDevice('aircon'));
    await sendCommand('set', { target_temperature });
    expect(getState()).toMatchObject({ status: 'refused', error: { reason: 'invalid_request' } });
    expect(getBodies()).toEqual([]);
  },
);

test('does not show an outcome that arrives after a long suspension', async () => {
  const { sendCommand, deliverUpdate, getState } = await renderCommandHook();
  await sendCommand('unlock');
  jest.setSystemTime(Date.now() + 600_000);
  await deliverUpdate(0, 'acked');
  expect(getState().status).toBe('idle');
});
