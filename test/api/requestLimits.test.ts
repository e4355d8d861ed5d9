import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, vi } from 'vitest';
import { parseServerConfig } from '../../backend/src/config/environment';
import { createApiClient, requireSuccess, type ApiClient } from '../support/apiClient';
import { listItems } from '../support/apiQueries';
import { connectManualGateway } from '../support/testGateways';
import { TEST_JWT_SECRET } from '../support/testSystem';
import { test } from './fixtures';

/** Sends `count` requests, 20 at a time, and returns their distinct statuses. */
async function collectStatuses(
  count: number,
  sendRequest: (index: number) => Promise<{ status: number }>,
) {
  const statuses = new Set<number>();
  let index = 0;
  const runWorker = async () => {
    while (index < count) statuses.add((await sendRequest(index++)).status);
  };
  await Promise.all(Array.from({ length: 20 }, runWorker));
  return [...statuses];
}

/** The request limiters read the system clock, so a slow run would reach their next window. */
function freezeSystemClock() {
  vi.setSystemTime(Date.now());
  onTestFinished(() => void vi.useRealTimers());
}

function postText(url: string, body: RequestInit['body'], headers: object = {}) {
  return fetch(url, {
    method: 'POST',
    body,
    headers: { 'Content-Type': 'application/json', ...headers },
  });
}

test('accepts each value at its limit, and answers 400 past it', async ({ hotel }) => {
  const { staff, room305, lift } = hotel;
  const stayPath = `/stays/${(await hotel.createStay()).id}`;
  const names = ['x'.repeat(100), 'x'.repeat(101)] as const;
  const createHours = (length: number) => ({
    1: Array.from({ length }, (_, hour) => ({ open: `0${hour}:00`, close: `0${hour}:30` })),
  });
  const limits: [path: string, field: string, lastValid: unknown, firstInvalid: unknown][] = [
    ['/hotel', 'name', ...names],
    ['/me', 'display_name', ...names],
    [`/room-types/${hotel.roomType.id}`, 'name', ...names],
    [`/rooms/${room305.id}`, 'number', ...names],
    [`/devices/${room305.lock.id}`, 'name', ...names],
    [`/devices/${room305.lock.id}`, 'gateway_address', ...names],
    [`/areas/${lift.id}`, 'name', ...names],
    [stayPath, 'surname', ...names],
    ['/hotel', 'terms', '字'.repeat(10_000), '字'.repeat(10_001)],
    [`/areas/${lift.id}`, 'hours', createHours(8), createHours(9)],
    [`/areas/${lift.id}`, 'floors', [-20], [-21]],
    [`/areas/${lift.id}`, 'floors', [200], [201]],
    [`/rooms/${room305.id}`, 'floor', -20, -21],
    [`/rooms/${room305.id}`, 'floor', 200, 201],
    [stayPath, 'guests', 1, 0],
    [stayPath, 'guests', 20, 21],
    [stayPath, 'starts_on', '2000-01-01', '1999-12-31'],
    [stayPath, 'ends_on', '2100-12-31', '2101-01-01'],
  ];
  for (const [path, field, lastValid, firstInvalid] of limits) {
    expect((await staff.patch(path, { [field]: lastValid })).body).toMatchObject({
      [field]: lastValid,
    });
    expect(await staff.patch(path, { [field]: firstInvalid })).toMatchObject({
      status: 400,
      body: { reason: 'invalid_request', issues: [{ path: expect.stringContaining(field) }] },
    });
  }
});

test('treats -0 as 0, also when a command is repeated', async ({ system, hotel }) => {
  const body = `{"id":"${randomUUID()}","action":"enable_floor","params":{"floor":-0}}`;
  const sendCommand = () =>
    postText(`${system.url}/devices/${hotel.lift.device.id}/commands`, body, {
      Authorization: `Bearer ${hotel.staff.token}`,
    });
  expect((await sendCommand()).status).toBe(202);
  expect((await sendCommand()).status).toBe(202);
});

test('accepts a body of 64 KiB, and answers 413 past it, also if it is compressed', async ({
  system,
}) => {
  const url = `${system.url}/auth/code`;
  const body = '{"email":"a.guest@example.test"}'.padEnd(65_536);
  expect((await postText(url, body)).status).toBe(204);
  for (const response of [
    await postText(url, `${body} `),
    await postText(url, gzipSync(`${body} `), { 'Content-Encoding': 'gzip' }),
  ]) {
    expect(response.status).toBe(413);
    expect(await response.json()).toMatchObject({ reason: 'payload_too_large' });
  }
});

test('returns 50 items by default, and 200 at most', async ({ hotel, guest }) => {
  await collectStatuses(201, () => guest.sendCommand(hotel.room412.lock, 'unlock'));
  expect(await listItems(hotel.staff, '/access-events')).toHaveLength(50);
  expect(await listItems(hotel.staff, '/access-events?limit=200')).toHaveLength(200);
  for (const path of ['/access-events', '/stays', '/dashboard/failed-commands']) {
    await requireSuccess(hotel.staff.get(`${path}?limit=200`));
    expect((await hotel.staff.get(`${path}?limit=201`)).status, path).toBe(400);
  }
});

test('accepts a heartbeat of 5,000 addresses of 100 characters, and refuses more', async ({
  system,
  hotel,
}) => {
  const { socket } = await connectManualGateway(system, hotel);
  const sendHeartbeat = (length: number, addressLength: number) =>
    socket.emitWithAck('device:heartbeat', {
      gateway_addresses: Array.from({ length }, (_, index) =>
        String(index).padEnd(addressLength, '字'),
      ),
    });
  expect(await sendHeartbeat(5001, 100)).toEqual({
    ok: false,
    message: expect.stringContaining('5000'),
  });
  expect(await sendHeartbeat(1, 101)).toEqual({
    ok: false,
    message: expect.stringContaining('100'),
  });
  expect(await sendHeartbeat(5000, 100)).toMatchObject({ ok: true });
});

test.for([
  ['guest', 300],
  ['staff', 3000],
] as const)(
  'limits a %s user to %i requests a minute on each instance',
  { timeout: 180_000 },
  async ([role, limit], { system, hotel, guest }) => {
    const [user, otherUser]: [ApiClient, ApiClient] =
      role === 'guest' ? [guest, hotel.staff] : [hotel.staff, guest];
    const { url } = await system.startInstance();
    const client = createApiClient(url, user.token);
    freezeSystemClock();
    const { body: command } = await client.sendCommand(hotel.room305.curtain, 'stop');
    // The cheapest request that counts: it needs only the session check.
    expect(await collectStatuses(limit - 1, () => client.get('/commands/unknown'))).toEqual([404]);

    const response = await client.sendCommand(hotel.room305.lock, 'unlock');
    expect(response).toMatchObject({ status: 429, body: { reason: 'rate_limited' } });
    expect(response.headers.get('Retry-After')).toBe('60');
    const repeat = await client.sendCommand(hotel.room305.curtain, 'stop', {}, { id: command.id });
    expect(repeat).toMatchObject({ status: 202, body: { id: command.id } });
    expect((await createApiClient(url, otherUser.token).get('/me')).status).toBe(200);
    expect((await user.get('/me')).status).toBe(200);
    vi.setSystemTime(Date.now() + 60_000);
    expect((await client.get('/me')).status).toBe(200);
  },
);

test.for([
  { TRUST_PROXY: '', expectedStatus: 429 },
  { TRUST_PROXY: '1', expectedStatus: 400 },
])(
  'limits an IP address to 1,000 sign-in requests in 15 min, with TRUST_PROXY=$TRUST_PROXY',
  async ({ TRUST_PROXY, expectedStatus }, { system }) => {
    const config = parseServerConfig({ JWT_SECRET: TEST_JWT_SECRET, PORT: '0', TRUST_PROXY });
    const { url } = await system.startInstance({ config });
    const sendRequest = (path: string, addresses: string) =>
      postText(url + path, '{}', { 'X-Forwarded-For': addresses });
    freezeSystemClock();
    // The client chooses the first address, and the proxy appends the second.
    expect(
      await collectStatuses(1000, (index) =>
        sendRequest('/auth/code', `198.51.100.${index % 200}, 192.0.2.1`),
      ),
    ).toEqual([400]);

    const response = await sendRequest('/auth/session', '192.0.2.1');
    expect(response.status).toBe(429);
    expect(response.headers.get('Retry-After')).toBe('900');
    for (const otherAddress of ['192.0.2.2', 'not an address'])
      expect((await sendRequest('/auth/code', otherAddress)).status).toBe(expectedStatus);
  },
);
